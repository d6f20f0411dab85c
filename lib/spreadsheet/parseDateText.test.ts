import { setTimeZone } from "../../tests/support/timeZone";
import { parseDateText } from "./parseDateText";
import { EPOCH_1900 } from "./serialNumber";

const OPTIONS = { today: "2027-01-12", epochDate: EPOCH_1900, dateOrder: "dayFirst" };

test.each([
  "2027/3/5",
  "2027. 3. 5.",
  "20270305",
  "2027年3月5日 星期五",
  "3月5号",
  "２０２７－０３－０５",
  "5.3.2027",
  "05/03/27",
  "5/3",
  "Mar 5",
  "Friday, March 5th, 2027",
  "5-Mar-27",
  "5th of March 2027",
  "05MAR2027",
])("reads %s as 2027-03-05 with no time", (text) => {
  expect(parseDateText(text, OPTIONS)).toEqual({ date: "2027-03-05", time: null });
});

test.each([
  ["2027-03-05T15:30:00", "15:30"],
  ["2027-03-05 23:59:59", "23:59"],
  ["Mar 5, 2027 at 3pm", "15:00"],
  ["5/3/2027 12:05 AM", "00:05"],
  ["2027年3月5日下午3点", "15:00"],
  ["46451.75", "18:00"],
])("reads the time of %s as %s", (text, expectedTime) => {
  expect(parseDateText(text, OPTIONS)).toEqual({ date: "2027-03-05", time: expectedTime });
});

test.each(["0001-01-01 00:00:00", "1899-12-31", "3000/1/1", "9999-12-31"])(
  "does not read %s, which is outside the years 1900 to 2999",
  (text) => {
    expect(parseDateText(text, OPTIONS)).toBeNull();
  },
);

test("converts a UTC instant to the device's time zone", () => {
  setTimeZone("Asia/Shanghai");

  expect(parseDateText("2027-03-04T23:00:00Z", OPTIONS)).toMatchObject({
    date: "2027-03-05",
    time: "07:00",
  });
});

test.each(["2027-02-29", "31/31/2027", "2027", "March 2027", "5 mars", "12", "2027-03-05 24:30"])(
  "does not read %s as a date",
  (text) => {
    expect(parseDateText(text, OPTIONS)).toBeNull();
  },
);
