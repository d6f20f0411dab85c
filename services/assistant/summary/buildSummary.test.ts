import { MAX_SUMMARY_BYTES } from "../../../constants/assistant";
import { seedGeneratedTasks } from "../../../dev/demo/seedGeneratedTasks";
import { addAccount, addTask, createTestAccount } from "../../../tests/support/services";
import { setTimeZone } from "../../../tests/support/timeZone";
import { getMonthCounts } from "../../calendar/getMonthCounts";
import { createRowKey } from "../../context";
import { addLogEntry } from "../../editor/logEntries";
import { completeTask } from "../../tasks/completion";
import { getTaskList } from "../../tasks/getTaskList";
import { getTodayProgress } from "../../tasks/getTodayProgress";
import { deleteTasks } from "../../tasks/recycleBin";
import { buildSummary } from "./buildSummary";

async function readSummary(context, kind, text = "") {
  return JSON.parse((await buildSummary(context, { kind, text })).json);
}

function findList(summary, namePrefix) {
  return summary.lists.find((list) => list.name.startsWith(namePrefix));
}

function addFocusSession(context, localStart, fields = {}) {
  const startedAt = new Date(localStart).toISOString();
  const row = { kind: "focus", startedAt, endedAt: startedAt, durationSeconds: 1500, completed: 1 };
  return context.database
    .insertInto("focusSessions")
    .values({ ...createRowKey(context), ...row, ...fields })
    .execute();
}

describe("with 10,000 tasks", () => {
  let context;

  beforeAll(async () => {
    ({ context } = await createTestAccount());
    await seedGeneratedTasks(context, 10_000);
    await completeTask(context, await addTask(context, "Stretch", { scheduleKind: "daily" }));
    await addTask(context, "Renew passport", { scheduleKind: null, priority: "low" });
    await addTask(context, "给猫咪打疫苗", { scheduleKind: null, priority: "low" });
  });

  async function countOpenTasks(filter) {
    const { sections } = await getTaskList(context, { filter });
    const openSections = sections.filter((section) => section.id !== "completed");
    return openSections.reduce((sum, section) => sum + section.taskCount, 0);
  }

  test("today's counts agree with the progress card", async () => {
    const { periods, totals } = await readSummary(context, "dailyReport");

    expect(await getTodayProgress(context)).toEqual({
      doneCount: periods[0].completed.total,
      remainingCount: periods[0].dueAndStillOpen.total + totals.overdue.total,
    });
  });

  test("the month's due count agrees with the calendar", async () => {
    const { periods } = await readSummary(context, "monthlyReport");

    expect(periods[0].due.total).toBe((await getMonthCounts(context, "2027-01-01")).taskCount);
  });

  test("the counts by day add up to the month's count", async () => {
    const [{ completed, completedByDay }] = (await readSummary(context, "monthlyReport")).periods;

    expect(Object.values(completedByDay).reduce((sum, count) => sum + count)).toBe(completed.total);
  });

  test.each([
    ["containing 'review'", { searchText: "review" }],
    ["high priority work", { category: "work", priority: "high" }],
  ])("the count %j agrees with the filtered list", async (name, filter) => {
    const { totals } = await readSummary(context, "question", "How many reviews are open?");

    expect(totals.open[name]).toBe(await countOpenTasks(filter));
  });

  test.each([
    "本周、上周和上个月整理、提交、检查、准备了什么？",
    "review draft send plan ".repeat(40),
  ])("a broad question gets a bounded summary that says it is partial (%#)", async (text) => {
    const { json } = await buildSummary(context, { kind: "question", text });

    expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_SUMMARY_BYTES);
    expect(JSON.parse(json).isTaskListPartial).toBe(true);
  });

  test.each([
    ["When do I plan to renew my passport?", "Renew passport"],
    ["猫咪疫苗安排了吗？", "给猫咪打疫苗"],
  ])("the best match for %j is %j", async (text, expectedTitle) => {
    const summary = await readSummary(context, "question", text);

    expect(findList(summary, "Tasks that may match").items[0].title).toBe(expectedTitle);
  });
});

test("lists the tasks of the named period and the overdue ones, and no other", async () => {
  const { context } = await createTestAccount();
  const addDatedTask = (dueDate) => addTask(context, "Errand", { scheduleKind: "date", dueDate });
  const expectedIds = [await addDatedTask("2027-01-02"), await addDatedTask("2027-01-20")];
  await addDatedTask("2027-01-13");

  const summary = await buildSummary(context, { kind: "question", text: "What is due next week?" });

  expect(summary.taskIds).toEqual(expectedIds);
});

