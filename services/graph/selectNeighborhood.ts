import { sql } from "kysely";
import type { ServiceContext } from "../context";
import { listWithNeighbors, type NodeSelection } from "./selectNodes";

/** Lists the tasks that dependencies reach from `taskId`, nearest first. A deleted task ends a chain. */
async function listChainIds(
  { database, accountId }: ServiceContext,
  taskId: string,
  direction: "predecessors" | "successors",
  rowLimit: number,
): Promise<string[]> {
  const [ownColumn, otherColumn] =
    direction === "predecessors" ? ["toTaskId", "fromTaskId"] : ["fromTaskId", "toTaskId"];
  const { rows } = await sql<{ taskId: string }>`
    with recursive chain (taskId) as (
      select ${taskId}
      union
      select tasks.id from chain
      cross join relations on relations.accountId = ${accountId}
        and ${sql.ref(ownColumn)} = chain.taskId and kind = 'dependency'
      cross join tasks on tasks.accountId = ${accountId} and tasks.id = ${sql.ref(otherColumn)}
      where tasks.deletedAt is null
      limit ${rowLimit + 1})
    select taskId from chain where taskId <> ${taskId}
  `.execute(database);
  return rows.map((row) => row.taskId);
}

/** Selects a task, its neighbors, and everything that it waits for or unblocks. */
export async function selectNeighborhood(
  context: ServiceContext,
  taskId: string,
  nodeLimit: number,
): Promise<NodeSelection> {
  const predecessorIds = await listChainIds(context, taskId, "predecessors", nodeLimit);
  const successorIds = await listChainIds(context, taskId, "successors", nodeLimit);
  const candidateIds = new Set([
    ...(await listWithNeighbors(context, [taskId])),
    ...predecessorIds,
    ...successorIds,
  ]);
  return {
    nodeIds: [...candidateIds].slice(0, nodeLimit),
    largeTagTaskCounts: new Map(),
    omittedTaskCount: 0,
    isTruncated: candidateIds.size > nodeLimit,
    neighborhood: { taskId, predecessorIds, successorIds },
  };
}
