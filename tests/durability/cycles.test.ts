import fc from "fast-check";
import { AppError } from "../../lib/AppError";
import { undoAction } from "../../services/database/undo";
import { createRelation, deleteRelation } from "../../services/editor/relations";
import { deleteTasks, restoreTask } from "../../services/tasks/recycleBin";
import { updateTask } from "../../services/tasks/saveTask";
import { addTask, createTestAccount, dumpAccount } from "../support/services";

const LINK_ACTIONS = [
  ...["dependency", "parentChild"].flatMap((kind) =>
    [createRelation, createRelation, deleteRelation].map(
      (changeRelation) => (context, fromTaskId, toTaskId) =>
        changeRelation(context, { kind, fromTaskId, toTaskId }),
    ),
  ),
  (context, taskId, otherId) => updateTask(context, taskId, { predecessorIds: [otherId] }),
  (context, taskId, otherId) => updateTask(context, taskId, { subtaskIds: [otherId] }),
  (context, taskId) => deleteTasks(context, [taskId]),
  (context, taskId) => restoreTask(context, taskId),
  async (context, taskId) => undoAction(context, (await restoreTask(context, taskId)).undoStepId),
];

/** Removes edges that start at a node with no incoming edge. Those that remain lie on or behind a cycle. */
function listCyclicEdges(edges) {
  const remainingEdges = edges.filter(([fromId]) => edges.some(([, toId]) => toId === fromId));
  return remainingEdges.length === edges.length ? edges : listCyclicEdges(remainingEdges);
}

function ignoreRefusal(error) {
  if (!(error instanceof AppError)) throw error;
}

test("no sequence of links, deletions and restores creates a cycle", async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...LINK_ACTIONS), fc.nat(3), fc.nat(3));
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40 }), async (steps) => {
    const { context } = await createTestAccount();
    const taskIds = [];
    for (const title of "ABCD") taskIds.push(await addTask(context, title));

    for (const [runAction, taskIndex, otherIndex] of steps) {
      await runAction(context, taskIds[taskIndex], taskIds[otherIndex]).catch(ignoreRefusal);
      const { tasks, relations } = await dumpAccount(context);
      expect(listCyclicEdges(relations.map((row) => [row.fromTaskId, row.toTaskId]))).toEqual([]);
      expect(listCyclicEdges(tasks.map((row) => [row.parentId, row.id]))).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
});
