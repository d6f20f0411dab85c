import { sql } from "kysely";
import { PAGE_SIZE } from "../../constants/limits";
import { groupBy } from "../../lib/collections";
import { SECTION_IDS, type SectionId, type TaskFilter, type TaskSummary } from "../../types/tasks";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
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

async function countTasksBySection({ context, filter, time }: ListScope) {
  const filterSql = buildFilterSql(context.accountId, filter, time);
  const { rows } = await sql<{ sectionIndex: number; taskCount: number }>`
    select ${buildSectionIndexSql(time)} as sectionIndex, count(*) as taskCount
    from tasks where ${IS_OPEN_SQL} and ${filterSql} group by sectionIndex
    union all
    select ${sql.lit(COMPLETED_INDEX)}, count(*) from tasks where ${IS_COMPLETED_SQL} and ${filterSql}
  `.execute(context.database);
  return new Map(rows.map((row) => [row.sectionIndex, row.taskCount]));
}

async function listOpenRows(scope: ListScope, sectionIndexes: number[], rowLimit: number) {
  const { context, filter, time } = scope;
  const { rows } = await sql<{ id: string; sectionIndex: number }>`
    select id, ${buildSectionIndexSql(time)} as sectionIndex from tasks
    where ${IS_OPEN_SQL} and sectionIndex in ${toSqlList(sectionIndexes)}
      and ${buildFilterSql(context.accountId, filter, time)}
    order by sectionIndex, ${buildSortOrderSql(time)} limit ${rowLimit}
  `.execute(context.database);
  return rows;
}

async function listCompletedRows({ context, filter, time }: ListScope, rowLimit: number) {
  const { rows } = await sql<{ id: string; sectionIndex: number }>`
    select id, ${sql.lit(COMPLETED_INDEX)} as sectionIndex from tasks
    where ${IS_COMPLETED_SQL} and ${buildFilterSql(context.accountId, filter, time)}
    order by completedAt desc, id desc limit ${rowLimit}
  `.execute(context.database);
  return rows;
}

export async function getTaskList(
  context: ServiceContext,
  { filter = {}, collapsedSectionIds = [], rowLimit = PAGE_SIZE }: TaskListRequest = {},
): Promise<TaskList> {
  const time = await loadTimeReference(context);
  const scope = { context, filter, time };

  const countBySectionIndex = await countTasksBySection(scope);
  const sections = SECTION_IDS.map((id, index) => ({
    id,
    index,
    taskCount: countBySectionIndex.get(index) ?? 0,
    isCollapsed: collapsedSectionIds.includes(id),
  })).filter((section) => section.taskCount > 0);

  // Only the sections that start within `rowLimit` are searched and sorted.
  const loadedIndexes: number[] = [];
  let expandedRowCount = 0;
  for (const section of sections.filter(({ isCollapsed }) => !isCollapsed)) {
    if (expandedRowCount < rowLimit) loadedIndexes.push(section.index);
    expandedRowCount += section.taskCount;
  }

  const rows = await listOpenRows(scope, loadedIndexes, rowLimit);
  if (loadedIndexes.includes(COMPLETED_INDEX)) {
    rows.push(...(await listCompletedRows(scope, rowLimit - rows.length)));
  }
  const sectionIndexByTaskId = new Map(rows.map((row) => [row.id, row.sectionIndex]));
  const tasks = await listTaskSummaries(context, [...sectionIndexByTaskId.keys()], time);
  const tasksBySectionIndex = groupBy(tasks, (task) => sectionIndexByTaskId.get(task.id));

  return {
    sections: sections.map(({ index, ...section }) => ({
      ...section,
      tasks: tasksBySectionIndex.get(index) ?? [],
    })),
    hasMoreRows: expandedRowCount > rowLimit,
  };
}
