import fc from "fast-check";
import { parseQuestion } from "./parseQuestion";

/** A Tuesday. */
const TODAY = "2027-01-12";

const listPeriods = (question) =>
  parseQuestion(question, TODAY).periods.map(({ fromDate, toDate }) => `${fromDate}/${toDate}`);

// prettier-ignore
test.each([
  ["What's due today?", "今天有什么任务", "2027-01-12/2027-01-12"],
  ["What did I do the day before yesterday?", "前天做了什么", "2027-01-10/2027-01-10"],
  ["What did I finish last week?", "上周一共完成了多少任务", "2027-01-04/2027-01-10"],
  ["Plans for next month", "下个月的安排", "2027-02-01/2027-02-28"],
  ["Focus in the last 7 days", "最近七天专注了多久", "2027-01-06/2027-01-12"],
  ["Over the past month", "过去一个月", "2026-12-13/2027-01-12"],
  ["Due in the next two weeks", "未来两周", "2027-01-12/2027-01-25"],
  ["What did I do 3 days ago?", "三天前做了什么", "2027-01-09/2027-01-09"],
  ["What's due on Friday?", "周五有什么", "2027-01-15/2027-01-15"],
  ["What did I do on Friday?", "周五完成了什么", "2027-01-08/2027-01-08"],
  ["What's on next Monday?", "下周一有什么", "2027-01-18/2027-01-18"],
  ["What needs to be done by Friday?", "周五之前要做什么", "2027-01-12/2027-01-15"],
  ["Anything this weekend?", "这个周末有事吗", "2027-01-16/2027-01-17"],
  ["How was December?", "十二月完成了多少", "2026-12-01/2026-12-31"],
  ["What's due in May?", "5月有什么", "2027-05-01/2027-05-31"],
  ["In March 2026", "去年3月", "2026-03-01/2026-03-31"],
  ["On Jan 5th", "1月5日", "2027-01-05/2027-01-05"],
  ["What's due by 20 January?", "1月20日前要做什么", "2027-01-12/2027-01-20"],
  ["From Dec 28 to 2027-01-03", "12月28日到1月3日", "2026-12-28/2027-01-03"],
  ["Between Monday and Friday", "周一到周五", "2027-01-11/2027-01-15"],
  ["Since last Wednesday", "上周三以来", "2027-01-06/2027-01-12"],
  ["Last quarter", "去年第四季度", "2026-10-01/2026-12-31"],
  ["How many in 2026?", "去年完成了多少", "2026-01-01/2026-12-31"],
])("%j and %j name %s", (english, chinese, expectedPeriod) => {
  expect([listPeriods(english), listPeriods(chinese)]).toEqual([[expectedPeriod], [expectedPeriod]]);
});

test("keeps the periods of a comparison apart", () => {
  expect(listPeriods("Compare this week to last week")).toEqual([
    "2027-01-11/2027-01-17",
    "2027-01-04/2027-01-10",
  ]);
});

test.each([
  "May I see the Q4 report?",
  "Is the marketing decision done?",
  "每周三健身的任务",
  "周报写了吗",
])("%j names no period", (question) => expect(listPeriods(question)).toEqual([]));

test.each([
  ["How many reports did I finish last week?", ["report"]],
  ["What's the status of the Q4 budget?", ["q4", "budget"]],
  ["上周我的季度复盘进展怎么样？", ["季度复盘"]],
  ["还有多少任务没完成？", []],
])("the keywords of %j are %j", (question, expectedKeywords) => {
  expect(parseQuestion(question, TODAY).keywords).toEqual(expectedKeywords);
});

test("any mix of date phrases gives valid periods", () => {
  const phrase = fc.constantFrom(
    ..."last |next |since |by | to |999 |0 |31 |feb |years |ago |2099-99-99|十|几|月|日|年|前|未来|周".split(
      "|",
    ),
  );
  const property = fc.property(fc.array(phrase, { maxLength: 8 }), (phrases) => {
    for (const period of listPeriods(phrases.join(""))) {
      expect(period).toMatch(/^\d{4}-\d\d-\d\d\/\d{4}-\d\d-\d\d$/);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
