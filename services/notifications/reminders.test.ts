import fc from "fast-check";
import { addDays } from "../../lib/dates/calendarDate";
import { listOccurrenceDates, toRepeatRule } from "../../lib/tasks/recurrence";
import { createNotificationFixture, toInstant } from "../../tests/support/notifications";
import { addTask } from "../../tests/support/services";
import { setTimeZone } from "../../tests/support/timeZone";
import { undoAction } from "../database/undo";
import { completeTask, skipOccurrence } from "../tasks/completion";
import { deleteTasks } from "../tasks/recycleBin";
import { updateTask } from "../tasks/saveTask";
import { getTaskRow } from "../tasks/taskRows";
import { snoozeReminder } from "./reminderActions";

async function scheduleReminder(fields = {}) {
  const fixture = await createNotificationFixture();
  const taskId = await addTask(fixture.context, "Dentist", { dueTime: "15:00", ...fields });
  return { ...fixture, taskId, requests: await fixture.reconcileRequests() };
}

const CANCELLING_WRITES = [
  ["is completed", (context, taskId) => completeTask(context, taskId)],
  ["is deleted", (context, taskId) => deleteTasks(context, [taskId])],
  ["loses its time", (context, taskId) => updateTask(context, taskId, { dueTime: null })],
  [
    "has its reminder turned off",
    (context, taskId) => updateTask(context, taskId, { reminderLeadMinutes: null }),
  ],
  [
    "moves into the past",
    (context, taskId) => updateTask(context, taskId, { dueDate: "2027-01-11" }),
  ],
];

describe("one-time task", () => {
  test("reminds at the due time", async () => {
    const { requests } = await scheduleReminder();
    expect(requests).toMatchObject([
      {
        content: { title: "Dentist", body: "Due today at 15:00" },
        trigger: { at: toInstant("2027-01-12T15:00") },
      },
    ]);
  });

  test.each([
    [30, "2027-01-19T23:45", "Due tomorrow at 00:15"],
    [2880, "2027-01-18T00:15", "Due Jan 20 at 00:15"],
  ])("with a lead of %i minutes, reminds at %s", async (reminderLeadMinutes, localTime, body) => {
    const { requests } = await scheduleReminder({
      dueDate: "2027-01-20",
      dueTime: "00:15",
      reminderLeadMinutes,
    });
    expect(requests).toMatchObject([{ content: { body }, trigger: { at: toInstant(localTime) } }]);
  });

  test("follows an edit of the time", async () => {
    const { context, taskId, reconcileRequests } = await scheduleReminder();
    await updateTask(context, taskId, { dueTime: "16:30" });
    expect(await reconcileRequests()).toMatchObject([
      { trigger: { at: toInstant("2027-01-12T16:30") } },
    ]);
  });

  test.each(CANCELLING_WRITES)("is cancelled when the task %s", async (_name, writeTask) => {
    const { context, taskId, reconcileRequests } = await scheduleReminder();
    await writeTask(context, taskId);
    expect(await reconcileRequests()).toEqual([]);
  });

  test("returns when the deletion is undone", async () => {
    const { context, taskId, requests, reconcileRequests } = await scheduleReminder();
    const { undoStepId } = await deleteTasks(context, [taskId]);
    await reconcileRequests();
    await undoAction(context, undoStepId);
    expect(await reconcileRequests()).toEqual(requests);
  });
});

