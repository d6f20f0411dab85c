import { sql } from "kysely";
import { PAGE_SIZE } from "../../constants/limits";
import { groupBy } from "../../lib/collections";
import { SECTION_IDS, type SectionId, type TaskFilter, type TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import {
  buildFilterSql,
  buildSectionIndexSql,
  buildSortOrderSql,
  IS_COMPLETED_SQL,
  IS_OPEN_SQL,
} from "./taskSql";
import { listTaskSummaries } from "./taskSummaries";
import { loadTimeReference, type TimeReference } from "./timeReference";

const COMPLETED_INDEX = SECTION_IDS.indexOf("completed");

export interface TaskListRequest {
  filter?: TaskFilter;
  /** These sections are counted, and none of their rows is loaded. */
  collapsedSectionIds?: readonly SectionId[];
  /** The most rows to load, over all sections in display order. */
  rowLimit?: number;
}

export interface TaskSection {
  id: SectionId;
  taskCount: number;
  isCollapsed: boolean;
  tasks: TaskSummary[];
}

export interface TaskList {
  /** Empty sections are left out. */
  sections: TaskSection[];
  hasMoreRows: boolean;
}

interface ListScope {
  context: ServiceContext;
  filter: TaskFilter;
  time: TimeReference;
}

interface SectionMembers {
  sectionIndex: number;
  taskCount: number;
  /** A JSON array, which spares the page query the filter. Null where an index gives the order. */
  rowIds: string | null;
}

async function groupTasksBySection({ context, filter, time }: ListScope) {
  const filterSql = buildFilterSql(context.accountId, filter, time);
  const columns = sql`${buildSectionIndexSql(time)} as sectionIndex, count(*) as taskCount,
    json_group_array(rowid) as rowIds`;
  // A search reads every row, which is faster in table order than through an index.
  const query = filter.searchText
    ? sql<SectionMembers>`select ${columns} from tasks not indexed
        where deletedAt is null and ${filterSql} group by sectionIndex`
    : sql<SectionMembers>`select ${columns} from tasks
        where ${IS_OPEN_SQL} and ${filterSql} group by sectionIndex
        union all select ${sql.lit(COMPLETED_INDEX)}, count(*), null from tasks
        where ${IS_COMPLETED_SQL} and ${filterSql}`;
  return (await query.execute(context.database)).rows;
}

async function listFirstTaskIds(scope: ListScope, members: SectionMembers, rowLimit: number) {
  const { context, filter, time } = scope;
  const source = members.rowIds
    ? sql`json_each(${members.rowIds}) as member cross join tasks on tasks.rowid = member.value`
    : sql`tasks where ${IS_COMPLETED_SQL} and ${buildFilterSql(context.accountId, filter, time)}`;
  const order =
    members.sectionIndex === COMPLETED_INDEX
      ? sql`tasks.completedAt desc, tasks.id desc`
      : buildSortOrderSql(time);
  const { rows } = await sql<{ id: string }>`
    select tasks.id from ${source} order by ${order} limit ${rowLimit}
  `.execute(context.database);
  return rows.map((row) => row.id);
}

export async function getTaskList(
  context: ServiceContext,
  { filter = {}, collapsedSectionIds = [], rowLimit = PAGE_SIZE }: TaskListRequest = {},
): Promise<TaskList> {
  const time = await loadTimeReference(context);
  const scope = { context, filter, time };
  const groups = await groupTasksBySection(scope);

  const sections: Omit<TaskSection, "tasks">[] = [];
  const sectionIdByTaskId = new Map<string, SectionId>();
  let remainingRowCount = rowLimit;
  for (const [index, id] of SECTION_IDS.entries()) {
    const members = groups.find((group) => group.sectionIndex === index);
    if (!members?.taskCount) continue;
    const isCollapsed = collapsedSectionIds.includes(id);
    sections.push({ id, taskCount: members.taskCount, isCollapsed });
    if (isCollapsed) continue;

    if (remainingRowCount > 0) {
      const taskIds = await listFirstTaskIds(scope, members, remainingRowCount);
      for (const taskId of taskIds) sectionIdByTaskId.set(taskId, id);
    }
    remainingRowCount -= members.taskCount;
  }

  const tasks = await listTaskSummaries(context, [...sectionIdByTaskId.keys()], time);
  const tasksBySectionId = groupBy(tasks, (task) => sectionIdByTaskId.get(task.id));
  return {
    sections: sections.map((section) => ({
      ...section,
      tasks: tasksBySectionId.get(section.id) ?? [],
    })),
    hasMoreRows: remainingRowCount < 0,
  };
}
