import { screen } from "@testing-library/react-native";
import { getTask } from "../../services/tasks/getTask";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

async function openWithTags(initialUrl) {
  const device = await createSignedInDevice();
  const taskId = await addTask(device.context, "Report", { body: "#work/reports" });
  await addTask(device.context, "Run", { tags: ["workout"] });
  await renderApp(device, initialUrl);
  return { loadBody: async () => (await getTask(device.context, taskId)).body };
}

function listShownTitles() {
  return ["Report", "Run"].filter((name) => screen.queryByRole("checkbox", { name }));
}

test("filters the list by a parent tag", async () => {
  await openWithTags("/");

  await pressButton("Filter by tag");
  await pressControl("checkbox", "work");

  expect(listShownTitles()).toEqual(["Report"]);
});

test("filters the list by a rendered tag, also after that filter was cleared once", async () => {
  await openWithTags("/");
  await pressButton(/^Report, /);
  await pressControl("link", /#work\/reports/);
  await pressButton("Stop filtering by work/reports");

  await pressButton(/^Report, /);
  await pressControl("link", /#work\/reports/);

  expect(listShownTitles()).toEqual(["Report"]);
});

test("renames a tag", async () => {
  const { loadBody } = await openWithTags("/tags");

  await pressButton("Manage work");
  await pressButton("Rename");
  await typeText("Tag name", "job");
  await pressButton("Save");

  expect(await loadBody()).toBe("#job/reports");
});

test("merges a tag into another", async () => {
  const { loadBody } = await openWithTags("/tags");

  await pressButton("Manage work/reports");
  await pressButton("Merge into another tag");
  await pressControl("checkbox", "workout");

  expect(await loadBody()).toBe("#workout");
});

test("deletes a tag", async () => {
  const { loadBody } = await openWithTags("/tags");

  await pressButton("Manage work");
  await pressButton("Delete");

  expect(await loadBody()).toBe("work/reports");
});
