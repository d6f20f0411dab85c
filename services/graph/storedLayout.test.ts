import {
  addAccount,
  addTask,
  createDependentTasks,
  createTestAccount,
} from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { deleteRelation } from "../editor/relations";
import { deleteTag } from "../editor/tags";
import { deleteTasks, emptyRecycleBin } from "../tasks/recycleBin";
import { loadGraph } from "./loadGraph";
import { loadPositions, resetLayout, savePositions } from "./storedLayout";

const POSITION = { x: 10, y: -20 };

/** A task, its tag and its date, each with a stored position. */
async function createPositionedGraph() {
  const { context, deviceContext } = await createTestAccount();
  const taskId = await addTask(context, "A", { body: "#home @2027-01-14" });
  const { nodes } = await loadGraph(context);
  await savePositions(context, Object.fromEntries(nodes.map(({ id }) => [id, POSITION])));

  async function listPositionedKinds() {
    const positions = await loadPositions(
      context,
      nodes.map(({ id }) => id),
    );
    return nodes.filter(({ id }) => positions[id]).map(({ kind }) => kind);
  }
  return { context, deviceContext, taskId, listPositionedKinds };
}

test("a task in the recycle bin keeps its position", async () => {
  const { context, taskId } = await createPositionedGraph();

  await deleteTasks(context, [taskId]);

  expect(await loadPositions(context, [taskId])).toEqual({ [taskId]: POSITION });
});

test("purging a task deletes its position", async () => {
  const { context, taskId, listPositionedKinds } = await createPositionedGraph();
  await deleteTasks(context, [taskId]);

  await emptyRecycleBin(context);

  expect(await listPositionedKinds()).not.toContain("task");
});

test("deleting a tag deletes its position", async () => {
  const { context, listPositionedKinds } = await createPositionedGraph();

  await deleteTag(context, "home");

  expect(await listPositionedKinds()).toEqual(["task", "date"]);
});

test("the next save deletes the position of a date that no task mentions", async () => {
  const { context, taskId, listPositionedKinds } = await createPositionedGraph();
  await deleteRelation(context, { kind: "dateMention", fromTaskId: taskId, toDate: "2027-01-14" });

  await savePositions(context, { [taskId]: POSITION });

  expect(await listPositionedKinds()).toEqual(["tag", "task"]);
});

test("saving a position keeps the latest undo step", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const { undoStepId } = await deleteTasks(context, [successorId]);
  await savePositions(context, { [predecessorId]: POSITION });

  await undoAction(context, undoStepId);

  expect((await loadGraph(context)).nodes).toHaveLength(2);
});

test("resetting the layout deletes the positions", async () => {
  const { context, listPositionedKinds } = await createPositionedGraph();

  await resetLayout(context);

  expect(await listPositionedKinds()).toEqual([]);
});

test("resetting the layout leaves other accounts alone", async () => {
  const { deviceContext, listPositionedKinds } = await createPositionedGraph();

  await resetLayout((await addAccount(deviceContext, "Quinn")).context);

  expect(await listPositionedKinds()).toHaveLength(3);
});
