import { fillField, getControl, tapButton, tapControl } from "./support/actions";
import { expect, test } from "./support/test";

// A benchmark: it prints each step's time, and asserts only that the step reaches its screen.

/** On a virtual machine, throttling can slow the page far more than its nominal rate. */
function timeFixedLoop() {
  const startMs = performance.now();
  for (let index = 0; index < 300_000; index++) JSON.stringify({ index });
  return performance.now() - startMs;
}

/** Resolves `window.stepDuration` with the time from the next input to the frame that adds `marker`. */
function watchForMarker(marker) {
  const hasMarker = (node) => (node.outerHTML ?? node.textContent).includes(marker);
  const addsMarker = ({ type, target, addedNodes }) =>
    type === "childList" ? [...addedNodes].some(hasMarker) : hasMarker(target);
  let startMs;
  for (const eventName of ["pointerup", "keydown", "input"]) {
    addEventListener(eventName, (event) => (startMs ??= event.timeStamp), {
      capture: true,
      once: true,
    });
  }
  window.stepDuration = new Promise((resolve) => {
    const observer = new MutationObserver((mutations) => {
      if (!mutations.some(addsMarker)) return;
      observer.disconnect();
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - startMs)));
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
}

async function timeScreens(page, rate) {
  await page.getByText("Today’s progress").waitFor();
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate });
  const durationMsByStep = { "Fixed loop": Math.round(await page.evaluate(timeFixedLoop)) };

  /** `control` is located before the clock starts, and tapped unless `sendInput` is given. */
  async function timeStep(stepName, control, marker, sendInput) {
    await page.waitForTimeout(1500);
    const { x, y, width, height } = await control.boundingBox();
    await page.evaluate(watchForMarker, marker);
    await (sendInput ? sendInput() : page.touchscreen.tap(x + width / 2, y + height / 2));
    durationMsByStep[stepName] = Math.round(await page.evaluate(() => window.stepDuration));
    expect(durationMsByStep[stepName]).toBeGreaterThan(0);
  }

  const getButton = (name) => getControl(page, "button", name);
  const getTab = (name) => getControl(page, "tab", name);
  const firstCard = page.getByRole("button", { name: /priority, / }).first();

  await timeStep("Open a task", firstCard, "Add a subtask");
  await timeStep("Open the editor", getButton("Edit"), "Edit task");
  await tapButton(page, "Close");
  await tapButton(page, "Back");
  await timeStep("Filter by Ready", getControl(page, "checkbox", "Ready"), "Unblocks");
  await timeStep(
    "Complete a task",
    firstCard.locator("..").getByRole("checkbox"),
    "Task completed",
  );
  await tapControl(page, "checkbox", "All");
  await fillField(page, "Add a task", "Feed the zebra");
  await timeStep("Add a task", firstCard, "Task added", () => page.keyboard.press("Enter"));
  await page.getByRole("searchbox").focus();
  await timeStep("Search", firstCard, "Feed the zebra", () => page.keyboard.insertText("zebra"));
  await tapButton(page, "Clear search");
  await timeStep("Open Graph", getTab("Graph"), "Fit to screen");
  await timeStep("Open Calendar", getTab("Calendar"), "Tuesday, Jan 12");
  await timeStep("Open Gantt", getControl(page, "radio", "Gantt"), "Critical path");
  await timeStep("Open Focus", getTab("Focus"), "Streak");
  await tapControl(page, "tab", "Tasks");
  await timeStep("Open Settings", getButton("Settings"), "Sign out");
  await tapButton(page, "Back");
  await timeStep("Open Assistant", getButton("Assistant"), "Set up a model");
  console.table(durationMsByStep);
}

for (const rate of [1, 4]) {
  test(`screen timings at 10,000 tasks with ${rate}x CPU throttling`, async ({ page, openApp }) => {
    await openApp("/", { data: "generated" });
    await timeScreens(page, rate);
  });
}

for (const taskCount of [1000, 10_000, 100_000]) {
  test(`JavaScript heap of the list at ${taskCount} tasks`, async ({ page, openApp }) => {
    await openApp("/", { data: "generated", taskCount });
    await page.reload();
    await expect(page.getByText("Today’s progress")).toBeVisible();
    await page.waitForTimeout(2000);

    const session = await page.context().newCDPSession(page);
    await session.send("HeapProfiler.collectGarbage");
    const { usedSize } = await session.send("Runtime.getHeapUsage");
    console.log(`${taskCount} tasks: ${(usedSize / 1e6).toFixed(1)} MB`);
  });
}
