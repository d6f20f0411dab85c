import fc from "fast-check";
import { addDays, countDaysBetween } from "../../lib/dates/calendarDate";
import { addTask, createTestAccount } from "../../tests/support/services";
import { completeTask } from "../tasks/completion";
import { getTaskRow } from "../tasks/taskRows";
import { applyTaskMoves, previewReschedule } from "./reschedule";

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 60 };
const TASK_COUNT = 7;

/** A task's predecessors have lower indexes, so the graph has no cycle. */
function createTaskArbitrary(taskIndex) {
  return fc.record({
    kind: fc.oneof(
      { arbitrary: fc.constant("dated"), weight: 4 },
      { arbitrary: fc.constantFrom("done", "undated", "repeating"), weight: 1 },
    ),
    firstDay: fc.nat(6).map((day) => day + taskIndex),
    extraDayCount: fc.option(fc.nat(3)),
    predecessorIndexes: fc.subarray(Array.from({ length: taskIndex }, (_, index) => index)),
    // Null leaves the task out of the user's change.
    dayOffset: fc.option(fc.integer({ min: -3, max: 20 }), { freq: taskIndex === 0 ? 20 : 2 }),
  });
}

const graphArbitrary = fc.tuple(
  ...Array.from({ length: TASK_COUNT }, (_, index) => createTaskArbitrary(index)),
);

function buildDates({ firstDay, extraDayCount }, dayOffset = 0) {
  const firstDate = addDays("2027-01-12", firstDay + dayOffset);
  return {
    startDate: extraDayCount === null ? null : firstDate,
    dueDate: addDays(firstDate, extraDayCount ?? 0),
  };
}

function buildSchedule(definition) {
  if (definition.kind === "undated") return { scheduleKind: null };
  return definition.kind === "repeating" ? { scheduleKind: "daily" } : buildDates(definition);
}

/** Returns each task's row as stored, after the user's change, and after "Move all". */
async function runMoveAll(context, definitions) {
  const taskIds = [];
  for (const definition of definitions) {
    const predecessorIds = definition.predecessorIndexes.map((index) => taskIds[index]);
    taskIds.push(await addTask(context, "Task", { ...buildSchedule(definition), predecessorIds }));
    if (definition.kind === "done") await completeTask(context, taskIds.at(-1));
  }
  const changes = definitions.flatMap((definition, index) =>
    definition.kind === "dated" && definition.dayOffset !== null
      ? { taskId: taskIds[index], ...buildDates(definition, definition.dayOffset) }
      : [],
  );
  const readRows = () => Promise.all(taskIds.map((taskId) => getTaskRow(context, taskId)));

  const storedRows = await readRows();
  const { moves } = await previewReschedule(context, changes);
  await applyTaskMoves(context, changes);
  const changedRows = await readRows();
  await applyTaskMoves(context, moves);
  const finalRows = await readRows();

  const tasks = definitions.map((definition, index) => ({
    ...definition,
    stored: storedRows[index],
    changed: changedRows[index],
    final: finalRows[index],
    isMoved: finalRows[index].dueDate !== changedRows[index].dueDate,
  }));
  return tasks.map((task) => ({
    ...task,
    predecessors: task.predecessorIndexes.map((index) => tasks[index]).filter(isMovable),
  }));
}

async function assertForEachTask(assertTask) {
  const { context } = await createTestAccount();
  let movedCount = 0;
  const property = fc.asyncProperty(graphArbitrary, async (definitions) => {
    const tasks = await runMoveAll(context, definitions);
    movedCount += tasks.filter((task) => task.isMoved).length;
    tasks.forEach(assertTask);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
  // Guards against a generator whose graphs need no move.
  expect(movedCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns);
}

function isMovable(task) {
  return task.kind === "dated";
}

function isDelayed(task) {
  return task.isMoved || task.changed.dueDate > task.stored.dueDate;
}

function getStart(row) {
  return row.startDate ?? row.dueDate;
}

function hasConflict(predecessorRow, successorRow) {
  return predecessorRow.dueDate > getStart(successorRow);
}

test("Move all creates no new conflict", () =>
  assertForEachTask((task) => {
    if (!isMovable(task)) return;
    const newConflicts = task.predecessors.filter(
      ({ changed, final }) => hasConflict(final, task.final) && !hasConflict(changed, task.changed),
    );
    expect(newConflicts).toEqual([]);
  }));

test("Move all leaves no conflict after a delayed task", () =>
  assertForEachTask((task) => {
    if (!isMovable(task)) return;
    const conflicts = task.predecessors
      .filter(isDelayed)
      .filter(({ final }) => hasConflict(final, task.final));
    expect(conflicts).toEqual([]);
  }));

test("Move all moves a task only forward, and only as far as a delayed predecessor's due date", () =>
  assertForEachTask((task) => {
    if (!task.isMoved) return;
    const dueDates = task.predecessors.filter(isDelayed).map(({ final }) => final.dueDate);
    expect(dueDates.filter((date) => date > getStart(task.changed))).toContain(
      getStart(task.final),
    );
  }));

test("Move all keeps each duration", () =>
  assertForEachTask(({ isMoved, changed, final }) => {
    if (!isMoved) return;
    expect(countDaysBetween(getStart(final), final.dueDate)).toBe(
      countDaysBetween(getStart(changed), changed.dueDate),
    );
  }));

test("Move all never changes a done, undated or repeating task", () =>
  assertForEachTask((task) => {
    if (!isMovable(task)) expect(task.final).toEqual(task.stored);
  }));
