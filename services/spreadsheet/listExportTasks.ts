import { sql } from "kysely";
import type { ExportTask } from "../../types/spreadsheet";
import type { ServiceContext } from "../context";
import { runTransaction } from "../database/transaction";
import { selectActiveTasks } from "../tasks/taskRows";

interface RelationRow {
  kind: "dependency" | "reference" | "tag";
  fromTaskId: string;
  /** A task id or a tag path. */
  target: string;
}

function listTaskRows(context: ServiceContext) {
  return selectActiveTasks(context)
    .select(["id", "title", "body", "priority", "category", "status", "parentId", "isPinned"])
    .select(["scheduleKind", "startDate", "dueDate", "dueTime", "repeatWeekday", "repeatInterval"])
    .select(["reminderLeadMinutes", "completedAt"])
    .orderBy("createdAt")
    .orderBy(sql`rowid`)
    .execute();
}

async function listRelationRows({ database, accountId }: ServiceContext) {
  const { rows } = await sql<RelationRow>`
    select kind, fromTaskId, coalesce(tags.path, toTaskId) as target from relations
    left join tags on tags.accountId = relations.accountId and tags.id = relations.toTagId
    where relations.accountId = ${accountId}
      and (kind in ('dependency', 'tag') or (kind = 'reference' and origin = 'text'))
    order by tokenIndex, relations.rowid
  `.execute(database);
  return rows;
}

/** Lists the tasks outside the recycle bin, oldest first, with their links to each other. */
export async function listExportTasks(context: ServiceContext): Promise<ExportTask[]> {
  const { taskRows, relationRows } = await runTransaction(context, async (context) => ({
    taskRows: await listTaskRows(context),
    relationRows: await listRelationRows(context),
  }));
  const tasks = taskRows.map((row): ExportTask => ({
    ...row,
    isPinned: row.isPinned === 1,
    tags: [],
    predecessorIds: [],
    linkedIds: [],
  }));
  const taskById = new Map(tasks.map((task) => [task.id, task]));

  for (const task of tasks) {
    if (task.parentId && !taskById.has(task.parentId)) task.parentId = null;
  }
  for (const { kind, fromTaskId, target } of relationRows) {
    const task = taskById.get(fromTaskId);
    if (!task) continue;
    if (kind === "tag" && !task.tags.includes(target)) task.tags.push(target);
    if (kind === "reference" && taskById.has(target)) task.linkedIds.push(target);
    if (kind === "dependency") taskById.get(target)?.predecessorIds.push(fromTaskId);
  }
  return tasks;
}
