import {
  CONVERSATION_ID,
  createConfiguredAccount,
  sendMessage,
} from "../../tests/support/assistant";
import { addTask, dumpAccount } from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { listSubtaskIds } from "../tasks/hierarchy";
import { listTaskSummaries } from "../tasks/taskSummaries";
import { listTurns } from "./conversations";
import { createSubtasks, saveReplyAsTask } from "./replyTasks";

async function createSplitTurn() {
  const { context } = await createConfiguredAccount();
  const parentId = await addTask(context, "Move", { category: "life", priority: "high" });
  const turnId = await sendMessage(context, "Split", { kind: "split", taskId: parentId });
  return {
    context,
    addSteps: (titles, { isSequential = false } = {}) =>
      createSubtasks(context, {
        turnId,
        parentId,
        steps: titles.map((title) => ({ title, notes: "" })),
        isSequential,
      }),
    listSubtasks: async () => listTaskSummaries(context, await listSubtaskIds(context, parentId)),
  };
}

test("subtasks keep the order of the steps", async () => {
  const { addSteps, listSubtasks } = await createSplitTurn();

  await addSteps(["Pack", "Drive"]);

  expect(await listSubtasks()).toMatchObject([{ title: "Pack" }, { title: "Drive" }]);
});

test("a subtask takes its parent's category and priority", async () => {
  const { addSteps, listSubtasks } = await createSplitTurn();

  await addSteps(["Pack"]);

  expect(await listSubtasks()).toMatchObject([{ category: "life", priority: "high" }]);
});

test("subtasks that are not sequential wait for nothing", async () => {
  const { addSteps, listSubtasks } = await createSplitTurn();

  await addSteps(["Pack", "Drive"]);

  expect(await listSubtasks()).toMatchObject([{ isBlocked: false }, { isBlocked: false }]);
});

test("each sequential subtask waits for the one before", async () => {
  const { addSteps, listSubtasks } = await createSplitTurn();

  await addSteps(["Pack", "Drive", "Unpack"], { isSequential: true });

  expect((await listSubtasks()).map((task) => task.blockerTitle)).toEqual([null, "Pack", "Drive"]);
});

test("an invalid step creates no subtask", async () => {
  const { addSteps, listSubtasks } = await createSplitTurn();

  await expect(addSteps(["Pack", " "])).rejects.toMatchObject({ field: "title" });

  expect(await listSubtasks()).toEqual([]);
});

test("undo offers the steps again", async () => {
  const { context, addSteps } = await createSplitTurn();
  const { undoStepId } = await addSteps(["Pack", "Drive"], { isSequential: true });

  await undoAction(context, undoStepId);

  expect(await listTurns(context, CONVERSATION_ID)).toMatchObject([{ createdTasks: [] }]);
});

test("a saved report creates no tag", async () => {
  const { context, standIns } = await createConfiguredAccount();
  standIns.model.replyText = "A good week #productive";
  await sendMessage(context, "Weekly report", { kind: "weeklyReport" });
  const [turn] = await listTurns(context, CONVERSATION_ID);

  await saveReplyAsTask(context, turn);

  expect(await dumpAccount(context)).toMatchObject({
    tasks: [{ title: "Weekly report" }],
    tags: [],
  });
});
