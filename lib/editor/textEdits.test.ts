import {
  buildFormatEdit,
  buildListContinuation,
  buildRewrite,
  findChangedRange,
} from "./textEdits";

function applyEdit(text, edit) {
  return edit ? text.slice(0, edit.start) + edit.text + text.slice(edit.end) : text;
}

test.each([
  ["- a\n", "- a\n- "],
  ["  9. a\n", "  9. a\n  10. "],
  ["- [x] a\n", "- [x] a\n- [ ] "],
  ["- a\n- \n", "- a\n\n"],
  ["plain\n", "plain\n"],
])("follows Return in %j with %j", (text, expectedText) => {
  expect(applyEdit(text, buildListContinuation(text, text.length))).toBe(expectedText);
});

test("replaces a line's marker with that of the new format", () => {
  expect(
    applyEdit("- milk /", buildFormatEdit("- milk /", { start: 7, end: 8 }, "checklist")),
  ).toBe("- [ ] milk ");
});

test("leaves selected white space outside bold markers", () => {
  expect(applyEdit("a b", buildFormatEdit("a b", { start: 0, end: 2 }, "bold", "a "))).toBe(
    "**a** b",
  );
});

test.each([
  ["before", 1, 1],
  ["inside", 3, 2],
  ["after", 6, 3],
])(
  "keeps a cursor %s deleted text at its remaining neighbor",
  (_position, cursor, expectedCursor) => {
    const { start, cursorOffset } = buildRewrite("ab123cd", "abcd", cursor);

    expect(start + cursorOffset).toBe(expectedCursor);
  },
);

test("locates a repeated character by the selection", () => {
  expect(findChangedRange("- a\nb", "- a\n\nb", { start: 3, end: 3 })).toEqual({
    start: 3,
    end: 3,
  });
});
