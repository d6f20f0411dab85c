import { screen } from "@testing-library/react-native";
import { seedGeneratedTasks } from "../../dev/demo/seedGeneratedTasks";
import {
  getViewportPoint,
  measureGraph,
  openGraph,
  queryEdgePath,
  queryElement,
  tapElement,
} from "../support/graph";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

/** "Draft" waits for "Collect" and unblocks "Rehearse". "Garden" has a tag. */
async function createSampleDevice() {
  const device = await createSignedInDevice();
  const collectId = await addTask(device.context, "Collect");
  const draftId = await addTask(device.context, "Draft", { predecessorIds: [collectId] });
  await addTask(device.context, "Rehearse", { predecessorIds: [draftId] });
  await addTask(device.context, "Garden", { category: "life", tags: ["home"] });
  return { ...device, draftId };
}

async function applyFilter(role, name) {
  await pressButton("Filter the graph");
  await pressControl(role, name);
  await pressButton("Done");
}

async function openNeighborhood() {
  const device = await createSampleDevice();
  await renderApp(device, `/task/${device.draftId}`);
  await pressButton("Show in graph");
  await measureGraph();
}

test("an account with no open task sees the empty state", async () => {
  await renderApp(await createSignedInDevice(), "/graph");

  expect(await screen.findByText("No open tasks to connect")).toBeOnTheScreen();
});

test("a node's name gives its category and state", async () => {
  await openGraph(await createSampleDevice());

  expect(queryElement("Draft")).toHaveAccessibleName("Draft, Work, Blocked");
});

test("tapping a task opens its detail", async () => {
  await openGraph(await createSampleDevice());

  await tapElement("Draft");

  expect(screen.getByRole("heading", { name: "Draft" })).toBeOnTheScreen();
});

test("a legend chip shows only its kind of edge", async () => {
  await openGraph(await createSampleDevice());

  await pressControl("checkbox", "Tag");

  expect(["dependency", "tag"].filter(queryEdgePath)).toEqual(["tag"]);
});

test("a category filter hides the other tasks", async () => {
  await openGraph(await createSampleDevice());

  await applyFilter("checkbox", "Life");

  expect(["Draft", "Garden"].filter(queryElement)).toEqual(["Garden"]);
});

test("a filter that matches nothing can be cleared", async () => {
  await openGraph(await createSampleDevice());
  await applyFilter("radio", "Overdue");

  await pressButton("Clear filters");

  expect(screen.getByText("4 tasks · 3 relations")).toBeOnTheScreen();
});

test("search selects a task that the filter hides", async () => {
  await openGraph(await createSampleDevice());
  await applyFilter("checkbox", "Work");

  await pressButton("Find in graph");
  await typeText("Search tasks, tags and dates", "gard");
  await pressButton(/^Garden/);

  expect(getViewportPoint(screen.getAllByTestId("graph-anchor")[0]).x).toBe(
    getViewportPoint(queryElement("Garden")).x,
  );
});

test("Show in graph highlights what the task waits for and what it unblocks", async () => {
  await openNeighborhood();

  const haloPoints = ["urgent", "accent"].map((tone) =>
    getViewportPoint(screen.getByTestId(`graph-halo-${tone}`)),
  );
  expect(haloPoints).toEqual(["Collect", "Rehearse"].map(queryElement).map(getViewportPoint));
});

test("closing a neighborhood shows the whole graph", async () => {
  await openNeighborhood();

  await pressButton("Show the whole graph");

  expect(queryElement("Garden")).toBeOnTheScreen();
});

test("the neighborhood of an unknown task says that it no longer exists", async () => {
  await renderApp(await createSampleDevice(), "/graph?focusTaskId=unknown");

  expect(await screen.findByText("This task no longer exists")).toBeOnTheScreen();
});

test("tapping a collapsed tag shows its edges", async () => {
  const device = await createSignedInDevice();
  for (let index = 0; index < 9; index++)
    await addTask(device.context, `Task ${index}`, { tags: ["home"] });
  await openGraph(device);

  await tapElement("#home, 9 tasks");

  expect(screen.getByText("9 tasks · 9 relations")).toBeOnTheScreen();
});

test("Show more loads the tasks that a large account left out", async () => {
  const device = await createSignedInDevice();
  await seedGeneratedTasks(device.context, 1200);
  await renderApp(device, "/graph");
  await screen.findByText(/^Showing 29\d of 36\d tasks$/);

  await pressButton("Show more");

  expect(await screen.findByText(/^36\d tasks · /)).toBeOnTheScreen();
});
