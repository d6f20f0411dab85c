import { sql, type RawBuilder } from "kysely";
import { MAX_BODY_LENGTH } from "../../constants/limits";
import { AppError } from "../../lib/AppError";
import { parseNote } from "../../lib/markdown/parseNote";
import { retitleLinks, unlinkTasks } from "../../lib/markdown/taskLinks";
import { deriveTextColumns } from "../../lib/tasks/deriveTextColumns";
import type { LinkBinding, LinkedText } from "../../types/notes";
import { getCurrentInstant, type ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { replaceTextRelations } from "./textRelations";

interface StoredText extends LinkedText {
  taskId: string;
  taskTitle: string;
  logEntryId: string | null;
}

/** Selects a JSON object of target task ids by token index, for one body or log entry. */
export function buildLinkTargetsSql(accountId: string, taskId: unknown, logEntryId: unknown) {
  // The unary plus keeps SQLite on the index `relations_from`.
  return sql<string>`(select json_group_object(cast(link.tokenIndex as text), link.toTaskId)
    from relations as link
    where link.accountId = ${accountId} and link.fromTaskId = ${taskId}
      and link.kind in ('reference', 'log') and link.origin = 'text'
      and +link.logEntryId is ${logEntryId})`;
}

/** `linkTargets` is the result of `buildLinkTargetsSql` for `text`. */
export function toLinkBindings(text: string, linkTargets: string): LinkBinding[] {
  if (linkTargets === "{}") return [];
  const taskIdByTokenIndex = JSON.parse(linkTargets) as Record<number, string>;
  return parseNote(text).tokens.flatMap((token, tokenIndex) => {
    const taskId = taskIdByTokenIndex[tokenIndex];
    return taskId ? { title: token.value, taskId } : [];
  });
}

export async function listBodyLinks(
  { database, accountId }: ServiceContext,
  taskId: string,
  body: string,
) {
  if (parseNote(body).tokens.length === 0) return [];
  const { linkTargets } = await database
    .selectNoFrom(buildLinkTargetsSql(accountId, taskId, null).as("linkTargets"))
    .executeTakeFirstOrThrow();
  return toLinkBindings(body, linkTargets);
}

/**
 * Returns the `from` and `where` clauses that pair each change, whose first item is an id, with its
 * row. Matching on `rowid` keeps SQLite from scanning the account's rows once for each change.
 */
function buildChangesSql(accountId: string, tableName: string, changes: unknown[][]) {
  const table = sql.table(tableName);
  return sql`from json_each(${JSON.stringify(changes)}) as change
    where ${table}.rowid = (select target.rowid from ${table} as target
      where target.accountId = ${accountId} and target.id = change.value ->> 0)`;
}

async function storeTexts(context: ServiceContext, texts: readonly StoredText[]) {
  const { database, accountId } = context;
  const bodies = texts.filter(({ logEntryId }) => logEntryId === null);
  const oversized = bodies.find(({ text }) => text.length > MAX_BODY_LENGTH);
  if (oversized) {
    const message = `The body of task ${oversized.taskId} would exceed ${MAX_BODY_LENGTH}`;
    throw new AppError("editor.errors.linkedNoteTooLong", message, {
      values: { title: oversized.taskTitle },
    });
  }

  const taskChanges = bodies.map(({ taskId, taskTitle, text }) => {
    const columns = deriveTextColumns(taskTitle, text);
    return [taskId, text, columns.searchText, columns.checklistCount, columns.checklistDoneCount];
  });
  const logChanges = texts
    .filter((text) => text.logEntryId)
    .map(({ logEntryId, text }) => [logEntryId, text]);
  await sql`update tasks set body = change.value ->> 1, searchText = change.value ->> 2,
      checklistCount = change.value ->> 3, checklistDoneCount = change.value ->> 4,
      updatedAt = ${getCurrentInstant(context)}
    ${buildChangesSql(accountId, "tasks", taskChanges)}`.execute(database);
  await sql`update logEntries set text = change.value ->> 1
    ${buildChangesSql(accountId, "logEntries", logChanges)}`.execute(database);
  await replaceTextRelations(context, texts);
}

/** Loads the bodies and log entries that have a text relation matching `relationCondition`. */
export async function loadStoredTexts(
  { database, accountId }: ServiceContext,
  relationCondition: RawBuilder<unknown>,
): Promise<StoredText[]> {
  const { rows } = await sql<Omit<StoredText, "links"> & { linkTargets: string }>`
    select tasks.id as taskId, tasks.title as taskTitle, source.logEntryId,
      coalesce(logEntries.text, tasks.body) as text,
      ${buildLinkTargetsSql(accountId, sql`tasks.id`, sql`source.logEntryId`)} as linkTargets
    from (select distinct +fromTaskId as fromTaskId, logEntryId from relations
      where accountId = ${accountId} and origin = 'text' and ${relationCondition}) as source
    cross join tasks on tasks.accountId = ${accountId} and tasks.id = source.fromTaskId
    left join logEntries on logEntries.accountId = ${accountId} and logEntries.id = source.logEntryId
  `.execute(database);
  return rows.map(({ linkTargets, ...row }) => ({
    ...row,
    links: toLinkBindings(row.text, linkTargets),
  }));
}

/** Stores each text as `rewrite` returns it, and derives its relations again. */
export async function rewriteTexts(
  context: ServiceContext,
  texts: readonly StoredText[],
  rewrite: (linkedText: LinkedText) => Partial<LinkedText>,
): Promise<void> {
  if (texts.length > 0)
    await storeTexts(
      context,
      texts.map((text) => ({ ...text, ...rewrite(text) })),
    );
}

/** Rewrites the links to a renamed task, also those in the recycle bin. */
export async function retitleIncomingLinks(context: ServiceContext, taskId: string, title: string) {
  const texts = await loadStoredTexts(context, sql`toTaskId = ${taskId}`);
  await rewriteTexts(context, texts, (text) => retitleLinks(text, new Map([[taskId, title]])));
}

/** Call it before a purge, so that no link passes to another task of the same title. */
export async function unlinkIncomingLinks(context: ServiceContext, taskIds: readonly string[]) {
  const texts = await loadStoredTexts(context, sql`toTaskId in ${toSqlList(taskIds)}`);
  const taskIdSet = new Set(taskIds);
  await rewriteTexts(context, texts, (text) => unlinkTasks(text, taskIdSet));
}
