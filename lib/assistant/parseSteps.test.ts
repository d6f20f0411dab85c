import { parseSteps } from "./parseSteps";

const listTitles = (replyText) => parseSteps(replyText).map((step) => step.title);

test.each([
  "1. Pack\n2. Move",
  "1) Pack\r\n2) Move",
  "1、Pack\n2、Move",
  "1.Pack。\n2.Move。",
  "（1）Pack\n（2）Move",
  "１．Pack\n２．Move",
  "一、Pack\n二、Move",
  "第一步：Pack\n第二步：Move",
  "① Pack\n② Move",
  "Step 1: Pack\nStep 2: Move",
  "1. **Pack**\n2. **Move**",
  "**1. Pack**\n\n**2. Move**",
  "**1.** Pack\n**2.** Move",
  "**Step 1:** Pack\n**Step 2**: Move",
  "### 1. Pack\n1. Find boxes\n### 2. Move",
  "1. [ ] Pack.\n1. [ ] Move.",
  " 9. Pack\n10. Move",
  "```\n1. Pack\n2. Move\n```",
  "- Pack\n- Move",
  "Sure! Here are 2 steps:\n\n1. Pack\n   1. Find boxes\n2. Move\n\nGood luck!",
  "1.5 hours should do.\n10:30 is a good start.\n\n1. Pack\n1.1 Find boxes\n2. Move",
])("reads two steps from %j", (replyText) => {
  expect(listTitles(replyText)).toEqual(["Pack", "Move"]);
});

test.each([
  "1. **Pack**: Use small boxes",
  "1. **Pack:** Use small boxes",
  "1. **Pack** – Use small boxes",
  "1. Pack\n   Use small boxes",
])("moves the explanation in %j to the notes", (replyText) => {
  expect(parseSteps(replyText)).toEqual([{ title: "Pack", notes: "Use small boxes" }]);
});

test("keeps nested bullets and leaves out the closing remark", () => {
  expect(parseSteps("1. Pack\n   - Books\n\n   - Plates\n\nGood luck!")).toEqual([
    { title: "Pack", notes: "- Books\n- Plates" },
  ]);
});

test("keeps a number that starts a title", () => {
  expect(listTitles("1.2027年预算\n2. 3 quotes")).toEqual(["2027年预算", "3 quotes"]);
});

test("shortens a long title and keeps its full text in the notes", () => {
  const text = "长".repeat(250);

  expect(parseSteps(`1. ${text}`)).toEqual([{ title: `${"长".repeat(199)}…`, notes: text }]);
});

test("finds no step in prose", () => {
  expect(parseSteps("I need to know more about this task.")).toEqual([]);
});
