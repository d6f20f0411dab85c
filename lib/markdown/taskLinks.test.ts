import { realignLinks } from "./taskLinks";

const FIRST = { title: "Plan", taskId: "first" };
const SECOND = { title: "Plan", taskId: "second" };

test("keeps a link's task when an equal link before it is deleted", () => {
  const previous = { text: "[[Plan]] [[Plan]]", links: [FIRST, SECOND] };

  expect(realignLinks(previous, "[[Plan]]", { start: 0, end: 9 })[0]).toBe(SECOND);
});

test("keeps a link's task when an equal link is inserted before it", () => {
  const previous = { text: " [[Plan]]", links: [SECOND] };

  expect(realignLinks(previous, "[[Plan]] [[Plan]]", { start: 0, end: 0 }, FIRST)).toEqual([
    FIRST,
    SECOND,
  ]);
});
