import {
  DEFAULT_SCALE,
  LABEL_LINE_HEIGHT,
  MIN_INITIAL_SCALE,
  NODE_RADIUS,
} from "../../constants/graph";
import { buildScene } from "./buildScene";
import { getFitCamera, getInitialCamera, getVisibleRegion } from "./camera";
import { getCurvePoint } from "./curves";
import { containsPoint, getDistance } from "./geometry";
import { findDropTarget, findEdgeAt, findShapeAt } from "./hitTesting";

const VIEWPORT = { width: 390, height: 600 };
const CAMERA_OPTIONS = { storedCamera: null, focusNodeId: undefined, fontScale: 1 };

/** An id that starts with # is a tag. */
function createScene(coordinatesById, edges = []) {
  const entries = Object.entries(coordinatesById);
  return buildScene(
    {
      nodes: entries.map(([id]) => ({ id, name: id, kind: id.startsWith("#") ? "tag" : "task" })),
      edges: edges.map(([kind, fromId, toId]) => ({ kind, fromId, toId })),
    },
    Object.fromEntries(entries.map(([id, [x, y]]) => [id, { x, y }])),
    (node) => node.name,
  );
}

function listShapes(scene) {
  return scene.nodes.map(({ shape }) => shape);
}

function listVisibleIds(scene, camera) {
  const region = getVisibleRegion(camera, VIEWPORT);
  return listShapes(scene)
    .filter((shape) => containsPoint(region, shape))
    .map(({ id }) => id);
}

test.each([
  ["A", "B"],
  ["B", "A"],
])("a second edge from %s to %s is drawn apart from the first", (fromId, toId) => {
  const { edges } = createScene({ A: [0, 0], B: [200, 0] }, [
    ["dependency", "A", "B"],
    ["reference", fromId, toId],
  ]);

  expect(getDistance(...edges.map(({ curve }) => getCurvePoint(curve, 0.5)))).toBeGreaterThan(
    NODE_RADIUS,
  );
});

test("an edge arcs around a node between its ends", () => {
  const { edges } = createScene({ A: [0, 0], B: [200, 0], C: [400, 0] }, [
    ["dependency", "A", "C"],
  ]);

  expect(getDistance(getCurvePoint(edges[0].curve, 0.5), { x: 200, y: 0 })).toBeGreaterThan(
    1.5 * NODE_RADIUS,
  );
});

test("an arrow from below ends under the label", () => {
  const { edges } = createScene({ A: [0, 300], B: [0, 0] }, [["dependency", "A", "B"]]);

  expect(edges[0].curve.end.y).toBeGreaterThan(NODE_RADIUS + LABEL_LINE_HEIGHT);
});

test.each([0.4, 1])("an edge's target is 44 points wide at scale %d", (scale) => {
  const { edges } = createScene({ A: [0, 0], B: [400, 0] }, [["reference", "A", "B"]]);

  expect([21, 23].map((offset) => findEdgeAt(edges, { x: 200, y: offset / scale }, scale))).toEqual(
    [edges[0], null],
  );
});

test("a zoomed-out node's target is 44 points wide", () => {
  const shapes = listShapes(createScene({ A: [0, 0] }));

  expect([21, 23].map((offset) => findShapeAt(shapes, { x: offset / 0.4, y: 0 }, 0.4))).toEqual([
    shapes[0],
    null,
  ]);
});

test("a tag connects only to a task", () => {
  const shapes = listShapes(createScene({ "#a": [0, 0], "#b": [200, 0], C: [400, 0] }));

  expect(shapes.map((shape) => findDropTarget(shapes, shapes[0], shape, 1))).toEqual([
    null,
    null,
    shapes[2],
  ]);
});

describe("camera", () => {
  const scene = createScene({ A: [0, 0], B: [0, 3000] });

  test("fit shows every node", () => {
    expect(listVisibleIds(scene, getFitCamera(scene.bounds, VIEWPORT))).toEqual(["A", "B"]);
  });

  test("fit does not magnify a single node", () => {
    expect(getFitCamera(createScene({ A: [0, 0] }).bounds, VIEWPORT).scale).toBe(DEFAULT_SCALE);
  });

  test("the first view of a tall graph stays readable", () => {
    expect(getInitialCamera(scene, VIEWPORT, CAMERA_OPTIONS).scale).toBe(MIN_INITIAL_SCALE);
  });

  test("the first view grows with the system's font size", () => {
    expect(getInitialCamera(scene, VIEWPORT, { ...CAMERA_OPTIONS, fontScale: 1.5 }).scale).toBe(
      1.5 * MIN_INITIAL_SCALE,
    );
  });

  test("the first view shows the focused node", () => {
    const camera = getInitialCamera(scene, VIEWPORT, { ...CAMERA_OPTIONS, focusNodeId: "B" });

    expect(listVisibleIds(scene, camera)).toEqual(["B"]);
  });

  test("a stored camera that shows no node is not restored", () => {
    const storedCamera = { x: 9000, y: 0, scale: 1 };

    expect(
      listVisibleIds(scene, getInitialCamera(scene, VIEWPORT, { ...CAMERA_OPTIONS, storedCamera })),
    ).toEqual(["A"]);
  });
});
