import { addAccount, addTask, createTestAccount, dumpAccount } from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { findTasks } from "../tasks/findTasks";
import { getTask, getTaskDetail, getTaskInput } from "../tasks/getTask";
import { deleteTaskPermanently, deleteTasks, restoreTask } from "../tasks/recycleBin";
import { updateTask } from "../tasks/saveTask";
import { listActivity } from "./activity";
import { addLogEntry } from "./logEntries";
import { setChecklistItem } from "./taskBody";

async function createLinkedTasks() {
  const { context } = await createTestAccount();
  const targetId = await addTask(context, "Plan");
  const sourceId = await addTask(context, "Source", { body: "See [[Plan]]" });
  return { context, targetId, sourceId };
}

test("rewrites a link when its task is renamed", async () => {
  const { context, targetId, sourceId } = await createLinkedTasks();

  await updateTask(context, targetId, { title: "Plan [v2]]" });

  expect(await getTaskInput(context, sourceId)).toMatchObject({
    body: "See [[Plan \\[v2\\]\\]]]",
    links: [{ taskId: targetId }],
  });
});

test("rewrites a link in a table cell when the previous title had a pipe", async () => {
  const { context } = await createTestAccount();
  const targetId = await addTask(context, "Q1 | Plan");
  const sourceId = await addTask(context, "Source", { body: "a | b\n-|-\n[[Q1 \\| Plan]] | c" });

  await updateTask(context, targetId, { title: "Roadmap" });

  expect((await getTask(context, sourceId)).body).toBe("a | b\n-|-\n[[Roadmap]] | c");
});

test("rewrites a link in a log entry", async () => {
  const { context, targetId, sourceId } = await createLinkedTasks();
  await addLogEntry(context, sourceId, { type: "note", text: "Read [[Plan]]" });

  await updateTask(context, targetId, { title: "Roadmap" });

  expect(await listActivity(context, sourceId, 5)).toMatchObject([{ text: "Read [[Roadmap]]" }]);
});

test("finds a task by its rewritten link", async () => {
  const { context, targetId } = await createLinkedTasks();

  await updateTask(context, targetId, { title: "Roadmap" });

  expect(await findTasks(context, { searchText: "roadmap" })).toHaveLength(2);
});

test("undoes a rename together with its rewritten links", async () => {
  const { context, targetId } = await createLinkedTasks();
  const expectedRows = await dumpAccount(context);
  const { undoStepId } = await updateTask(context, targetId, { title: "Roadmap" });

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("leaves a link unchanged when another task of the same title is renamed", async () => {
  const { context, sourceId } = await createLinkedTasks();
  const otherId = await addTask(context, "Plan");

  await updateTask(context, otherId, { title: "Roadmap" });

  expect((await getTask(context, sourceId)).body).toBe("See [[Plan]]");
});

test("does not guess between tasks of the same title", async () => {
  const { context } = await createLinkedTasks();
  await addTask(context, "Plan");

  const taskId = await addTask(context, "Ambiguous", { body: "[[Plan]]" });

  expect((await getTaskInput(context, taskId)).links).toEqual([]);
});

test("saves a link under its task's current title when the draft is older than a rename", async () => {
  const { context, targetId, sourceId } = await createLinkedTasks();
  const { body, links } = await getTaskInput(context, sourceId);
  await updateTask(context, targetId, { title: "Roadmap" });

  await updateTask(context, sourceId, { body: `${body} today`, links });

  expect((await getTask(context, sourceId)).body).toBe("See [[Roadmap]] today");
});

test("marks a link whose task is in the recycle bin", async () => {
  const { context, targetId, sourceId } = await createLinkedTasks();

  await deleteTasks(context, [targetId]);

  expect((await getTaskDetail(context, sourceId)).links).toMatchObject([{ isDeleted: true }]);
});

test("keeps a link through an edit made while its task was in the recycle bin", async () => {
  const { context, targetId, sourceId } = await createLinkedTasks();
  await deleteTasks(context, [targetId]);
  await updateTask(context, sourceId, { body: "First see [[Plan]]" });

  await restoreTask(context, targetId);

  expect((await getTaskDetail(context, sourceId)).links).toEqual([
    { title: "Plan", taskId: targetId },
  ]);
});

test("turns a link into plain text when its task is purged", async () => {
  const { context, targetId, sourceId } = await createLinkedTasks();
  await deleteTasks(context, [targetId]);

  await deleteTaskPermanently(context, targetId);

  expect((await getTask(context, sourceId)).body).toBe("See Plan");
});

test("never links to another account's task", async () => {
  const { context, targetId } = await createLinkedTasks();
  const other = await addAccount(context, "Jun");

  await addTask(other.context, "Foreign", {
    body: "[[Plan]] [[Bound]]",
    links: [{ title: "Bound", taskId: targetId }],
  });

  expect((await dumpAccount(other.context)).relations).toEqual([]);
});

test("counts checklist items as steps", async () => {
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "Pack", { body: "- [ ] Tent\n- [ ] Stove" });

  await setChecklistItem(context, taskId, 1, true);

  expect(await getTask(context, taskId)).toMatchObject({ stepCount: 2, doneStepCount: 1 });
});
