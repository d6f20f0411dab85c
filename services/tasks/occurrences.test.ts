import { addTask, createTestAccount, getTitlesBySection } from "../../tests/support/services";
import { setTimeZone } from "../../tests/support/timeZone";
import { completeTask, reopenTask, skipOccurrence } from "./completion";
import { getTask } from "./getTask";
import { listOccurrences } from "./occurrences";
import { updateTask } from "./saveTask";

async function createRepeatingTask(scheduleKind, startTime = "2027-01-12T09:00") {
  const { context, standIns } = await createTestAccount();
  standIns.clock.setNow(startTime);
  const taskId = await addTask(context, "Habit", { scheduleKind });
  return { context, clock: standIns.clock, taskId };
}

test("shows a completed daily task as done, with its next date", async () => {
  const { context, taskId } = await createRepeatingTask("daily");

  await completeTask(context, taskId);

  expect(await getTask(context, taskId)).toMatchObject({
    isDone: true,
    effectiveDate: "2027-01-13",
  });
});

test("completes one occurrence when completion is requested twice", async () => {
  const { context, taskId } = await createRepeatingTask("daily");

  await Promise.all([completeTask(context, taskId), completeTask(context, taskId)]);

  expect(await listOccurrences(context, taskId)).toHaveLength(1);
});

test("returns a reopened occurrence to Today", async () => {
  const { context, taskId } = await createRepeatingTask("daily");
  await completeTask(context, taskId);

  await reopenTask(context, taskId);

  expect(await getTitlesBySection(context)).toEqual({ today: ["Habit"] });
});

test("moves to the next date without showing as done when an occurrence is skipped", async () => {
  const { context, taskId } = await createRepeatingTask("weekly");

  await skipOccurrence(context, taskId, "2027-01-12");

  expect(await getTask(context, taskId)).toMatchObject({
    isDone: false,
    effectiveDate: "2027-01-19",
  });
});

test("is next due tomorrow after four missed days and one completion", async () => {
  const { context, clock, taskId } = await createRepeatingTask("daily");
  clock.setNow("2027-01-16T09:00");

  await completeTask(context, taskId);

  expect(await getTask(context, taskId)).toMatchObject({ effectiveDate: "2027-01-17" });
});

test("keeps done and missed occurrences as history when the schedule changes", async () => {
  const { context, clock, taskId } = await createRepeatingTask("daily");
  await completeTask(context, taskId);
  clock.setNow("2027-01-14T09:00");

  await updateTask(context, taskId, { scheduleKind: "weekly", repeatWeekday: 5 });

  expect(await listOccurrences(context, taskId)).toMatchObject([
    { date: "2027-01-13", status: "missed" },
    { date: "2027-01-12", status: "done" },
  ]);
});

test.each([
  ["2027-01-18T09:00", "overdue"],
  ["2027-01-19T09:00", "today"],
])("on %s lists a missed weekly task once, under %s", async (now, sectionId) => {
  const { context, clock } = await createRepeatingTask("weekly");

  clock.setNow(now);

  expect(await getTitlesBySection(context)).toEqual({ [sectionId]: ["Habit"] });
});

test("is not overdue for a weekday that passed before the schedule was changed to it", async () => {
  const { context, clock, taskId } = await createRepeatingTask("weekly");
  clock.setNow("2027-01-15T09:00");

  await updateTask(context, taskId, { repeatWeekday: 4 });

  expect(await getTask(context, taskId)).toMatchObject({ effectiveDate: "2027-01-21" });
});

test("forgets missed days when a clock that ran ahead is corrected", async () => {
  const { context, clock, taskId } = await createRepeatingTask("daily");
  clock.setNow("2027-03-01T09:00");
  await getTask(context, taskId);

  clock.setNow("2027-01-12T10:00");

  expect(await listOccurrences(context, taskId)).toEqual([]);
});

test("keeps a daily schedule across the start of daylight saving time in Auckland", async () => {
  setTimeZone("Pacific/Auckland");
  const { context, clock, taskId } = await createRepeatingTask("daily", "2026-09-26T09:00");

  await completeTask(context, taskId);
  clock.setNow("2026-09-27T09:00");
  await completeTask(context, taskId);

  expect(await getTask(context, taskId)).toMatchObject({ effectiveDate: "2026-09-28" });
});

test("keeps a weekly schedule across the end of daylight saving time in Berlin", async () => {
  setTimeZone("Europe/Berlin");
  const { context, taskId } = await createRepeatingTask("weekly", "2026-10-20T09:00");

  await completeTask(context, taskId);

  expect(await getTask(context, taskId)).toMatchObject({ effectiveDate: "2026-10-27" });
});

test.each([
  ["daily", true],
  ["thisWeek", false],
])(
  "on the day after its daily predecessor was completed, a %s successor has isBlocked %s",
  async (scheduleKind, isBlocked) => {
    const { context, clock, taskId } = await createRepeatingTask("daily");
    const successorId = await addTask(context, "Next", { scheduleKind, predecessorIds: [taskId] });
    await completeTask(context, taskId);

    clock.setNow("2027-01-13T09:00");

    expect(await getTask(context, successorId)).toMatchObject({ isBlocked });
  },
);

test("does not count a completion from before the tasks were linked", async () => {
  const { context, clock, taskId } = await createRepeatingTask("daily");
  await completeTask(context, taskId);
  clock.advanceMinutes(1);

  const successorId = await addTask(context, "Next", { predecessorIds: [taskId] });

  expect(await getTask(context, successorId)).toMatchObject({ isBlocked: true });
});
