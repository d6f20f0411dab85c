import { sql } from "kysely";
import { AppError } from "../../lib/AppError";
import { replaceTokens, unlinkTokens } from "../../lib/markdown/rewriteNote";
import { isWritableInText } from "../../lib/markdown/tokenSyntax";
import {
  isInTagSubtree,
  normalizeTagPath,
  replaceTagRoot,
  tagPathSchema,
} from "../../lib/tags/tagPath";
import { normalizeText } from "../../lib/text";
import { parseInput } from "../../lib/validation";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { loadStoredTexts, rewriteTexts } from "./storedTexts";

export interface TagSummary {
  path: string;
  /** The tasks that have this tag or one below it, without deleted tasks. */
  taskCount: number;
}

export interface TagSearch {
  searchText: string;
  rowLimit: number;
}

/** Matches the `tags` rows at or below `pathKey`. In the index, `0` is the character after `/`. */
function buildSubtreeSql(accountId: string, pathKey: unknown) {
  return sql<boolean>`tags.accountId = ${accountId}
    and tags.pathKey >= ${pathKey} and tags.pathKey < ${pathKey} || '0'
    and instr(tags.pathKey || '/', ${pathKey} || '/') = 1`;
}

/** Lists paths in tree order. A parent such as `work` is listed even if only `work/reports` is stored. */
export async function listTagPaths({ database, accountId }: ServiceContext, search: TagSearch) {
  const buildParentSql = (column: string) =>
    sql`rtrim(rtrim(${sql.ref(column)}, replace(${sql.ref(column)}, '/', '')), '/')`;
  const { rows } = await sql<{ path: string }>`
    with recursive paths (path, pathKey, distance) as (
      select path, pathKey, 0 from tags where accountId = ${accountId}
      union all
      select ${buildParentSql("path")}, ${buildParentSql("pathKey")}, distance + 1
      from paths where instr(path, '/'))
    select path, min(distance) from paths
    where instr(pathKey, ${normalizeText(normalizeTagPath(search.searchText))})
    group by pathKey order by replace(pathKey, '/', char(1)) limit ${search.rowLimit}
  `.execute(database);
  return rows.map((row) => row.path);
}

export async function listTagSummaries(context: ServiceContext, search: TagSearch) {
  const { database, accountId } = context;
  const paths = await listTagPaths(context, search);
  const { rows } = await sql<TagSummary>`
    select requested.value ->> 0 as path,
      (select count(distinct fromTaskId) from tags
        cross join relations on relations.accountId = tags.accountId and toTagId = tags.id
        where ${buildSubtreeSql(accountId, sql`(requested.value ->> 1)`)} and fromTaskId not in
          (select id from tasks where accountId = ${accountId} and deletedAt is not null)) as taskCount
    from json_each(${JSON.stringify(paths.map((path) => [path, normalizeText(path)]))}) as requested
    order by requested.key
  `.execute(database);
  return rows;
}

/** Shorter paths come first. */
function listSubtreeTags({ database, accountId }: ServiceContext, path: string) {
  return database
    .selectFrom("tags")
    .select(["id", "path"])
    .where(buildSubtreeSql(accountId, normalizeText(path)))
    .orderBy(sql`length(pathKey)`)
    .execute();
}

function loadTaggedTexts(context: ServiceContext, tags: { id: string }[]) {
  return loadStoredTexts(context, sql`toTagId in ${toSqlList(tags.map((tag) => tag.id))}`);
}

async function deleteTagRows({ database, accountId }: ServiceContext, tagIds: string[]) {
  await database
    .deleteFrom("tags")
    .where("accountId", "=", accountId)
    .where("id", "in", toSqlList(tagIds))
    .execute();
}

/** Gives the row `path` or, if another tag has that path, hands its manual relations to that tag. */
async function moveTagRow(context: ServiceContext, tagId: string, path: string): Promise<void> {
  const { database, accountId } = context;
  const pathKey = normalizeText(path);
  const target = await database
    .selectFrom("tags")
    .select("id")
    .where((builder) => builder.and({ accountId, pathKey }))
    .executeTakeFirst();
  if (!target || target.id === tagId) {
    await database
      .updateTable("tags")
      .set({ path, pathKey })
      .where((builder) => builder.and({ accountId, id: tagId }))
      .execute();
    return;
  }
  const isManual = sql`accountId = ${accountId} and origin = 'manual'`;
  await sql`update relations set toTagId = ${target.id} where ${isManual} and toTagId = ${tagId}
    and fromTaskId not in (select fromTaskId from relations where ${isManual} and toTagId = ${target.id})
  `.execute(database);
  await deleteTagRows(context, [tagId]);
}

function renameTagTokens(text: string, path: string, newPath: string): string {
  return replaceTokens(text, ({ kind, value }) => {
    if (kind !== "tag" || !isInTagSubtree(value, path)) return undefined;
    const renamedPath = replaceTagRoot(value, path, newPath);
    if (isWritableInText(renamedPath)) return `#${renamedPath}`;
    throw new AppError("tags.errors.notWritable", `newPath ${newPath} is not a valid tag token`);
  });
}

/** Renames a tag and the tags below it, in every note too. Tags that get the same path are merged. */
export function renameTag(context: ServiceContext, path: string, typedPath: string) {
  return runUndoableAction(context, async (context) => {
    const newPath = parseInput(tagPathSchema, typedPath);
    const tags = await listSubtreeTags(context, path);
    const texts = await loadTaggedTexts(context, tags);
    const targetTags = await listSubtreeTags(context, newPath);
    const isMerged = targetTags.some((target) => !isInTagSubtree(target.path, path));
    // A tag must leave its path before another tag of the subtree moves there.
    if (isInTagSubtree(newPath, path)) tags.reverse();
    for (const tag of tags) {
      await moveTagRow(
        context,
        tag.id,
        parseInput(tagPathSchema, replaceTagRoot(tag.path, path, newPath)),
      );
    }
    await rewriteTexts(context, texts, ({ text }) => ({
      text: renameTagTokens(text, path, newPath),
    }));
    return { isMerged };
  });
}

/** Deletes a tag and the tags below it. Their tokens become plain text. */
export function deleteTag(context: ServiceContext, path: string) {
  return runUndoableAction(context, async (context) => {
    const tags = await listSubtreeTags(context, path);
    await rewriteTexts(context, await loadTaggedTexts(context, tags), ({ text }) => ({
      text: unlinkTokens(text, ({ kind, value }) => kind === "tag" && isInTagSubtree(value, path)),
    }));
    await deleteTagRows(
      context,
      tags.map((tag) => tag.id),
    );
  });
}
