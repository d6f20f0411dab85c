import { findTrigger } from "./triggers";

/** `|` marks the cursor. */
function findTriggerAtCursor(markedText) {
  return findTrigger(markedText.replace("|", ""), markedText.indexOf("|"));
}

test.each([
  ["From [[sales fig| and more", "taskLink", "sales fig"],
  ["见【【周报|", "taskLink", "周报"],
  ["#|", "tag", ""],
  ["提交＃工作/报|", "tag", "工作/报"],
  ["by @tom|", "date", "tom"],
  ["First\n/che|", "format", "che"],
  ["、|", "format", ""],
])("finds the trigger in %j", (markedText, kind, query) => {
  expect(findTriggerAtCursor(markedText)).toMatchObject({ kind, query });
});

test.each([
  "[[Plan]]|",
  "`#wo|`",
  "```\n[[a|",
  "https://example.com/#a|",
  "mei@exa|",
  "and/or|",
  "苹果、|",
  "##|",
  "# |",
])("finds no trigger in %j", (markedText) => {
  expect(findTriggerAtCursor(markedText)).toBeNull();
});

test.each(["[[Pl|an]]", "【【|】】"])("covers the closing brackets in %j", (markedText) => {
  expect(findTriggerAtCursor(markedText)).toMatchObject({ start: 0, end: markedText.length - 1 });
});
