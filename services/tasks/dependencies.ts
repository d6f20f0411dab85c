import { sql } from "kysely";
import { AppError } from "../../lib/AppError";
import { createRowKey, getCurrentInstant, type ServiceContext } from "../context";
import { runUndoableAction } from "../database/undo";

export interface Dependency {
  predecessorId: string;
  successorId: string;
}

/** The two directions, named after the fields of `TaskInput`. */
type DependencyField = "predecessorIds" | "successorIds";

/** Lists the direct predecessors or successors of a task, without deleted tasks. */
export async function listDependentIds(
  { database, accountId }: ServiceContext,
  taskId: string,
  field: DependencyField,
): Promise<string[]> {
  const [ownColumn, otherColumn] =
    field === "predecessorIds" ? ["toTaskId", "fromTaskId"] : ["fromTaskId", "toTaskId"];
  const { rows } = await sql<{ id: string }>`
    select tasks.id from relations
    cross join tasks on tasks.accountId = relations.accountId and tasks.id = ${sql.ref(otherColumn)}
    where relations.accountId = ${accountId} and ${sql.ref(ownColumn)} = ${taskId}
      and kind = 'dependency' and tasks.deletedAt is null
    order by relations.createdAt, tasks.createdAt, tasks.id
  `.execute(database);
  return rows.map((row) => row.id);
}

/** Follows deleted tasks too, so that restoring one can never close a cycle. */
async function wouldCreateCycle({ database, accountId }: ServiceContext, dependency: Dependency) {
  const { rows } = await sql`
    with recursive downstream (taskId) as (
      select ${dependency.successorId}
      union
      select toTaskId from downstream cross join relations
      where accountId = ${accountId} and fromTaskId = downstream.taskId and kind = 'dependency')
    select 1 from downstream where taskId = ${dependency.predecessorId} limit 1
  `.execute(database);
  return rows.length > 0;
}

/** Refuses a cycle or a duplicate with an `AppError` for `field`. */
export function addDependency(
  context: ServiceContext,
  dependency: Dependency,
  field?: DependencyField,
) {
  const { predecessorId, successorId } = dependency;
  const description = `Dependency ${predecessorId} -> ${successorId}`;

  return runUndoableAction(context, async (context) => {
    if (await wouldCreateCycle(context, dependency)) {
      throw new AppError("tasks.errors.cycle", `${description} creates a cycle`, { field });
    }
    if ((await listDependentIds(context, successorId, "predecessorIds")).includes(predecessorId)) {
      throw new AppError("tasks.errors.duplicateRelation", `${description} exists`, { field });
    }
    await context.database
      .insertInto("relations")
      .values({
        ...createRowKey(context),
        kind: "dependency",
        fromTaskId: predecessorId,
        toTaskId: successorId,
        origin: "manual",
        createdAt: getCurrentInstant(context),
      })
      .execute();
  });
}

export function removeDependency(context: ServiceContext, dependency: Dependency) {
  return runUndoableAction(context, async ({ database, accountId }) => {
    await database
      .deleteFrom("relations")
      .where("accountId", "=", accountId)
      .where("kind", "=", "dependency")
      .where("fromTaskId", "=", dependency.predecessorId)
      .where("toTaskId", "=", dependency.successorId)
      .execute();
  });
}

/** Makes the task's visible dependencies equal `expectedIds`. Those with deleted tasks stay. */
export async function setDependencies(
  context: ServiceContext,
  taskId: string,
  expectedIds: Record<DependencyField, readonly string[]>,
): Promise<void> {
  const toDependency = (field: DependencyField, otherId: string): Dependency =>
    field === "predecessorIds"
      ? { predecessorId: otherId, successorId: taskId }
      : { predecessorId: taskId, successorId: otherId };

  // All removals come first, so that reversing a dependency is not mistaken for a cycle.
  const additions: [Dependency, DependencyField][] = [];
  for (const field of ["predecessorIds", "successorIds"] as const) {
    const storedIds = await listDependentIds(context, taskId, field);
    for (const otherId of storedIds.filter((id) => !expectedIds[field].includes(id))) {
      await removeDependency(context, toDependency(field, otherId));
    }
    for (const otherId of expectedIds[field].filter((id) => !storedIds.includes(id))) {
      additions.push([toDependency(field, otherId), field]);
    }
  }
  for (const [dependency, field] of additions) await addDependency(context, dependency, field);
}
