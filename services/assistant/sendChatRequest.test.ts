import {
  CONVERSATION_ID,
  createConfiguredAccount,
  sendMessage,
} from "../../tests/support/assistant";
import { addAccount, addTask, dumpAccount } from "../../tests/support/services";
import { deleteTaskPermanently, deleteTasks } from "../tasks/recycleBin";
import { deleteTurn, getSentRequest, listConversations, listTurns } from "./conversations";
import { runWithTimeout } from "./modelRequests";

afterEach(() => jest.useRealTimers());

test("stores the request that was sent", async () => {
  const { context, standIns } = await createConfiguredAccount();

  const turnId = await sendMessage(context, "Hello");

  const [{ url, body }] = standIns.model.requests;
  expect(await getSentRequest(context, turnId)).toEqual({ url, body });
});

test.each(["offline", "keyRejected", "cutOff"])("the failure %s changes no data", async (kind) => {
  const { context, standIns } = await createConfiguredAccount();
  const expectedRows = await dumpAccount(context);
  standIns.model.behavior = kind;

  await expect(sendMessage(context, "Hello")).rejects.toMatchObject({ kind });

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("ends a reply that never stops growing", async () => {
  const { context, standIns } = await createConfiguredAccount();
  standIns.model.replyText = "again ".repeat(6000);

  await expect(sendMessage(context, "Hello")).rejects.toMatchObject({ kind: "cutOff" });
});

test("a reply may take longer than the timeout while output keeps arriving", async () => {
  jest.useFakeTimers();
  const resultPromise = runWithTimeout({}, (_signal, resetTimeout) => {
    setTimeout(resetTimeout, 59_000);
    return new Promise((resolve) => setTimeout(() => resolve("complete"), 118_000));
  });

  await jest.advanceTimersByTimeAsync(118_000);

  expect(await resultPromise).toBe("complete");
});

test("a follow-up question carries the earlier turns in order", async () => {
  const { context, standIns } = await createConfiguredAccount();
  standIns.model.replyText = "Reply";

  for (const text of ["First", "Second", "Third"]) await sendMessage(context, text);

  const [, ...messages] = JSON.parse(standIns.model.requests[2].body).messages;
  expect(messages.map((message) => message.content)).toEqual([
    "First",
    "Reply",
    "Second",
    "Reply",
    "Third",
  ]);
});

test("a follow-up question keeps the period of the earlier one", async () => {
  const { context, standIns } = await createConfiguredAccount();

  await sendMessage(context, "What did I finish last month?");
  await sendMessage(context, "And for work?");

  expect(standIns.model.requests[1].body).toContain("2026-12-01");
});

test("a follow-up question with no period also gets today's tasks", async () => {
  const { context, standIns } = await createConfiguredAccount();
  await addTask(context, "Draft slides");

  await sendMessage(context, "What did I finish last month?");
  await sendMessage(context, "What should I do now?");

  expect(standIns.model.requests[1].body).toContain("Draft slides");
});

test("earlier turns do not resend a task that was deleted since", async () => {
  const { context, standIns } = await createConfiguredAccount();
  const taskId = await addTask(context, "Surprise party", { scheduleKind: null });
  await addTask(context, "Buy cake", { predecessorIds: [taskId] });
  standIns.model.replyText = "It waits for Surprise party";
  await sendMessage(context, "What is due today?");

  await deleteTasks(context, [taskId]);
  await sendMessage(context, "And now?");

  expect(standIns.model.requests[1].body).not.toContain("Surprise party");
});

test("a split turn remains after its task is purged", async () => {
  const { context } = await createConfiguredAccount();
  const taskId = await addTask(context, "Move");
  await sendMessage(context, "Split", { kind: "split", taskId });

  await deleteTasks(context, [taskId]);
  await deleteTaskPermanently(context, taskId);

  expect(await listTurns(context, CONVERSATION_ID)).toMatchObject([
    { kind: "split", taskId: null },
  ]);
});

test("deleting the first turn removes its text from the conversation's title", async () => {
  const { context } = await createConfiguredAccount();
  const turnId = await sendMessage(context, "First");
  await sendMessage(context, "Second");

  await deleteTurn(context, CONVERSATION_ID, turnId);

  expect(await listConversations(context)).toMatchObject([{ title: "Second" }]);
});

test("deleting the only turn deletes the conversation", async () => {
  const { context } = await createConfiguredAccount();

  await deleteTurn(context, CONVERSATION_ID, await sendMessage(context, "Hello"));

  expect(await dumpAccount(context)).toMatchObject({ conversations: [], chatMessages: [] });
});

test("another account sees no conversation", async () => {
  const { context, deviceContext } = await createConfiguredAccount();
  await sendMessage(context, "Hello");

  const { context: otherContext } = await addAccount(deviceContext, "Lin");

  expect(await listConversations(otherContext)).toEqual([]);
  expect(await listTurns(otherContext, CONVERSATION_ID)).toEqual([]);
});
