import { waitForIdleDatabase } from "./databaseActivity";

/** A string `name` must match the whole accessible name. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function tapControl(page, role, name) {
  return getControl(page, role, name).tap();
}

export function tapButton(page, name) {
  return tapControl(page, "button", name);
}

/** Taps a list row or task card, whose name continues after its title. */
export function tapRow(page, title) {
  return getRow(page, title).tap();
}

export function getRow(page, title) {
  const escapedTitle = title.replace(/[^\p{L}\p{N} ]/gu, "\\$&");
  return page.getByRole("button", { name: new RegExp(`^${escapedTitle}`) }).first();
}

export function fillField(page, label, text) {
  return getControl(page, "textbox", label).fill(text);
}

export function setFailingNames(page, names) {
  return page.evaluate((names) => window.standIns.failures.setFailingNames(names), names);
}

/** Waits first for pending reloads, which can move the element. */
export async function getCenter(locator) {
  await waitForIdleDatabase(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger with real touch events. `beforeRelease` runs while the finger is still down. */
export async function dragFinger(page, from, to, { holdMs = 0, beforeRelease } = {}) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  await sendTouch("touchStart", [from]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step++) {
    const interpolate = (axis) => from[axis] + ((to[axis] - from[axis]) * step) / stepCount;
    await sendTouch("touchMove", [{ x: interpolate("x"), y: interpolate("y") }]);
    await page.waitForTimeout(16);
  }
  await beforeRelease?.();
  await sendTouch("touchEnd", []);
}

export async function swipeHorizontally(page, locator, distance) {
  const from = await getCenter(locator);
  // A finger that lifts while it moves starts a fling, and Chromium drops the tap that follows one.
  const beforeRelease = () => page.waitForTimeout(200);
  await dragFinger(page, from, { x: from.x + distance, y: from.y }, { beforeRelease });
}