describe("repeating task", () => {
  test.each([
    ["daily", ["daily"]],
    ["weekly", ["weekly"]],
    ["weekdays", Array(5).fill("weekly")],
  ])("uses repeating triggers for the %s kind", async (scheduleKind, expectedTypes) => {
    const { requests } = await scheduleReminder({ scheduleKind });
    expect(requests.map((request) => request.trigger.type)).toEqual(expectedTypes);
  });

  test("omits only the occurrence that was completed before its time", async () => {
    const { context, taskId, clock, notifications, reconcileRequests } = await scheduleReminder({
      scheduleKind: "daily",
    });
    await completeTask(context, taskId);
    await reconcileRequests();
    clock.setNow("2027-01-13T20:00");
    expect(notifications.delivered).toMatchObject([{ deliveredAt: toInstant("2027-01-13T15:00") }]);
  });

  test("reminds at 08:00 London time after a move from Shanghai", async () => {
    setTimeZone("Asia/Shanghai");
    const { clock, notifications, reconcileRequests } = await scheduleReminder({
      scheduleKind: "daily",
      dueTime: "08:00",
    });
    setTimeZone("Europe/London");
    await reconcileRequests();
    clock.setNow("2027-01-13T07:00");
    expect(notifications.delivered).toMatchObject([{ deliveredAt: "2027-01-12T08:00:00.000Z" }]);
  });

  test("delivers exactly one reminder for each open occurrence", async () => {
    const fieldsArbitrary = fc.record({
      scheduleKind: fc.constantFrom("daily", "weekdays", "weekly", "monthly"),
      repeatInterval: fc.constantFrom(1, 1, 1, 2, 7),
      startDate: fc.integer({ min: -10, max: 10 }).map((offset) => addDays("2027-01-12", offset)),
      dueTime: fc.constantFrom("00:05", "09:00", "09:01", "23:59"),
      reminderLeadMinutes: fc.constantFrom(0, 10, 1440, 2880),
    });

    async function checkDeliveries(fields, skippedIndex) {
      const { context, taskId, clock, notifications, reconcileRequests } =
        await scheduleReminder(fields);
      const rule = toRepeatRule(await getTaskRow(context, taskId));
      const dates = listOccurrenceDates(rule, "2027-01-12", "2027-03-01");
      if (dates[skippedIndex]) await skipOccurrence(context, taskId, dates[skippedIndex]);
      await reconcileRequests();
      const startTime = clock.getNow();
      clock.setNow("2027-02-20T12:00");

      const expectedInstants = dates
        .filter((_date, index) => index !== skippedIndex)
        .map(
          (date) =>
            new Date(Date.parse(`${date}T${fields.dueTime}`) - fields.reminderLeadMinutes * 60_000),
        )
        .filter((time) => time > startTime && time <= clock.getNow())
        .map((time) => time.toISOString());
      expect(notifications.delivered.map(({ deliveredAt }) => deliveredAt)).toEqual(
        expectedInstants,
      );
    }

    const property = fc.asyncProperty(
      fieldsArbitrary,
      fc.integer({ min: -4, max: 3 }),
      checkDeliveries,
    );
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});

describe("snooze", () => {
  async function snoozeDeliveredReminder(fields) {
    const fixture = await scheduleReminder(fields);
    fixture.clock.setNow("2027-01-12T15:02");
    await snoozeReminder(fixture.context, fixture.taskId, "2027-01-12");
    return fixture;
  }

  test("reminds again after 10 minutes", async () => {
    const { reconcileRequests } = await snoozeDeliveredReminder();
    expect(await reconcileRequests()).toMatchObject([
      { trigger: { at: toInstant("2027-01-12T15:12") } },
    ]);
  });

  test.each(CANCELLING_WRITES)("is cancelled when the task %s", async (_name, writeTask) => {
    const { context, taskId, reconcileRequests } = await snoozeDeliveredReminder();
    await writeTask(context, taskId);
    expect(await reconcileRequests()).toEqual([]);
  });

  test("is cancelled when its occurrence is completed", async () => {
    const { context, taskId, reconcileRequests } = await snoozeDeliveredReminder({
      scheduleKind: "daily",
    });
    await completeTask(context, taskId);
    expect(await reconcileRequests()).toMatchObject([{ trigger: { type: "daily" } }]);
  });

  test("is refused for a completed task", async () => {
    const { context, taskId } = await scheduleReminder();
    await completeTask(context, taskId);
    await expect(snoozeReminder(context, taskId, "2027-01-12")).rejects.toMatchObject({
      messageKey: "notifications.responses.outdated",
    });
  });
});
