import fc from "fast-check";
import { buildCsv, buildWorkbook, parseContent } from "../../tests/support/spreadsheet";
import { sortEdgesTopologically } from "../calendar/dependencyGraph";

test("links a child that precedes its parent", () => {
  expect(parseContent("title,parent\nChild,plan\nPlan,").tasks[0].parentTitle).toBe("Plan");
});

test("finds a predecessor whose title holds a comma", () => {
  const csv = buildCsv({ title: "Wash, dry" }, { title: "Fold", predecessors: "Wash, dry" });

  expect(parseContent(csv).tasks[1].predecessorTitles).toEqual(["Wash, dry"]);
});

test("looks up an id in the row's own sheet first", () => {
  const header = ["id", "title", "parent"];
  const workbook = buildWorkbook({ One: [header, [1, "A"]], Two: [header, [1, "B"], [2, "C", 1]] });

  expect(parseContent(workbook).tasks[2].parentTitle).toBe("B");
});

test.each([
  ["is missing", "title,parent\nB,A"],
  ["is ambiguous", "title,parent\nA,\nA,\nB,A"],
  ["closes a cycle", "title,parent\nA,B\nB,A"],
  ["is the task itself", "title,parent\nA,A"],
])("keeps a parent that %s as text", (_description, csv) => {
  expect(parseContent(csv).tasks.at(-1)).toMatchObject({
    parentTitle: null,
    body: "- Unlinked parent task: A",
  });
});

test("drops one link of a cycle through 5,000 tasks", () => {
  const rows = Array.from({ length: 5000 }, (_, index) => `${index},T,${(index + 1) % 5000}`);

  const { tasks } = parseContent(["id,title,predecessors", ...rows].join("\n"));

  expect(tasks.flatMap((task) => task.predecessorTitles)).toHaveLength(4999);
});

test("no table of predecessors gives a cycle", () => {
  const targetLists = fc.array(fc.array(fc.nat(7), { maxLength: 4 }), {
    minLength: 8,
    maxLength: 8,
  });
  const property = fc.property(targetLists, (lists) => {
    const records = lists.map((targets, id) => ({
      id,
      title: `T${id}`,
      predecessors: targets.join(),
    }));
    const edges = parseContent(buildCsv(...records)).tasks.flatMap((task) =>
      task.predecessorTitles.map((predecessorId) => ({ predecessorId, successorId: task.title })),
    );

    expect(sortEdgesTopologically(edges)).toHaveLength(edges.length);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
