import { fireEvent, screen } from "@testing-library/react-native";
import { getTaskList } from "../../services/tasks/getTaskList";
import { advanceTimers, createSignedInDevice, renderApp } from "./screens";

export async function openTasks() {
  const device = await createSignedInDevice();
  await renderApp(device);
  return device;
}

export async function listTasks(context) {
  return (await getTaskList(context)).sections.flatMap((section) => section.tasks);
}

export async function pressReturn() {
  fireEvent(screen.getByLabelText("Add a task"), "submitEditing");
  await advanceTimers();
}
