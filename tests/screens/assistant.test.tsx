import { screen } from "@testing-library/react-native";
import { deleteAssistantConfig, saveAssistantConfig } from "../../services/assistant/config";
import { sendMessage, TEST_CONFIG } from "../support/assistant";
import {
  advanceTimers,
  changeAppState,
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask, dumpAccount } from "../support/services";

async function createConfiguredDevice(modelFields = {}) {
  const device = await createSignedInDevice();
  await saveAssistantConfig(device.context, TEST_CONFIG);
  Object.assign(device.standIns.model, { replyText: "All is on track.", ...modelFields });
  return device;
}

async function openChat(modelFields) {
  const device = await createConfiguredDevice(modelFields);
  await renderApp(device, "/assistant");
  return device;
}

async function askQuestion(text = "How am I doing?") {
  await typeText("Question", text);
  await pressButton("Send");
}

async function splitFromDetail(replyText) {
  const device = await createConfiguredDevice({ replyText });
  const parentId = await addTask(device.context, "Move");
  await renderApp(device, `/task/${parentId}`);
  await pressButton("Split with assistant");
  await screen.findByText("See what was sent");
  return { ...device, parentId };
}

async function reopenConversation(title) {
  await pressButton("New chat");
  await pressButton("Chat history");
  await pressButton(title);
}

test("asks for a model before one is set up", async () => {
  await renderApp(await createSignedInDevice(), "/assistant");

  expect(await screen.findByText("Set up a model in Settings")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Question")).toBeNull();
});

test("gives up after 60 seconds without output", async () => {
  await openChat({ behavior: "timeout" });
  await askQuestion();

  await advanceTimers(58_000);
  expect(screen.getByText("Thinking…")).toBeOnTheScreen();
  await advanceTimers(3000);

  expect(screen.getByText("Model didn't respond")).toBeOnTheScreen();
});

test("Retry sends the failed question again", async () => {
  const { standIns } = await openChat({ behavior: "keyRejected" });
  await askQuestion();
  await screen.findByText("Key rejected");

  standIns.model.behavior = "reply";
  await pressButton("Retry");

  expect(await screen.findByText("All is on track.")).toBeOnTheScreen();
  expect(screen.getByText("How am I doing?")).toBeOnTheScreen();
});

test("Edit returns a failed question to the composer", async () => {
  await openChat({ behavior: "blocked" });
  await askQuestion();

  await pressButton("Edit");

  expect(screen.getByLabelText("Question")).toHaveDisplayValue("How am I doing?");
});

test("a failed question is in the composer after leaving and returning", async () => {
  await openChat({ behavior: "offline" });
  await askQuestion();

  await pressButton("Back");
  await pressButton("Assistant");

  expect(await screen.findByLabelText("Question")).toHaveDisplayValue("How am I doing?");
});

test("the composer shows its unsent text after the assistant is turned off and on", async () => {
  const { context } = await openChat();
  await typeText("Question", "How am I doing?");

  await deleteAssistantConfig(context);
  await changeAppState("active");
  await saveAssistantConfig(context, TEST_CONFIG);
  await changeAppState("active");

  expect(screen.getByLabelText("Question")).toHaveDisplayValue("How am I doing?");
});

test("Stop keeps the part of the reply that arrived", async () => {
  await openChat({ behavior: "stall", replyText: "Arrived.Missing." });
  await askQuestion();
  await screen.findByText("Arrived.");

  await pressButton("Stop");

  expect(screen.getByText("Arrived.")).toBeOnTheScreen();
  expect(screen.getByText("You stopped this reply")).toBeOnTheScreen();
});

test("refuses a question over the limit", async () => {
  await openChat();

  await typeText("Question", "问".repeat(1001));

  expect(screen.getByText("A question can have up to 1,000 characters")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("shows the exact request body", async () => {
  const { standIns } = await openChat();
  await askQuestion();

  await pressButton(/See what was sent/);
  await pressControl("radio", "Exact text");

  expect(screen.getByText(standIns.model.requests[0].body)).toBeOnTheScreen();
});

test("adds the ticked steps, as edited, as subtasks", async () => {
  const { context, parentId } = await splitFromDetail("1. Pack\n2. Sell the sofa\n3. Drive");

  await pressControl("checkbox", "Sell the sofa");
  await pressButton("Edit step 3");
  await typeText("Title", "Hire a van");
  await pressButton("Done");
  await pressButton("Add 2 subtasks");

  const subtasks = (await dumpAccount(context)).tasks.filter((task) => task.parentId === parentId);
  expect(subtasks.map((task) => task.title).sort()).toEqual(["Hire a van", "Pack"]);
});

test("an edited step is still edited when its chat is opened again", async () => {
  await splitFromDetail("1. Pack\n2. Drive");
  await pressButton("Edit step 2");
  await typeText("Title", "Hire a van");
  await pressButton("Done");

  await reopenConversation(/^Split “Move”/);

  expect(screen.getByRole("checkbox", { name: "Hire a van" })).toBeOnTheScreen();
});

test("opening a split's chat again sends no second request", async () => {
  const { standIns } = await splitFromDetail("1. Pack\n2. Drive");

  await reopenConversation(/^Split “Move”/);

  expect(standIns.model.requests).toHaveLength(1);
});

test("says so when a split reply has no list", async () => {
  await splitFromDetail("Where are you moving to?");

  expect(screen.getByText(/has no list of steps/)).toBeOnTheScreen();
});

test("saves a report as a task", async () => {
  const { context } = await openChat();

  await pressButton("Weekly report");
  await pressButton("Save as task");

  expect((await dumpAccount(context)).tasks).toMatchObject([
    { title: "Weekly report, Jan 11 – 17", body: "All is on track." },
  ]);
});

test.each([
  ["Share reply", { method: "shareText", argument: "Daily report, Jan 12\n\nAll is on track." }],
  ["Copy reply", { method: "copyText", argument: "All is on track." }],
])("%s hands the report to the system", async (label, expectedCall) => {
  const { standIns } = await openChat();

  await pressButton("Daily report");
  await pressButton(label);

  expect(standIns.system.calls).toContainEqual(expectedCall);
});

test("New chat leaves the earlier conversation", async () => {
  await openChat();
  await askQuestion();

  await pressButton("New chat");

  expect(screen.getByText("What can I help with?")).toBeOnTheScreen();
});

test("the history reopens an earlier conversation", async () => {
  await openChat();
  await askQuestion();

  await reopenConversation(/^How am I doing/);

  expect(await screen.findByText("All is on track.")).toBeOnTheScreen();
});

test("the history deletes a conversation after a confirmation", async () => {
  const device = await createConfiguredDevice();
  await sendMessage(device.context, "Hello");
  await renderApp(device, "/assistant/history");

  await pressButton("Delete chat: Hello");
  await pressButton("Delete");

  expect(screen.getByText("No chats yet")).toBeOnTheScreen();
});
