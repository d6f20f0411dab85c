import { joinTranscripts } from "./joinTranscripts";

test.each([
  ["Call Sam ", "tomorrow", "Call Sam tomorrow"],
  ["明天", "交房租", "明天交房租"],
  ["提交", "PR", "提交 PR"],
  ["", "Call Sam", "Call Sam"],
])("joins %j and %j as %j", (firstText, secondText, expectedText) => {
  expect(joinTranscripts(firstText, secondText)).toBe(expectedText);
});
