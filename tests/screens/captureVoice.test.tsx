import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listTasks, openTasks, pressReturn } from "../support/capture";
import {
  advanceTimers,
  changeAppState,
  pressButton,
  pressControl,
  typeText,
} from "../support/screens";

async function dictateTask() {
  await pressButton("Voice input");
  await advanceTimers(1500);
}

test("shows partial text while the user speaks", async () => {
  await openTasks();

  await pressButton("Voice input");

  expect(await screen.findByText("Call the dentist")).toBeOnTheScreen();
});

test("fills the editor's empty title", async () => {
  await openTasks();
  await pressButton("New task");
  await dictateTask();

  await pressButton("Use this text");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call the dentist tomorrow at 3pm");
});

test("separates the text from the word before the editor's cursor", async () => {
  await openTasks();
  await pressButton("New task");
  await typeText("Title", "Errands");
  await typeText("Notes", "First");
  await dictateTask();

  await pressButton("Use this text");

  expect(screen.getByLabelText("Notes").props.defaultValue).toMatch(/^First Call the dentist/);
});

test("keeps the text so far after an interruption", async () => {
  const { context, standIns } = await openTasks();
  await dictateTask();

  await act(async () => standIns.speech.endRecording("interrupted"));
  await pressButton("Use this text");
  await pressReturn();

  expect(await listTasks(context)).toMatchObject([{ title: "Call the dentist", dueTime: "15:00" }]);
});

test("stops recording in the background", async () => {
  const { standIns } = await openTasks();
  await dictateTask();

  await changeAppState("background");

  expect(standIns.speech.endRecording).toBeNull();
});

test("stops recording when another screen covers the sheet", async () => {
  const { standIns } = await openTasks();
  await dictateTask();

  act(() => router.navigate("/tags"));
  await advanceTimers();

  expect(standIns.speech.endRecording).toBeNull();
});

test("remembers the spoken language", async () => {
  await openTasks();
  await pressButton("Voice input");
  await pressControl("radio", "中文");
  await pressButton("Cancel");

  await dictateTask();

  expect(screen.getByText("明天下午三点给牙医打电话")).toBeOnTheScreen();
});

test("links to Settings when the microphone is refused", async () => {
  const { standIns } = await openTasks();
  standIns.speech.refusal = "denied";

  await pressButton("Voice input");
  await pressButton("Open Settings");

  expect(screen.getByText("Microphone access is off")).toBeOnTheScreen();
  expect(standIns.system.calls).toContainEqual({ method: "openSettings" });
});

test("says how to install a missing model", async () => {
  const { standIns } = await openTasks();
  standIns.speech.refusal = "unavailable";

  await pressButton("Voice input");

  expect(screen.getByText("Speech recognition unavailable")).toBeOnTheScreen();
  expect(screen.getByText(/offline model.*Settings/)).toBeOnTheScreen();
});
