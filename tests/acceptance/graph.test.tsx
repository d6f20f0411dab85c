import { screen } from "@testing-library/react-native";
import { dragAnchor, measureGraph, openGraph, queryEdgePath, queryElement } from "../support/graph";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask, dumpAccount } from "../support/services";

/** Links X to Y in the editor, and ends on X's detail. */
async function linkTasksInEditor() {
  const device = await createSignedInDevice();
  const sourceId = await addTask(device.context, "X");
  await addTask(device.context, "Y");
  await renderApp(device, `/task/${sourceId}`);
  await pressButton("Edit");
  await typeText("Notes", "[[Y");
  await pressButton("Y");
  await pressButton("Save");
}

test("acceptance check 5: picking Y after [[ in X's body lists X under Y's incoming relations", async () => {
  await linkTasksInEditor();

  await pressControl("link", "Y");

  expect(screen.getByRole("heading", { name: "Incoming" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "X" })).toHaveTextContent(/Links here/);
});

test("acceptance check 5: picking Y after [[ in X's body draws a reference edge in the graph", async () => {
  await linkTasksInEditor();

  await pressButton("Show in graph");
  await measureGraph();

  expect(queryElement("“X” links to “Y”")).toBeOnTheScreen();
  expect(queryEdgePath("reference")).toBeOnTheScreen();
});

test("acceptance check 6: dragging from an anchor and picking dependency draws and saves the edge", async () => {
  const device = await createSignedInDevice();
  const fromTaskId = await addTask(device.context, "A");
  const toTaskId = await addTask(device.context, "B");
  await openGraph(device);

  await dragAnchor("A", "B");
  await pressButton(/^Dependency/);

  expect(queryEdgePath("dependency")).toBeOnTheScreen();
  expect((await dumpAccount(device.context)).relations).toMatchObject([
    { kind: "dependency", fromTaskId, toTaskId },
  ]);
});
