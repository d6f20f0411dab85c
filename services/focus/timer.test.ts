import { toInstant } from "../../tests/support/notifications";
import {
  addAccount,
  addTask,
  createTestAccount,
  TEST_PASSWORD,
} from "../../tests/support/services";
import { getRemainingMs } from "../../lib/focus/timer";
import { signIn, signOut } from "../accounts/session";
import { startApp } from "../startApp";
import { getFocusStatistics } from "./statistics";
import { loadFocusTimer, runTimerCommand, storeCheckpoint, updatePhaseMinutes } from "./timer";

const START = { type: "start", taskId: null };

async function startFocusAt(localTime = "2027-01-12T10:00", options = undefined) {
  const { context, standIns } = await createTestAccount(options);
  standIns.clock.setNow(localTime);
  await runTimerCommand(context, START);
  return { context, clock: standIns.clock };
}

async function getRemainingMinutes(context) {
  return getRemainingMs(await loadFocusTimer(context), context.adapters.clock.getNow()) / 60_000;
}

async function listSessions(context) {
  await loadFocusTimer(context);
  return context.database.selectFrom("focusSessions").selectAll().orderBy("startedAt").execute();
}

/** Leaves the clock at the end of the fourth focus. */
async function completeFourFocusPeriods() {
  const { context, clock } = await startFocusAt();
  for (let index = 0; index < 3; index++) {
    clock.advanceMinutes(30);
    await runTimerCommand(context, START);
  }
  clock.advanceMinutes(25);
  return { context, clock };
}

describe("cycle", () => {
  test("starts a 5-minute break when the focus ends", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(25);
    expect(await loadFocusTimer(context)).toMatchObject({
      status: "running",
      phase: "shortBreak",
      durationMs: 300_000,
    });
  });

  test("starts a 15-minute break after the fourth focus", async () => {
    const { context } = await completeFourFocusPeriods();
    expect(await loadFocusTimer(context)).toMatchObject({
      phase: "longBreak",
      durationMs: 900_000,
    });
  });

  test("starts a new cycle when a focus interrupts the long break", async () => {
    const { context } = await completeFourFocusPeriods();
    expect(await runTimerCommand(context, START)).toMatchObject({
      phase: "focus",
      completedFocusCount: 0,
    });
  });

  test("starts a new cycle the next morning", async () => {
    const { context, clock } = await startFocusAt();
    clock.setNow("2027-01-13T08:00");
    expect((await loadFocusTimer(context)).completedFocusCount).toBe(0);
  });

  test("counts only one focus on an unattended phone", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(300);
    expect(await listSessions(context)).toMatchObject([
      { kind: "focus", completed: 1, endedAt: toInstant("2027-01-12T10:25") },
      { kind: "shortBreak", completed: 1, endedAt: toInstant("2027-01-12T10:30") },
    ]);
  });

  test("stores an ended phase once when two reads overlap", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(26);
    await Promise.all([loadFocusTimer(context), loadFocusTimer(context)]);
    expect(await listSessions(context)).toHaveLength(1);
  });
});

describe("commands", () => {
  test("does not count the time of a pause", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(10);
    await runTimerCommand(context, { type: "pause" });
    clock.advanceMinutes(90);
    await runTimerCommand(context, { type: "resume" });
    clock.advanceMinutes(5);
    expect(await getRemainingMinutes(context)).toBe(10);
  });

  test("stores a stopped focus as not completed", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(10);
    await runTimerCommand(context, { type: "stop", phase: "focus" });
    expect(await listSessions(context)).toMatchObject([{ completed: 0, durationSeconds: 600 }]);
  });

  test("skips to a break without advancing the cycle", async () => {
    const { context } = await startFocusAt();
    const timer = await runTimerCommand(context, { type: "skip", phase: "focus" });
    expect(timer).toMatchObject({ status: "running", phase: "shortBreak", completedFocusCount: 0 });
  });

  test("ignores a skip that is confirmed after the focus ended", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(26);
    const timer = await runTimerCommand(context, { type: "skip", phase: "focus" });
    expect(timer).toMatchObject({ status: "running", phase: "shortBreak", completedFocusCount: 1 });
  });

  test("keeps the elapsed time when a running focus is started on another task", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(10);
    await runTimerCommand(context, { type: "start", taskId: await addTask(context, "Read") });
    expect(await getRemainingMinutes(context)).toBe(15);
  });

  test("completes a focus whose task was deleted permanently", async () => {
    const { context, clock } = await startFocusAt();
    await runTimerCommand(context, { type: "link", taskId: await addTask(context, "Read") });
    await context.database.deleteFrom("tasks").execute();
    clock.advanceMinutes(25);
    expect(await listSessions(context)).toMatchObject([{ completed: 1, taskId: null }]);
  });
});

