import { arrangeGraph } from "./arrangeGraph";

afterEach(() => jest.restoreAllMocks());

test("a new edge between positioned nodes changes no position", async () => {
  const positions = { A: { x: 0, y: 0 }, B: { x: 900, y: 900 } };

  const result = await arrangeGraph(
    ["A", "B"],
    [{ kind: "dependency", fromId: "A", toId: "B" }],
    positions,
  );

  expect(result).toEqual({ positions, changedPositions: {} });
});

test("one of two nodes with the same stored position moves aside", async () => {
  const { changedPositions } = await arrangeGraph(["A", "B"], [], {
    A: { x: 0, y: 0 },
    B: { x: 0, y: 0 },
  });

  expect(Object.keys(changedPositions)).toEqual(["B"]);
});

test("a slow layout lets timers run before it ends", async () => {
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (nowMs += 20));
  const onTimeout = jest.fn();
  setTimeout(onTimeout);

  await arrangeGraph(["A"], [], {});

  expect(onTimeout).toHaveBeenCalled();
});
