import { buildFormatEdit, buildListContinuation, findChangedRange } from "./textEdits";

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

test("locates a repeated character by the selection", () => {
  expect(findChangedRange("- a\nb", "- a\n\nb", { start: 3, end: 3 })).toEqual({
    start: 3,
    end: 3,
  });
});
