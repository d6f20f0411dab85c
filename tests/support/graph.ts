import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { saveCamera } from "../../services/graph/storedLayout";
import { advanceTimers, renderApp } from "./screens";

/** A stored camera tells the tests where a world point is in the viewport. */
const CAMERA = { x: 195, y: 0, scale: 0.6 };

/** Jest has no layout, so this reports the canvas's size. */
export async function measureGraph() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId("graph-viewport"), "layout", { nativeEvent: { layout } });
  await advanceTimers();
}

export async function openGraph(device) {
  await saveCamera(device.context, CAMERA);
  await renderApp(device, "/graph");
  await measureGraph();
}

/** Returns a node or an edge. A task node's name continues with its category and state. */
export function queryElement(label) {
  return within(screen.getByTestId("graph-viewport")).queryByRole("button", {
    name: new RegExp(`^${label}(,|$)`),
  });
}

export function getViewportPoint(element) {
  const { left, top, width, height } = StyleSheet.flatten(element.props.style);
  return {
    x: (left + width / 2) * CAMERA.scale + CAMERA.x,
    y: (top + height / 2) * CAMERA.scale + CAMERA.y,
  };
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers();
}

export function tapElement(label) {
  return fireGesture("graph-tap", [getViewportPoint(queryElement(label))]);
}

export function longPressNode(label) {
  const point = getViewportPoint(queryElement(label));
  return fireGesture(
    "graph-long-press",
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
}

export function dragPointer(from, to) {
  return fireGesture("graph-pan", [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, ...to, translationX: to.x - from.x, translationY: to.y - from.y },
    { state: State.END, ...to, velocityX: 0, velocityY: 0 },
  ]);
}

/** Shows the anchors of one node, and drags from its right anchor to the other node. */
export async function dragAnchor(fromLabel, toLabel) {
  await longPressNode(fromLabel);
  await dragPointer(
    getViewportPoint(screen.getAllByTestId("graph-anchor")[1]),
    getViewportPoint(queryElement(toLabel)),
  );
}

export function queryEdgePath(kind) {
  return (
    screen.queryAllByTestId(`graph-edges-${kind}`, { includeHiddenElements: true }).at(-1) ?? null
  );
}
