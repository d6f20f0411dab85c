import { sql } from "kysely";
import { tagPathSchema } from "../../lib/tags/tagPath";
import { normalizeText } from "../../lib/text";
import { parseInput } from "../../lib/validation";
import {
  SECTION_IDS,
  type Category,
  type Priority,
  type SectionId,
  type TaskFilter,
} from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runUndoableAction } from "../database/undo";
import { insertManualTags } from "../editor/taskTags";
import { listSubtreeIds } from "../tasks/hierarchy";
import { selectActiveTasks, updateTaskRows } from "../tasks/taskRows";
import {
  buildBlockerTitlesSql,
  buildFilterSql,
  buildIsDoneSql,
  buildSectionIndexSql,
  IS_COMPLETED_SQL,
  IS_OPEN_SQL,
} from "../tasks/taskSql";
import { loadTimeReference } from "../tasks/timeReference";

/** Returns the id of every task in the section, whether or not the list has loaded its row. */
export async function listSectionTaskIds(
  context: ServiceContext,
  sectionId: SectionId,
  filter: TaskFilter = {},
): Promise<string[]> {
  const time = await loadTimeReference(context);
  const isInSection =
    sectionId === "completed"
      ? IS_COMPLETED_SQL
      : sql`${IS_OPEN_SQL} and ${buildSectionIndexSql(time)} = ${SECTION_IDS.indexOf(sectionId)}`;
  const { rows } = await sql<{ id: string }>`
    select id from tasks where ${isInSection} and ${buildFilterSql(context.accountId, filter, time)}
  `.execute(context.database);
  return rows.map((row) => row.id);
}

function selectTaskIds(context: ServiceContext, taskIds: readonly string[]) {
  return selectActiveTasks(context).select("id").where("id", "in", toSqlList(taskIds));
}

/** Splits the open tasks at and below `taskIds` into those in `taskIds` and their other subtasks. */
export async function listOpenSubtreeIds(context: ServiceContext, taskIds: readonly string[]) {
  const time = await loadTimeReference(context);
  const rows = await selectTaskIds(context, await listSubtreeIds(context, taskIds))
    .where(sql<boolean>`not ${buildIsDoneSql(time)}`)
    .execute();
  const openIds = rows.map((row) => row.id);
  const selectedIds = new Set(taskIds);
  return {
    openTaskIds: openIds.filter((id) => selectedIds.has(id)),
    openSubtaskIds: openIds.filter((id) => !selectedIds.has(id)),
  };
}

/** Counts the tasks in `taskIds` that wait for a task outside `taskIds`. */
export async function countBlockedTasks(context: ServiceContext, taskIds: readonly string[]) {
  const time = await loadTimeReference(context);
  const rows = await selectTaskIds(context, taskIds)
    .where(
      sql<boolean>`exists (${buildBlockerTitlesSql(time)}
      and predecessor.id not in ${toSqlList(taskIds)})`,
    )
    .execute();
  return rows.length;
}

export function classifyTasks(
  context: ServiceContext,
  taskIds: readonly string[],
  fields: { priority: Priority } | { category: Category },
) {
  return runUndoableAction(context, (context) => updateTaskRows(context, taskIds, fields));
}

/** Adds the tag to each task whose tag field does not have it. */
export function tagTasks(context: ServiceContext, taskIds: readonly string[], typedPath: string) {
  return runUndoableAction(context, async (context) => {
    const path = parseInput(tagPathSchema, typedPath);
    const untaggedTasks = await selectTaskIds(context, taskIds)
      .where(
        sql<boolean>`tasks.id not in (select relations.fromTaskId from tags
        cross join relations on relations.accountId = tags.accountId and relations.toTagId = tags.id
        where tags.accountId = ${context.accountId} and tags.pathKey = ${normalizeText(path)}
          and relations.origin = 'manual')`,
      )
      .execute();
    const untaggedIds = untaggedTasks.map((task) => task.id);
    const taskTags = untaggedIds.map((taskId) => ({ taskId, path }));
    await insertManualTags(context, taskTags);
    // With no columns, this sets only `updatedAt`.
    await updateTaskRows(context, untaggedIds, {});
  });
}
