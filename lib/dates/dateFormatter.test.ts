import { i18n } from "../../locales/i18n";
import { createDateFormatter } from "./dateFormatter";

function createFormatter(language = "en", is24HourClock = false) {
  return createDateFormatter({
    t: i18n.getFixedT(language),
    language,
    today: "2027-01-12",
    is24HourClock,
  });
}

test.each([
  ["2027-01-10", "Jan 10"],
  ["2027-01-11", "Yesterday"],
  ["2027-01-12", "Today"],
  ["2027-01-13", "Tomorrow"],
  ["2027-01-18", "Mon"],
  ["2027-01-19", "Jan 19"],
  ["2028-01-19", "Jan 19, 2028"],
])("the relative date of %s is %s", (date, expectedText) => {
  expect(createFormatter().formatRelativeDate(date)).toBe(expectedText);
});

test.each([
  ["en", "2027-01-14", "2027-01-14", "Jan 14"],
  ["en", "2027-01-14", "2027-01-17", "Jan 14 – 17"],
  ["en", "2027-01-28", "2027-02-03", "Jan 28 – Feb 3"],
  ["en", "2026-12-28", "2027-01-03", "Dec 28, 2026 – Jan 3, 2027"],
  ["zh-CN", "2027-01-14", "2027-01-17", "1月14日 – 17日"],
])("the %s range from %s to %s is %s", (language, fromDate, toDate, expectedText) => {
  expect(createFormatter(language).formatDateRange(fromDate, toDate)).toBe(expectedText);
});

test.each([
  ["en", false, "3:05 PM"],
  ["en", true, "15:05"],
  ["zh-CN", false, "下午3:05"],
])("a time in %s with is24HourClock %s is %s", (language, is24HourClock, expectedText) => {
  expect(createFormatter(language, is24HourClock).formatTime("15:05")).toBe(expectedText);
});