test("a summary that lists every relevant task says it is not partial", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Errand");

  expect(await readSummary(context, "dailyReport")).toMatchObject({ isTaskListPartial: false });
});

test("counts each keyword apart, in titles, notes and tags", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Travel budget");
  await addTask(context, "Errand", { body: "Before travel" });
  await addTask(context, "Errand", { tags: ["travel"] });
  await addTask(context, "Errand");

  const { totals } = await readSummary(context, "question", "Any travel, budget or garden tasks?");

  expect(Object.entries(totals.open).filter(([name]) => name.startsWith("containing"))).toEqual([
    ["containing 'travel'", 3],
    ["containing 'budget'", 1],
  ]);
});

test("names the words that it counted, so that no other word is read as 0", async () => {
  const { context } = await createTestAccount();

  const summary = await readSummary(context, "question", "travel, budget, gym, garden or invoice?");

  expect(summary.countedWords).toEqual(["travel", "budget", "garden", "invoice"]);
});

test("a keyword in the title ranks above one in the notes", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "Errand", { body: "Before travel", priority: "high" });
  await addTask(context, "Travel", { priority: "low" });

  const summary = await readSummary(context, "question", "Any travel?");

  expect(findList(summary, "Tasks that may match").items).toMatchObject([
    { title: "Travel" },
    { title: "Errand" },
  ]);
});

test("counts each occurrence of a repeating task", async () => {
  const { context, standIns } = await createTestAccount();
  const taskId = await addTask(context, "Stretch", { scheduleKind: "daily" });
  await completeTask(context, taskId);
  standIns.clock.setNow("2027-01-14T09:00");
  await completeTask(context, taskId);

  const { periods } = await readSummary(context, "weeklyReport");

  expect(periods).toMatchObject([
    {
      completed: { total: 2 },
      missedRepeats: { total: 1 },
      dueAndStillOpen: { total: 3 },
      due: { total: 6 },
    },
  ]);
});

test("counts completed focus on the local day on which it started", async () => {
  setTimeZone("Asia/Shanghai");
  const { context } = await createTestAccount();
  await addFocusSession(context, "2027-01-10T23:50");
  await addFocusSession(context, "2027-01-11T00:10");
  await addFocusSession(context, "2027-01-11T09:00", { completed: 0 });
  await addFocusSession(context, "2027-01-11T10:00", { kind: "shortBreak" });

  const { periods } = await readSummary(context, "weeklyReport");

  expect(periods).toMatchObject([{ focusMinutes: 25, focusMinutesByDay: { "2027-01-11": 25 } }]);
});

test("includes the period's log entries", async () => {
  const { context } = await createTestAccount();
  await addLogEntry(context, await addTask(context, "Slides"), {
    type: "blocker",
    text: "No figures",
    links: [],
  });

  const summary = await readSummary(context, "weeklyReport");

  expect(findList(summary, "Log entries").items).toEqual([
    { task: "Slides", type: "blocker", date: "2027-01-12", text: "No figures" },
  ]);
});

describe.each(["question", "weeklyReport", "split"])("a %s summary", (kind) => {
  async function readJson(context, taskId) {
    const { json } = await buildSummary(context, { kind, taskId, text: "Any plan?" });
    expect(json).toContain("Visible plan");
    return json;
  }

  async function addPrivateTask(context) {
    const taskId = await addTask(context, "Private plan", { tags: ["Private"] });
    await addLogEntry(context, taskId, { type: "note", text: "Private log", links: [] });
    await addFocusSession(context, "2027-01-12T08:00", { taskId });
    return taskId;
  }

  test("has nothing of a deleted task", async () => {
    const { context } = await createTestAccount();
    const deletedId = await addPrivateTask(context);
    const taskId = await addTask(context, "Visible plan", {
      body: "See [[Private plan]]",
      predecessorIds: [deletedId],
    });
    await addLogEntry(context, taskId, { type: "note", text: "After [[Private plan]]", links: [] });

    await deleteTasks(context, [deletedId]);

    expect(await readJson(context, taskId)).not.toContain("Private");
  });

  test("has nothing of another account", async () => {
    const { context, deviceContext } = await createTestAccount();
    await addPrivateTask((await addAccount(deviceContext, "Lin")).context);

    const taskId = await addTask(context, "Visible plan");

    expect(await readJson(context, taskId)).not.toContain("Private");
  });

  test("has no reference to an attachment", async () => {
    const { context } = await createTestAccount();

    const taskId = await addTask(context, "Visible plan", {
      body: "Photo ![Private.png](attachment:12345678)",
    });

    expect(await readJson(context, taskId)).not.toMatch(/Private|attachment/);
  });
});
