import type { ServiceContext } from "../context";
import { getTaskDetail } from "../tasks/getTask";
import { listOccurrences } from "../tasks/occurrences";
import { listActivity } from "./activity";
import { listTaskRelations } from "./taskRelations";

export const INITIAL_ROW_LIMITS = { incoming: 8, outgoing: 8, activity: 8, occurrences: 7 };

export type DetailRowLimits = typeof INITIAL_ROW_LIMITS;
export type DetailContent = NonNullable<Awaited<ReturnType<typeof getDetailContent>>>;

/** Loads everything that the task's page shows. Returns null for a missing or deleted task. */
export async function getDetailContent(
  context: ServiceContext,
  taskId: string,
  rowLimits: DetailRowLimits,
) {
  const detail = await getTaskDetail(context, taskId);
  if (!detail) return null;

  // The extra row tells whether there are more.
  const activityItems = await listActivity(context, taskId, rowLimits.activity + 1);
  const occurrences = await listOccurrences(context, taskId, rowLimits.occurrences + 1);
  return {
    ...detail,
    incoming: await listTaskRelations(context, taskId, "incoming", rowLimits.incoming),
    outgoing: await listTaskRelations(context, taskId, "outgoing", rowLimits.outgoing),
    activity: toPage(activityItems, rowLimits.activity),
    occurrences: toPage(occurrences, rowLimits.occurrences),
  };
}

function toPage<Row>(rows: Row[], rowLimit: number) {
  return { rows: rows.slice(0, rowLimit), hasMoreRows: rows.length > rowLimit };
}
