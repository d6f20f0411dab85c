import { getControl, getRow, tapButton, tapControl, tapRow } from "./support/actions";
import { longPressRow } from "./support/selection";
import { expect, test } from "./support/test";

const EMPTY_ACCOUNT = { data: "generated", taskCount: "0" };

test("the field stays open for the next task after Return", async ({ page, openApp }) => {
  await openApp("/", EMPTY_ACCOUNT);
  const field = getControl(page, "textbox", "Add a task");
  await field.tap();

  for (const line of ["Pay rent Friday 9am", "Buy milk"]) {
    await page.keyboard.type(`${line}\n`);
    await expect(field).toHaveValue("");
  }

  await expect(getRow(page, "Pay rent")).toHaveAccessibleName(/Fri, 9:00 AM/);
  await expect(getRow(page, "Buy milk")).toBeVisible();
});

test("the field gets the keyboard back after a chip's sheet", async ({ page, openApp }) => {
  await openApp("/", EMPTY_ACCOUNT);
  const field = getControl(page, "textbox", "Add a task");
  await field.fill("Laundry");

  await tapButton(page, "Category: Work");
  await tapControl(page, "radio", "Life");

  await expect(field).toBeFocused();
});

test("after a long press, a tap selects a task and does not open it", async ({ page, openApp }) => {
  await openApp();

  await longPressRow(page, "Send Q4");
  await tapRow(page, "Draft slides");

  await expect(getControl(page, "heading", "2 selected")).toBeVisible();
});
