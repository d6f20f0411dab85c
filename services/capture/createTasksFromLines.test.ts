import { createTestAccount, getTitlesBySection } from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { createTasksFromLines } from "./createTasksFromLines";

test("schedules each line by its own words", async () => {
  const { context } = await createTestAccount();

  await createTasksFromLines(context, ["Buy milk", "明天交房租"]);

  expect(await getTitlesBySection(context)).toEqual({ today: ["Buy milk"], tomorrow: ["交房租"] });
});

test("lists the tasks in the order of their lines", async () => {
  const { context } = await createTestAccount();
  const lines = [..."ABCDEFGH"];

  await createTasksFromLines(context, lines);

  expect(await getTitlesBySection(context)).toEqual({ today: lines });
});

test("undoes all lines in one step", async () => {
  const { context } = await createTestAccount();
  const { undoStepId } = await createTasksFromLines(context, ["A", "B"]);

  await undoAction(context, undoStepId);

  expect(await getTitlesBySection(context)).toEqual({});
});

test.each([
  ["tasks.errors.titleTooLong", ["A", "x".repeat(201)]],
  ["capture.lines.tooMany", Array(101).fill("A")],
])("creates no task when it fails with %s", async (messageKey, lines) => {
  const { context } = await createTestAccount();

  await expect(createTasksFromLines(context, lines)).rejects.toMatchObject({ messageKey });

  expect(await getTitlesBySection(context)).toEqual({});
});
