import { addTask, createTestAccount, dumpAccount } from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { completeTask } from "../tasks/completion";
import { getTask } from "../tasks/getTask";
import { deleteTasks } from "../tasks/recycleBin";
import { updateTask } from "../tasks/saveTask";
import { listActivity } from "./activity";
import { addLogEntry, deleteLogEntry } from "./logEntries";
import { createRelation, deleteRelation } from "./relations";
import { listTaskRelations } from "./taskRelations";

const TASK_KINDS = ["dependency", "parentChild", "reference", "log"];
const KINDS = [...TASK_KINDS, "tag", "dateMention"];

async function createEdgeFixture(kind, body = "") {
  const { context } = await createTestAccount();
  const toTaskId = await addTask(context, "B");
  const fromTaskId = await addTask(context, "A", { body });
  const target = { tag: { tagPath: "work" }, dateMention: { toDate: "2027-01-14" } }[kind] ?? {
    toTaskId,
  };
  return { context, fromTaskId, toTaskId, edge: { kind, fromTaskId, ...target } };
}

async function listRelations(context, taskId, direction) {
  return (await listTaskRelations(context, taskId, direction, 10)).relations;
}

test.each(KINDS)("refuses a duplicate %s relation", async (kind) => {
  const { context, edge } = await createEdgeFixture(kind);
  await createRelation(context, edge);

  await expect(createRelation(context, edge)).rejects.toMatchObject({
    messageKey: "tasks.errors.duplicateRelation",
  });
});

test.each(KINDS)("deletes a %s relation", async (kind) => {
  const { context, edge } = await createEdgeFixture(kind);
  const { tasks } = await dumpAccount(context);
  await createRelation(context, edge);

  await deleteRelation(context, edge);

  expect(await dumpAccount(context)).toMatchObject({ tasks, relations: [] });
});

test.each(TASK_KINDS)("refuses a %s relation from a task to itself", async (kind) => {
  const { context, edge, fromTaskId } = await createEdgeFixture(kind);

  await expect(createRelation(context, { ...edge, toTaskId: fromTaskId })).rejects.toMatchObject({
    messageKey: "tasks.errors.cycle",
  });
});

test.each(["dependency", "parentChild"])("refuses a %s cycle", async (kind) => {
  const { context, edge, fromTaskId, toTaskId } = await createEdgeFixture(kind);
  await createRelation(context, edge);

  await expect(
    createRelation(context, { kind, fromTaskId: toTaskId, toTaskId: fromTaskId }),
  ).rejects.toMatchObject({ messageKey: "tasks.errors.cycle" });
});

test.each([
  ["reference", "B #Work @2027-01-14 B"],
  ["tag", "[[B]] Work @2027-01-14 [[B]]"],
  ["dateMention", "[[B]] #Work 2027-01-14 [[B]]"],
])("turns the tokens of a deleted %s edge into plain text", async (kind, expectedBody) => {
  const { context, edge, fromTaskId } = await createEdgeFixture(
    kind,
    "[[B]] #Work @2027-01-14 [[B]]",
  );

  await deleteRelation(context, edge);

  expect((await getTask(context, fromTaskId)).body).toBe(expectedBody);
});

test("turns the token of a deleted log edge into plain text", async () => {
  const { context, edge, fromTaskId } = await createEdgeFixture("log");
  await addLogEntry(context, fromTaskId, { type: "blocker", text: "Stuck on [[B]]" });

  await deleteRelation(context, edge);

  expect(await listActivity(context, fromTaskId, 5)).toMatchObject([{ text: "Stuck on B" }]);
});

test("restores the token when the deletion of its edge is undone", async () => {
  const { context, edge } = await createEdgeFixture("reference", "[[B]] #work");
  const expectedRows = await dumpAccount(context);
  const { undoStepId } = await deleteRelation(context, edge);

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("restores a log entry's relation when the entry's deletion is undone", async () => {
  const { context, edge, fromTaskId } = await createEdgeFixture("log");
  const { logEntryId } = await addLogEntry(context, fromTaskId, { type: "note", text: "[[B]]" });
  const { undoStepId } = await deleteLogEntry(context, logEntryId);

  await undoAction(context, undoStepId);

  expect(await listRelations(context, fromTaskId, "outgoing")).toMatchObject([{ edge }]);
});

test.each(["reference", "tag", "log", "dateMention"])(
  "keeps a manual %s relation when the body is saved",
  async (kind) => {
    const { context, edge, fromTaskId } = await createEdgeFixture(kind);
    await createRelation(context, edge);

    await updateTask(context, fromTaskId, { body: "Changed" });

    expect(await listRelations(context, fromTaskId, "outgoing")).toMatchObject([{ edge }]);
  },
);

test("lists repeated links as one relation", async () => {
  const { context, toTaskId } = await createEdgeFixture("reference", "[[B]] [[b]]");

  expect(await listRelations(context, toTaskId, "incoming")).toMatchObject([
    { task: { title: "A" } },
  ]);
});

test("hides a relation from a deleted task", async () => {
  const { context, fromTaskId, toTaskId } = await createEdgeFixture("reference", "[[B]]");

  await deleteTasks(context, [fromTaskId]);

  expect(await listRelations(context, toTaskId, "incoming")).toEqual([]);
});

test.each([
  ["today", false],
  ["daily", true],
])(
  "reports a daily predecessor completed yesterday to a %s successor with isBlocking %s",
  async (scheduleKind, isBlocking) => {
    const { context, standIns } = await createTestAccount();
    const predecessorId = await addTask(context, "A", { scheduleKind: "daily" });
    const successorId = await addTask(context, "B", {
      scheduleKind,
      predecessorIds: [predecessorId],
    });
    await completeTask(context, predecessorId);

    standIns.clock.setNow("2027-01-13T09:00");

    expect(await listRelations(context, successorId, "incoming")).toMatchObject([{ isBlocking }]);
  },
);
