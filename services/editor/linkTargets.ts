import { sql } from "kysely";
import { groupBy } from "../../lib/collections";
import { toCalendarDate } from "../../lib/dates/localTime";
import { resolveRelativeDates } from "../../lib/markdown/rewriteNote";
import { retitleLinks } from "../../lib/markdown/taskLinks";
import type { LinkBinding, LinkedText } from "../../types/notes";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { selectTasks } from "../tasks/taskRows";

/** Returns the active tasks that each of `titles` names, ignoring the case of ASCII letters. */
export async function findLinkCandidates(
  { database, accountId }: ServiceContext,
  titles: readonly string[],
) {
  if (titles.length === 0) return new Map<string, LinkBinding[]>();
  const { rows } = await sql<LinkBinding>`
    select requested.value as title, tasks.id as taskId
    from ${toSqlList([...new Set(titles)])} as requested cross join tasks indexed by tasks_title
    where tasks.title = requested.value collate nocase and tasks.accountId = ${accountId}
      and tasks.deletedAt is null
    order by tasks.status = 'done', tasks.createdAt desc
  `.execute(database);
  return groupBy(rows, (row) => row.title);
}

/** Includes the tasks in the recycle bin, whose links are kept. */
function selectTargets(context: ServiceContext, links: readonly LinkBinding[]) {
  return selectTasks(context).where("id", "in", toSqlList(links.map((link) => link.taskId)));
}

export async function loadTargetTitles(context: ServiceContext, links: readonly LinkBinding[]) {
  if (links.length === 0) return new Map<string, string>();
  const rows = await selectTargets(context, links).select(["id", "title"]).execute();
  return new Map(rows.map((row) => [row.id, row.title]));
}

/** Returns the text as it is stored: dates are absolute, and links show their task's current title. */
export async function resolveLinkedText(context: ServiceContext, { text, links }: LinkedText) {
  const today = toCalendarDate(context.adapters.clock.getNow());
  const titleByTaskId = await loadTargetTitles(context, links);
  return retitleLinks({ text: resolveRelativeDates(text, today), links }, titleByTaskId);
}

/** Sets `isDeleted` on the links whose task is in the recycle bin. */
export async function markDeletedLinks(context: ServiceContext, links: LinkBinding[]) {
  if (links.length === 0) return links;
  const rows = await selectTargets(context, links).select(["id", "deletedAt"]).execute();
  const deletedIds = new Set(rows.filter((row) => row.deletedAt).map((row) => row.id));
  return links.map((link) => (deletedIds.has(link.taskId) ? { ...link, isDeleted: true } : link));
}
