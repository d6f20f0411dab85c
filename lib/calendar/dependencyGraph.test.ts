import fc from "fast-check";
import { findLongestChain } from "./dependencyGraph";

const TASK_IDS = [..."ABCDEFG"];
const FORWARD_EDGES = TASK_IDS.flatMap((predecessorId, index) =>
  TASK_IDS.slice(index + 1).map((successorId) => ({ predecessorId, successorId })),
);

test("the longest chain has as many days as an exhaustive search finds", () => {
  const edgesArbitrary = fc.shuffledSubarray(FORWARD_EDGES, { minLength: 1 });
  const dayCountsArbitrary = fc.tuple(...TASK_IDS.map(() => fc.nat(9)));

  const property = fc.property(edgesArbitrary, dayCountsArbitrary, (edges, dayCounts) => {
    const dayCountById = new Map(TASK_IDS.map((taskId, index) => [taskId, dayCounts[index]]));
    function countDaysFrom(taskId) {
      const outgoingEdges = edges.filter((edge) => edge.predecessorId === taskId);
      return (
        dayCountById.get(taskId) +
        Math.max(0, ...outgoingEdges.map((edge) => countDaysFrom(edge.successorId)))
      );
    }
    const expectedDayCount = Math.max(...edges.map((edge) => countDaysFrom(edge.predecessorId)));

    expect(findLongestChain(edges, dayCountById).dayCount).toBe(expectedDayCount);
  });
  fc.assert(property, { seed: 20270112, numRuns: 300 });
});