describe("lengths", () => {
  test("applies new lengths to the next phase and not to the running one", async () => {
    const { context, clock } = await startFocusAt();
    await updatePhaseMinutes(context, { focus: 50, shortBreak: 10 });
    clock.advanceMinutes(60);
    expect(await listSessions(context)).toMatchObject([
      { durationSeconds: 1500 },
      { durationSeconds: 600 },
    ]);
  });

  test("refuses a length of zero", async () => {
    const { context } = await createTestAccount();
    await expect(updatePhaseMinutes(context, { focus: 0 })).rejects.toMatchObject({
      field: "focus",
    });
  });
});

describe("interruptions", () => {
  test("has 15 minutes left when the app is killed at 10:00 and reopened at 10:10", async () => {
    const { context, clock } = await startFocusAt("2027-01-12T10:00", { isFileBacked: true });
    clock.setNow("2027-01-12T10:10");
    const { deviceContext } = await startApp(context.adapters);
    expect(await getRemainingMinutes({ ...context, ...deviceContext })).toBe(15);
  });

  test("keeps a pause through a restart of the phone", async () => {
    const { context, clock } = await startFocusAt("2027-01-12T10:00", { isFileBacked: true });
    clock.advanceMinutes(5);
    await runTimerCommand(context, { type: "pause" });
    await context.database.destroy();
    clock.advanceMinutes(120);
    const { deviceContext } = await startApp(context.adapters);
    expect(await getRemainingMinutes({ ...context, ...deviceContext })).toBe(20);
  });

  test("counts a focus that crosses midnight toward the day on which it started", async () => {
    const { context, clock } = await startFocusAt("2027-01-12T23:50");
    clock.advanceMinutes(25);
    expect((await getFocusStatistics(context)).dailyTotals.slice(-2)).toMatchObject([
      { date: "2027-01-12", totalSeconds: 1500 },
      { date: "2027-01-13", totalSeconds: 0 },
    ]);
  });

  test("keeps the elapsed time and runs on after the clock is set back", async () => {
    const { context, clock } = await startFocusAt();
    clock.advanceMinutes(10);
    await storeCheckpoint(context);
    clock.advanceMinutes(-120);
    await loadFocusTimer(context);
    clock.advanceMinutes(5);
    expect(await getRemainingMinutes(context)).toBe(10);
  });

  test("stores a start before the end after the clock is set back", async () => {
    const { context, clock } = await startFocusAt();
    clock.setNow("2027-01-12T08:00");
    await loadFocusTimer(context);
    clock.advanceMinutes(25);
    expect(await listSessions(context)).toMatchObject([
      { startedAt: toInstant("2027-01-12T08:00"), endedAt: toInstant("2027-01-12T08:25") },
    ]);
  });

  test("runs on while the account is signed out", async () => {
    const { context, clock } = await startFocusAt();
    await signOut(context);
    clock.advanceMinutes(20);
    await signIn(context, { currentPassword: TEST_PASSWORD, shouldStaySignedIn: false });
    expect(await getRemainingMinutes(context)).toBe(5);
  });

  test("is idle for another account", async () => {
    const { context } = await startFocusAt();
    const other = await addAccount(context, "Jun");
    expect((await loadFocusTimer(other.context)).status).toBe("idle");
  });
});
