import fc from "fast-check";
import { getReferenceTime, summarizeCapture } from "../../tests/support/capturePhrases";
import { setTimeZone } from "../../tests/support/timeZone";
import { taskInputSchema } from "../tasks/taskInput";
import { buildCaptureFields } from "./captureFields";
import { parseCaptureText } from "./parseCaptureText";

test("returns null for what the text does not say", () => {
  expect(parseCaptureText("Buy milk", getReferenceTime())).toMatchObject({
    title: "Buy milk",
    scheduleKind: null,
    dueDate: null,
    dueTime: null,
    priority: null,
    tags: [],
  });
});

test.each([
  ["Pack today", "today"],
  ["明天打包", "tomorrow"],
  ["Pack this week", "thisWeek"],
  ["Pack Friday", "date"],
])("gives %s the schedule kind %s", (text, expectedKind) => {
  expect(parseCaptureText(text, getReferenceTime()).scheduleKind).toBe(expectedKind);
});

test("returns dismissed phrases to their position in the title", () => {
  const text = "Pay Friday 9am rent #home";
  const { phrases } = parseCaptureText(text, getReferenceTime());

  const parsed = parseCaptureText(text, getReferenceTime(), phrases.schedule);

  expect(parsed).toMatchObject({ title: "Pay Friday 9am rent", dueDate: null, tags: ["home"] });
});

test("recognizes another date after one was dismissed", () => {
  const parsed = parseCaptureText("Watch Friday, tomorrow", getReferenceTime(), ["Friday"]);

  expect(parsed).toMatchObject({ title: "Watch Friday", dueDate: "2027-01-13" });
});

test("keeps one of two tags that differ in letter case", () => {
  expect(summarizeCapture("Plan #Work #work")).toEqual(["Plan", "#Work"]);
});

test.each([
  "Gym every Monday and Wednesday at 6pm",
  "Book a table for Friday 7pm",
  "Call Sam today, tomorrow at 5pm",
  "Party on Feb 30 at 8pm",
  "Slept badly yesterday at 11pm",
  "每周一三五晚上7点跑步",
  "上周五下午3点开会记录",
])("takes no time from %s, whose date it cannot use", (text) => {
  expect(summarizeCapture(text)).toEqual([text, ""]);
});

test.each([
  ["Buy breakfast tonight at 7", "2027-01-12 19:00"],
  ["Buy breakfast tomorrow at 3 in the afternoon", "2027-01-13 15:00"],
  ["今晚8点准备早饭", "2027-01-12 20:00"],
  ["每晚10点早点睡", "daily 22:00"],
])("prefers the stated part of the day to a hint in the title of %s", (text, expectedValues) => {
  expect(summarizeCapture(text)[1]).toBe(expectedValues);
});

test.each(["Watch the match tonight at 1", "今晚1点看球"])("reads %s as after midnight", (text) => {
  expect(summarizeCapture(text)[1]).toBe("2027-01-13 01:00");
});

test.each(["Book dinner at 12", "12点订晚饭"])("reads %s as noon", (text) => {
  expect(summarizeCapture(text)[1]).toBe("2027-01-12 12:00");
});

test.each(["Pack tomorrow", "明天打包"])(
  "reads %s as the next date just after midnight",
  (text) => {
    expect(parseCaptureText(text, new Date(2027, 0, 12, 0, 30)).dueDate).toBe("2027-01-13");
  },
);

test.each(["Pack Jan 12", "1月12日打包"])(
  "reads %s as today in the evening of that day",
  (text) => {
    expect(parseCaptureText(text, new Date(2027, 0, 12, 23)).dueDate).toBe("2027-01-12");
  },
);

test.each(["Pacific/Auckland", "America/Los_Angeles"])(
  "gives the same result in %s",
  (timeZone) => {
    setTimeZone(timeZone);

    expect(summarizeCapture("Fly July 4 9am")).toEqual(["Fly", "2027-07-04 09:00"]);
  },
);

test("keeps a time that does not exist on the day on which it is typed", () => {
  setTimeZone("America/Los_Angeles");

  expect(parseCaptureText("Fly Friday 2:30am", new Date(2027, 2, 14, 1)).dueTime).toBe("02:30");
});

test("returns valid fields for any sequence of schedule words", () => {
  const words =
    "every|0|3|31st|99|999|days|years|in|on|at|the|Friday|Feb|pm|:|30|每|周|月|年|号|点|十|零|两|半|后|晚上|明天|#a|!高| | | ".split(
      "|",
    );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 8 }), (parts) => {
      const parsed = parseCaptureText(parts.join(""), getReferenceTime());
      const fields = { ...buildCaptureFields(parsed, {}), title: "Title" };
      expect(taskInputSchema.partial().safeParse(fields).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
