import fc from "fast-check";
import {
  addTask,
  createDependentTasks,
  createTestAccount,
  getTitlesBySection,
} from "../../tests/support/services";
import { PRIORITIES } from "../../types/tasks";
import { completeTask } from "./completion";
import { findTasks } from "./findTasks";
import { getTask } from "./getTask";
import { getTaskList } from "./getTaskList";
import { getTodayProgress } from "./getTodayProgress";
import { setTaskPinned } from "./saveTask";

test("puts each task in exactly one section", async () => {
  const { context } = await createTestAccount();
  const dueDates = {
    overdue: "2027-01-11",
    today: "2027-01-12",
    tomorrow: "2027-01-13",
    thisWeek: "2027-01-17",
    later: "2027-01-18",
  };
  for (const [title, dueDate] of Object.entries(dueDates))
    await addTask(context, title, { dueDate });
  await addTask(context, "repeating", { scheduleKind: "weekly", repeatWeekday: 3 });
  await addTask(context, "noDate", { scheduleKind: null });
  await setTaskPinned(context, await addTask(context, "pinned"), true);
  await completeTask(context, await addTask(context, "completed"));

  const sections = Object.entries(await getTitlesBySection(context));

  const expectedIds = ["pinned", ...Object.keys(dueDates), "repeating", "noDate", "completed"];
  expect(sections).toEqual(expectedIds.map((id) => [id, [id]]));
});

test.each([
  ["2027-01-11", "23:59", "overdue"],
  ["2027-01-12", "08:00", "urgent"],
  ["2027-01-12", null, "urgent"],
  ["2027-01-13", "09:00", "urgent"],
  ["2027-01-13", "09:01", "normal"],
  ["2027-01-13", null, "normal"],
])("at 09:00 on January 12, a task due on %s at %s is %s", async (dueDate, dueTime, dueState) => {
  const { context } = await createTestAccount();

  const taskId = await addTask(context, "A", { dueDate, dueTime });

  expect(await getTask(context, taskId)).toMatchObject({ dueState });
});

test("sorts by overdue, urgent, priority, due date and creation", async () => {
  const dueRankByDate = {
    "2027-01-05": 0,
    "2027-01-11": 0,
    "2027-01-12": 1,
    "2027-01-14": 2,
    "2027-02-01": 2,
  };
  const getSortKey = ({ dueDate, priority }) =>
    `${dueRankByDate[dueDate]}${PRIORITIES.indexOf(priority)}${dueDate}`;
  const fieldsArbitrary = fc.record({
    dueDate: fc.constantFrom(...Object.keys(dueRankByDate)),
    priority: fc.constantFrom(...PRIORITIES),
  });

  const property = fc.asyncProperty(
    fc.array(fieldsArbitrary, { minLength: 2 }),
    async (fieldsList) => {
      const { context, standIns } = await createTestAccount();
      const tasks = fieldsList.map((fields, index) => ({ ...fields, title: `Task ${index}` }));
      for (const task of tasks) {
        await setTaskPinned(context, await addTask(context, task.title, task), true);
        standIns.clock.advanceMinutes(1);
      }

      tasks.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
      expect((await getTitlesBySection(context)).pinned).toEqual(tasks.map((task) => task.title));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test.each([
  ["q3", ["预算，Q3"]],
  ["Ｑ３", ["预算，Q3"]],
  ["周报", ["提交项目周报"]],
  ["%", ["100% done"]],
  ["' or 1=1 --", undefined],
  ["CAFÉ visit", ["Visit"]],
  ["#errands", ["Visit"]],
])("searching for %s finds %j", async (searchText, expectedTitles) => {
  const { context } = await createTestAccount();
  for (const title of ["预算，Q3", "提交项目周报", "100% done"]) await addTask(context, title);
  await addTask(context, "Visit", { body: "The new café", tags: ["errands"] });

  expect((await getTitlesBySection(context, { filter: { searchText } })).today).toEqual(
    expectedTitles,
  );
});

test("combines the category and priority filters", async () => {
  const { context } = await createTestAccount();
  const filter = { category: "life", priority: "high" };
  await addTask(context, "Both", filter);
  await addTask(context, "Category only", { category: "life" });
  await addTask(context, "Priority only", { priority: "high" });

  expect(await getTitlesBySection(context, { filter })).toEqual({ today: ["Both"] });
});

test("the Ready filter leaves out blocked and completed tasks", async () => {
  const { context } = await createDependentTasks();
  await completeTask(context, await addTask(context, "Done"));

  expect(await getTitlesBySection(context, { filter: { isReady: true } })).toEqual({
    today: ["A"],
  });
});

test("counts the rows beyond rowLimit without loading them", async () => {
  const { context } = await createTestAccount();
  for (const title of ["A", "B", "C"]) await addTask(context, title);

  expect(await getTaskList(context, { rowLimit: 2 })).toMatchObject({
    hasMoreRows: true,
    sections: [{ taskCount: 3, tasks: [{}, {}] }],
  });
});

test("loads no rows of a collapsed section", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "A");

  expect(await getTitlesBySection(context, { collapsedSectionIds: ["today"] })).toEqual({
    today: [],
  });
});

test("today's progress counts today's completions against what is due or overdue", async () => {
  const { context } = await createTestAccount();
  await completeTask(context, await addTask(context, "Done"));
  await completeTask(context, await addTask(context, "Habit", { scheduleKind: "daily" }));
  await addTask(context, "Overdue", { dueDate: "2027-01-01" });
  await addTask(context, "Tomorrow", { scheduleKind: "tomorrow" });

  expect(await getTodayProgress(context)).toEqual({ doneCount: 2, remainingCount: 1 });
});

test("the picker lists ready tasks before blocked ones of higher priority", async () => {
  const { context } = await createTestAccount();
  const readyId = await addTask(context, "Ready", { priority: "low" });
  await addTask(context, "Blocked", { priority: "high", predecessorIds: [readyId] });

  expect(await findTasks(context, { searchText: "" })).toMatchObject([
    { title: "Ready" },
    { title: "Blocked" },
  ]);
});
