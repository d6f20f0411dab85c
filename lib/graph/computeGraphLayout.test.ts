import fc from "fast-check";
import { CELL_HEIGHT, CELL_WIDTH, EDGE_LENGTH } from "../../constants/graph";
import { computeGraphLayout } from "./computeGraphLayout";
import { getDistance, hasCrossing } from "./geometry";

function toEdges(pairs) {
  return pairs.map(([fromId, toId]) => ({ kind: "dependency", fromId, toId }));
}

function runLayout(nodeIds, pairs, fixedPositions = {}) {
  const steps = computeGraphLayout([...nodeIds], toEdges(pairs), fixedPositions);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

function listOverlappingIds(positions) {
  const entries = Object.entries(positions);
  const isOverlapping = (first, second) =>
    Math.abs(first.x - second.x) < CELL_WIDTH && Math.abs(first.y - second.y) < CELL_HEIGHT;
  return entries
    .filter(([, position], index) =>
      entries.slice(0, index).some(([, other]) => isOverlapping(position, other)),
    )
    .map(([id]) => id);
}

const graphArbitrary = fc.integer({ min: 1, max: 60 }).chain((nodeCount) => {
  const nodeIds = Array.from({ length: nodeCount }, (_, index) => `node${index}`);
  const idArbitrary = fc.constantFrom(...nodeIds);
  return fc
    .array(fc.tuple(idArbitrary, idArbitrary), { maxLength: 2 * nodeCount, size: "max" })
    .map((pairs) => ({ nodeIds, pairs: pairs.filter(([fromId, toId]) => fromId !== toId) }));
});

function assertForAllGraphs(assertion) {
  fc.assert(fc.property(graphArbitrary, assertion), { seed: 5, numRuns: 25 });
}

test("every node gets a finite position", () => {
  assertForAllGraphs(({ nodeIds, pairs }) => {
    const positions = runLayout(nodeIds, pairs);

    expect(nodeIds.filter((id) => !Number.isFinite(positions[id]?.x + positions[id]?.y))).toEqual(
      [],
    );
  });
});

test("no two labels overlap", () => {
  assertForAllGraphs(({ nodeIds, pairs }) => {
    expect(listOverlappingIds(runLayout(nodeIds, pairs))).toEqual([]);
  });
});

test("added nodes and edges move no positioned node", () => {
  assertForAllGraphs(({ nodeIds, pairs }) => {
    const fixedPositions = runLayout(nodeIds.slice(0, nodeIds.length / 2), []);

    expect(runLayout(nodeIds, pairs, fixedPositions)).toMatchObject(fixedPositions);
  });
});

test("added nodes overlap no positioned node", () => {
  assertForAllGraphs(({ nodeIds, pairs }) => {
    const fixedPositions = runLayout(nodeIds.slice(0, nodeIds.length / 2), []);

    expect(listOverlappingIds(runLayout(nodeIds, pairs, fixedPositions))).toEqual([]);
  });
});

test("a new node is positioned beside its neighbor", () => {
  const { A, B } = runLayout("AB", ["AB"], { A: { x: 5000, y: -3000 } });

  expect(getDistance(A, B)).toBeCloseTo(EDGE_LENGTH);
});

test("a short chain runs from left to right", () => {
  const { A, B, C } = runLayout("CBA", ["BC", "AB"]);

  expect([B.x - A.x, C.x - B.x]).toEqual([EDGE_LENGTH, EDGE_LENGTH]);
});

test("a parent with a chain of subtasks has no crossing edges", () => {
  const pairs = ["PC", "PA", "PD", "PB", "AB", "BC", "CD"];

  const positions = runLayout("PABCD", pairs);

  const segments = pairs.map(([fromId, toId]) => [positions[fromId], positions[toId]]);
  expect(segments.filter((first) => segments.some((second) => hasCrossing(first, second)))).toEqual(
    [],
  );
});

test("unconnected nodes form a row below the connected ones", () => {
  const { A, X, Y } = runLayout("XYAB", ["AB"]);

  expect(X.y).toBe(Y.y);
  expect(X.y).toBeGreaterThan(A.y);
});

test("a new unconnected node takes the cell that another has left", () => {
  const { A, ...remainingPositions } = runLayout("ABCD", []);

  expect(runLayout("BCDE", [], remainingPositions).E).toEqual(A);
});
