import { sql } from "kysely";
import { PAGE_SIZE } from "../../constants/limits";
import { normalizeText } from "../../lib/text";
import type { ServiceContext } from "../context";

export async function findTagPaths({ database, accountId }: ServiceContext, searchText: string) {
  const tags = await database
    .selectFrom("tags")
    .select("path")
    .where("accountId", "=", accountId)
    .where(sql<boolean>`instr(pathKey, ${normalizeText(searchText)})`)
    .orderBy("pathKey")
    .limit(PAGE_SIZE)
    .execute();
  return tags.map((tag) => tag.path);
}
