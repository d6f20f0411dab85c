import { splitExport } from "./splitExport";

/** Splits into parts of 3 tasks, and returns each part as its sorted one-letter ids. */
function splitTasks(ids, fieldsById = {}) {
  const defaults = { dueDate: null, parentId: null, predecessorIds: [], linkedIds: [] };
  const tasks = [...ids].map((id) => ({ ...defaults, id, title: id, ...fieldsById[id] }));
  const { parts, brokenLinkCount } = splitExport(tasks, 3);
  return {
    parts: parts.map((part) =>
      part
        .map((task) => task.id)
        .sort()
        .join(""),
    ),
    brokenLinkCount,
  };
}

test("fills each part up to the limit", () => {
  expect(splitTasks("abcdefg").parts).toEqual(["abc", "def", "g"]);
});

test.each([
  ["a subtask with its parent", { parentId: "c" }],
  ["a task with its predecessor", { predecessorIds: ["c"] }],
  ["a task with the one it links", { linkedIds: ["c"] }],
  ["a task with one of the same title and date", { title: "C" }],
])("keeps %s", (_description, fields) => {
  expect(splitTasks("abcde", { e: fields })).toEqual({ parts: ["ab", "cde"], brokenLinkCount: 0 });
});

test("splits a large group at a link in the body, not at a subtask", () => {
  const fieldsById = { b: { linkedIds: ["a"] }, c: { parentId: "a" }, d: { parentId: "b" } };

  expect(splitTasks("abcd", fieldsById)).toEqual({ parts: ["ac", "bd"], brokenLinkCount: 1 });
});
