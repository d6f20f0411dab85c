import { removeUnclosedBold } from "./removeUnclosedBold";

test.each([
  ["You did **", "You did "],
  ["You did **6 ta", "You did 6 ta"],
  ["You did **6 tasks*", "You did 6 tasks"],
  ["**6** done, **2", "**6** done, 2"],
])("turns %j into %j", (replyText, expectedText) => {
  expect(removeUnclosedBold(replyText)).toBe(expectedText);
});

test.each(["You did **6 tasks**", "2 ** 3\nYou did **6 tasks** and"])("keeps %j", (replyText) => {
  expect(removeUnclosedBold(replyText)).toBe(replyText);
});
