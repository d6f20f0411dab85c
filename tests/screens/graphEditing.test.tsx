import { fireEvent, screen } from "@testing-library/react-native";
import { loadCamera } from "../../services/graph/storedLayout";
import {
  dragAnchor,
  dragPointer,
  getViewportPoint,
  longPressNode,
  measureGraph,
  openGraph,
  queryEdgePath,
  queryElement,
  tapElement,
} from "../support/graph";
import { advanceTimers, createSignedInDevice, pressButton, restartApp } from "../support/screens";
import { addTask } from "../support/services";

const DEPENDENCY_LABEL = "“B” waits for “A”";
const EMPTY_POINT = { x: 255, y: 480 };

/** "B" waits for "A", and "C" has the tag "home". */
async function openSampleGraph() {
  const device = await createSignedInDevice();
  await addTask(device.context, "B", { predecessorIds: [await addTask(device.context, "A")] });
  await addTask(device.context, "C", { tags: ["home"] });
  await openGraph(device);
  return device;
}

function getNodePoint(label) {
  return getViewportPoint(queryElement(label));
}

test("a long press shows four anchors", async () => {
  await openSampleGraph();

  await longPressNode("A");

  expect(screen.getAllByTestId("graph-anchor")).toHaveLength(4);
});

test.each([
  ["B", "A", "This would create a loop"],
  ["A", "B", "These are already connected in this way"],
])(
  "a dependency from %s to %s is refused with: %s",
  async (fromLabel, toLabel, expectedMessage) => {
    await openSampleGraph();
    await dragAnchor(fromLabel, toLabel);

    await pressButton(/^Dependency/);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  },
);

test("Swap direction reverses the new relation", async () => {
  await openSampleGraph();
  await dragAnchor("A", "C");

  await pressButton("Swap direction");
  await pressButton(/^Subtask/);

  expect(queryElement("“A” is a subtask of “C”")).toBeOnTheScreen();
});

test("a drag from a tag to a task offers only the tag relation", async () => {
  await openSampleGraph();

  await dragAnchor("#home", "A");

  expect(screen.getByRole("button", { name: /“A”/ })).toHaveTextContent(/“A” has the tag #home/);
});

test("a drag that ends on no node offers no relation", async () => {
  await openSampleGraph();
  await longPressNode("A");

  await dragPointer(getViewportPoint(screen.getAllByTestId("graph-anchor")[0]), EMPTY_POINT);

  expect(screen.queryByText("Add a relation")).toBeNull();
});

test("a screen reader connects two tasks with the Connect to action", async () => {
  await openSampleGraph();

  fireEvent(queryElement("A"), "accessibilityAction", { nativeEvent: { actionName: "connect" } });
  await advanceTimers();
  await pressButton(/^C\b/);
  await pressButton(/^Link/);

  expect(queryElement("“A” links to “C”")).toBeOnTheScreen();
});

test("a new edge moves no node", async () => {
  await openSampleGraph();
  const expectedPoints = ["A", "B", "C"].map(getNodePoint);

  await dragAnchor("B", "C");
  await pressButton(/^Dependency/);

  expect(["A", "B", "C"].map(getNodePoint)).toEqual(expectedPoints);
});

test("a tapped edge can be removed", async () => {
  await openSampleGraph();

  await tapElement(DEPENDENCY_LABEL);
  await pressButton("Remove relation");

  expect(queryEdgePath("dependency")).toBeNull();
});

test("Undo brings back a removed edge", async () => {
  await openSampleGraph();
  await tapElement(DEPENDENCY_LABEL);
  await pressButton("Remove relation");

  await pressButton("Undo");

  expect(queryElement(DEPENDENCY_LABEL)).toBeOnTheScreen();
});

test("a dragged node keeps its position after a restart", async () => {
  const device = await openSampleGraph();
  await dragPointer(getNodePoint("A"), EMPTY_POINT);

  await restartApp(device, "/graph");
  await measureGraph();

  expect(getNodePoint("A")).toEqual(EMPTY_POINT);
});

test("dragging a node does not reload the graph", async () => {
  const device = await openSampleGraph();
  await addTask(device.context, "Unloaded");

  await dragPointer(getNodePoint("A"), EMPTY_POINT);

  expect(screen.getByText("3 tasks · 2 relations")).toBeOnTheScreen();
});

test("a node that is dropped on another moves aside", async () => {
  await openSampleGraph();

  await dragPointer(getNodePoint("A"), getNodePoint("C"));

  expect(getNodePoint("A")).not.toEqual(getNodePoint("C"));
});

test("a pan stores the camera", async () => {
  const device = await openSampleGraph();
  const previousCamera = await loadCamera(device.context);

  await dragPointer(EMPTY_POINT, { ...EMPTY_POINT, y: EMPTY_POINT.y + 50 });

  expect(await loadCamera(device.context)).toEqual({ ...previousCamera, y: previousCamera.y + 50 });
});

test("Tidy up returns a dragged node to its computed position", async () => {
  await openSampleGraph();
  const expectedPoint = getNodePoint("A");
  await dragPointer(expectedPoint, EMPTY_POINT);

  await pressButton("Filter the graph");
  await pressButton(/^Tidy up the layout/);
  await pressButton("Tidy up");

  expect(getNodePoint("A")).toEqual(expectedPoint);
});

test("a position that cannot be stored is reported", async () => {
  const device = await openSampleGraph();
  device.standIns.failures.setFailingNames(["sqlite.write"]);

  await dragPointer(getNodePoint("A"), EMPTY_POINT);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});
