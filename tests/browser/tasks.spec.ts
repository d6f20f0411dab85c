import {
  dragFinger,
  fillField,
  getCenter,
  getControl,
  getRow,
  swipeHorizontally,
  tapButton,
  tapControl,
  tapRow,
} from "./support/actions";
import { expect, test } from "./support/test";

async function createAccount(page) {
  await tapButton(page, "Create account");
  await fillField(page, "Username", "Ana");
  await fillField(page, "Password", "secret");
  await fillField(page, "Confirm password", "secret");
  await tapButton(page, "Create account");
  await tapButton(page, "I’ve saved it");
}

async function createTask(page, title, predecessorTitle) {
  await tapButton(page, "New task");
  await fillField(page, "Title", title);
  if (predecessorTitle) {
    await tapButton(page, "Waits for");
    await page.getByRole("checkbox", { name: predecessorTitle }).tap();
    await tapButton(page, "Done");
  }
  await tapButton(page, "Save");
  await expect(getControl(page, "checkbox", title)).toBeVisible();
}

test("a new user's tasks, dependency and restored task are all there after a restart", async ({
  page,
  openApp,
}) => {
  await openApp("/", { data: "empty", account: null });
  await createAccount(page);
  await createTask(page, "Buy paint");
  await createTask(page, "Paint the fence", "Buy paint");
  await expect(getRow(page, "Paint the fence")).toHaveAccessibleName(/Waits for Buy paint/);

  await tapControl(page, "checkbox", "Buy paint");
  await expect(getControl(page, "button", "Completed, 1")).toBeVisible();
  await swipeHorizontally(page, getRow(page, "Paint the fence"), -140);
  await tapButton(page, "Delete");
  await tapButton(page, "Settings");
  await tapRow(page, "Recycle bin");
  await tapButton(page, "Restore Paint the fence");
  await expect(page.getByText("The recycle bin is empty")).toBeVisible();

  await page.goto("/");
  await fillField(page, "Password", "secret");
  await tapButton(page, "Sign in");
  await tapRow(page, "Paint the fence");
  await expect(page.getByText("Waited for")).toBeVisible();
});

test("swiping right pins a task", async ({ page, openApp }) => {
  await openApp();

  await swipeHorizontally(page, getRow(page, "Draft slides"), 140);
  await tapButton(page, "Pin");

  await expect(getControl(page, "button", "Pinned, 1")).toBeVisible();
});

test("dragging a sheet down closes it", async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp("/settings");
  await tapRow(page, "Appearance");
  const { y } = await page.getByRole("dialog").boundingBox();

  await dragFinger(page, { x: 195, y: y + 12 }, { x: 195, y: y + 180 });

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a list of 10,000 tasks loads the next section as it scrolls", async ({ page, openApp }) => {
  await openApp("/", { data: "generated" });
  await expect(getRow(page, "Overdue, ")).toBeVisible();
  await page.mouse.move(195, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getRow(page, "Today, ")).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test("tapping outside a sheet closes it", async ({ page, openApp }) => {
  await openApp("/settings");
  await tapRow(page, "Appearance");
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.touchscreen.tap(195, 100);

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a full swipe to the left deletes a task without a tap", async ({ page, openApp }) => {
  await openApp();
  const { y } = await getCenter(getRow(page, "Draft slides"));

  await dragFinger(page, { x: 360, y }, { x: 40, y });

  await expect(page.getByText("Moved to the recycle bin")).toBeVisible();
});

test("the next row slides into the gap that a completed task leaves", async ({ page, openApp }) => {
  await openApp();
  const nextRow = getRow(page, "Read chapter 6");
  await nextRow.evaluate((element) => {
    window.rowTops = new Set();
    const recordTop = () => window.rowTops.add(element.getBoundingClientRect().top);
    new MutationObserver(recordTop).observe(document.body, { subtree: true, attributes: true });
  });

  await tapControl(page, "checkbox", "Draft slides");

  // A jump would give only the first and the last position.
  await expect.poll(() => page.evaluate(() => window.rowTops.size)).toBeGreaterThan(2);
});

test("swiping a second row closes the first", async ({ page, openApp }) => {
  await openApp();
  await swipeHorizontally(page, getRow(page, "Draft slides"), 140);

  await swipeHorizontally(page, getRow(page, "Read chapter 6"), -140);

  await expect(page.getByRole("button", { name: /^(Pin|Delete)$/ })).toHaveText(["Delete"]);
});

test("leaving the tab closes a swiped row", async ({ page, openApp }) => {
  await openApp();
  await swipeHorizontally(page, getRow(page, "Draft slides"), 140);
  await expect(getControl(page, "button", "Pin")).toBeVisible();

  await tapControl(page, "tab", "Focus");

  await expect(page.getByText("Pin", { exact: true })).toHaveCount(0);
});
