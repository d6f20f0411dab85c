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
  ["This week's schedule", "本周日程", "2027-01-11/2027-01-17"],
  ["Last week's logs", "上周日志", "2027-01-04/2027-01-10"],
  ["Sign-ups this Sunday", "周日报名的任务", "2027-01-17/2027-01-17"],
  ["The week before last", "上上周", "2026-12-28/2027-01-03"],
  ["The month after next", "下下个月", "2027-03-01/2027-03-31"],
  ["What did I do last night?", "昨晚做了什么", "2027-01-11/2027-01-11"],
  ["What is due in September?", "9月到期的任务", "2027-09-01/2027-09-30"],
  ["What was due in September?", "9月到期了多少任务", "2026-09-01/2026-09-30"],
  ["What did I finish last January?", "去年1月完成了什么", "2026-01-01/2026-01-31"],
  ["What's due next December?", "今年12月有什么", "2027-12-01/2027-12-31"],
  ["What's due this December?", "今年十二月有什么", "2027-12-01/2027-12-31"],
  ["What did I finish this December?", "12月完成了什么", "2026-12-01/2026-12-31"],
  ["Plans for this May", "今年5月的安排", "2027-05-01/2027-05-31"],
  ["Jan 5-9", "1月5日到9日", "2027-01-05/2027-01-09"],
  ["From 5 to 9 January", "1月5-9号", "2027-01-05/2027-01-09"],
  ["What's due within 3 days?", "三天内到期的任务", "2027-01-12/2027-01-15"],
  ["What's due in 3 days?", "大后天之前有什么", "2027-01-12/2027-01-15"],
  ["What's on 3 days from now?", "三天后有什么", "2027-01-15/2027-01-15"],
  ["What did I finish within a week?", "一周内完成了什么", "2027-01-06/2027-01-12"],
  ["What's left until Friday?", "周五前还有什么", "2027-01-12/2027-01-15"],
  ["What's due before next week?", "本周日之前有什么", "2027-01-12/2027-01-17"],
  ["What did I finish before last week?", "上周之前完成了什么", "2000-01-01/2027-01-03"],
  ["What did I finish after Jan 5?", "1月5日之后完成了什么", "2027-01-06/2027-01-12"],
  ["What's due after Friday?", "周五之后有什么", "2027-01-16/2028-01-16"],
  ["What's due by March?", "3月前要做什么", "2027-01-12/2027-03-31"],
  ["What did I do three months ago?", "3个月前做了什么", "2026-10-01/2026-10-31"],
  ["What did I finish before 2026?", "2026年之前完成了什么", "2000-01-01/2025-12-31"],
  ["What's left before Friday's meeting?", "周五之前还剩什么", "2027-01-12/2027-01-15"],
  ["What should I do before tonight?", "今晚之前要做什么", "2027-01-12/2027-01-12"],
  ["Dec 28 to 3", "12月28日到3日", "2026-12-28/2027-01-03"],
  ["Within this week", "这一周内", "2027-01-11/2027-01-17"],
  ["Last week's frontend tasks", "上周前端的任务", "2027-01-04/2027-01-10"],
  ["Tomorrow's frontend tasks", "明天前端的任务", "2027-01-13/2027-01-13"],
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
  "This may take long, so split it",
  "目前日程排满了吗",
  "以后天天跑步的任务",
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
    ..."last |next |since |by |before |after |in | to |999 |0 |31 |feb |years |ago ".split("|"),
    ..."2099-99-99|十|几|月|日|年|前|之后|内|到|未来|周".split("|"),
  );
  const property = fc.property(fc.array(phrase, { maxLength: 8 }), (phrases) => {
    for (const period of listPeriods(phrases.join(""))) {
      expect(period).toMatch(/^\d{4}-\d\d-\d\d\/\d{4}-\d\d-\d\d$/);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
