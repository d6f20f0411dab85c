import { fillField, getControl, tapButton, tapControl } from "./support/actions";
import { createStepTimer, waitForSettledScreen } from "./support/stepTimer";
import { expect, test } from "./support/test";

// A benchmark: it prints each step's time, and asserts only that the step reaches its screen.

const ROUND_COUNT = 6;

/** On a virtual machine, throttling can slow the page far more than its nominal rate. */
function timeFixedLoop() {
  const startMs = performance.now();
  for (let index = 0; index < 1_000_000; index++) JSON.stringify({ index });
  return performance.now() - startMs;
}

/** The list recycles its rows, so their order in the document is not their order on screen. */
async function findTopCard(page) {
  await waitForSettledScreen(page);
  const cards = page.getByRole("button", { name: /priority, / });
  const tops = await cards.evaluateAll((all) =>
    all.map((card) => card.getBoundingClientRect().top),
  );
  return cards.nth(tops.indexOf(Math.min(...tops)));
}

async function timeRound(page, timeStep, roundIndex) {
  const getButton = (name) => getControl(page, "button", name);
  const getTab = (name) => getControl(page, "tab", name);
  const getRadio = (name) => page.getByRole("radio", { name }).first();
  const searchText = `zebra${roundIndex}`;
  const title = `Feed ${searchText}`;

  await timeStep("Open a task", await findTopCard(page), "Add a subtask");
  await timeStep("Open the editor", getButton("Edit"), "Edit task");
  await tapButton(page, "Close");
  await timeStep("Return to the list", getButton("Back"), "Today’s progress");
  await timeStep("Filter by Ready", getControl(page, "checkbox", "Ready"), "Unblocks");
  const checkbox = (await findTopCard(page)).locator("..").getByRole("checkbox");
  await timeStep("Complete a task", checkbox, "Task completed");
  await tapControl(page, "checkbox", "All");
  await fillField(page, "Add a task", title);
  await timeStep("Add a task", () => page.keyboard.press("Enter"), "Task added");
  await page.getByRole("searchbox").focus();
  await timeStep("Search", () => page.keyboard.insertText(searchText), title);
  await tapButton(page, "Clear search");
  await timeStep("Open Graph", getTab("Graph"), "Fit to screen");
  await timeStep("Open Calendar", getTab("Calendar"), "Tuesday, Jan 12");
  await timeStep("Open Gantt", getRadio("Gantt"), "1 day, To do");
  await getRadio("Month").tap();
  await timeStep("Open Focus", getTab("Focus"), "Streak");
  await tapControl(page, "tab", "Tasks");
  await timeStep("Open Settings", getButton("Settings"), "Sign out");
  await tapButton(page, "Back");
  await timeStep("Open Assistant", getButton("Assistant"), "Set up a model");
  await tapButton(page, "Back");
}

for (const rate of [1, 4]) {
  test(`screen timings at 10,000 tasks with ${rate}x CPU throttling`, async ({ page, openApp }) => {
    test.slow();
    await openApp("/", { data: "generated" });
    await page.getByText("Today’s progress").waitFor();
    await waitForSettledScreen(page);
    const unthrottledLoopMs = await page.evaluate(timeFixedLoop);
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setCPUThrottlingRate", { rate });
    const measuredRate = (await page.evaluate(timeFixedLoop)) / unthrottledLoopMs;
    const { timeStep, summarizeSteps } = createStepTimer(page);

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
      await timeRound(page, timeStep, roundIndex);
    }

    console.log(`Measured throttling: ${measuredRate.toFixed(1)}x`);
    console.table(summarizeSteps());
    for (const { firstMs } of summarizeSteps()) expect(firstMs).toBeGreaterThan(0);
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
