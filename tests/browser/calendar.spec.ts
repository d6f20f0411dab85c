import {
  dragFinger,
  getCenter,
  getControl,
  getRow,
  swipeHorizontally,
  tapButton,
  tapControl,
} from "./support/actions";
import { dragBar, getBar, selectZoom } from "./support/calendar";
import { expect, test } from "./support/test";

function getDay(page, dateText) {
  return page.getByRole("radio", { name: dateText });
}

async function openGantt(page, openApp, options) {
  await openApp("/calendar", options);
  await tapControl(page, "radio", "Gantt");
  await page.getByTestId("gantt-bar").first().waitFor();
}

function countBarsInViewport(page) {
  return page.getByTestId("gantt-rows").evaluate((rows) => {
    const viewport = rows.getBoundingClientRect();
    return [...rows.querySelectorAll("[data-testid=gantt-bar]")]
      .map((bar) => bar.getBoundingClientRect())
      .filter(({ left, right }) => right > viewport.left && left < viewport.right)
      .filter(({ top, bottom }) => bottom > viewport.top && top < viewport.bottom).length;
  });
}

for (const [distance, expectedMonth] of [
  [-150, "February 2027"],
  [150, "December 2026"],
]) {
  test(`swiping the grid by ${distance} points shows ${expectedMonth}`, async ({
    page,
    openApp,
  }) => {
    await openApp("/calendar");

    await swipeHorizontally(page, getDay(page, "January 14, 2027"), distance);

    await expect(getControl(page, "heading", expectedMonth)).toBeVisible();
    await expect(getDay(page, expectedMonth.replace(" ", " 10, "))).toBeInViewport({ ratio: 0.9 });
  });
}

test("the month grid follows the finger", async ({ page, openApp }) => {
  await openApp("/calendar");
  const day = getDay(page, "January 14, 2027");
  const from = await getCenter(day);

  await dragFinger(
    page,
    from,
    { x: from.x - 100, y: from.y },
    {
      beforeRelease: () =>
        expect.poll(async () => from.x - (await getCenter(day)).x).toBeGreaterThan(60),
    },
  );
});

for (const [part, fraction, dayOffset, expectedDates] of [
  ["middle", 0.5, 2, "Jan 11 – 13"],
  ["start", 0, 1, "Jan 10 – 11"],
  ["end", 1, 2, "Jan 9 – 13"],
]) {
  test(`dragging a bar's ${part} reschedules it to ${expectedDates}`, async ({ page, openApp }) => {
    await openGantt(page, openApp);

    await dragBar(page, "Send Q4 expense report", dayOffset, { fraction });

    await expect(getRow(page, `Send Q4 expense report, ${expectedDates} `)).toBeVisible();
  });
}

test("dragging past a successor and choosing Move all shifts the chain", async ({
  page,
  openApp,
}) => {
  await openGantt(page, openApp);

  await dragBar(page, "Draft slides", 3);
  await tapButton(page, "Move all 3");

  await expect(getRow(page, "Present to the team, Jan 15 – 16 ")).toBeVisible();
  await expect(page.getByTestId("arrow-conflict")).toHaveCount(0);
});

test("Only this task leaves a conflicting arrow", async ({ page, openApp }) => {
  await openGantt(page, openApp);

  await dragBar(page, "Draft slides", 3);
  await tapButton(page, "Only this task");

  await expect(getRow(page, "Draft slides, Jan 14 – 15 ")).toBeVisible();
  await expect(page.getByTestId("arrow-conflict")).toHaveCount(1);
});

test("a swipe over a bar scrolls the chart and leaves the task's dates", async ({
  page,
  openApp,
}) => {
  await openGantt(page, openApp);

  await swipeHorizontally(page, getBar(page, "Present to the team"), -290);

  await expect(getControl(page, "button", "Today")).toBeVisible();
  await expect(page.getByText("Task rescheduled")).toBeHidden();
});

test("a long bar's title stays visible after its start has scrolled away", async ({
  page,
  openApp,
}) => {
  await openGantt(page, openApp);

  await tapButton(page, "Friday, January 15, 2027");

  await expect
    .poll(async () => (await getBar(page, "Quarterly review").boundingBox()).x)
    .toBeLessThan(-120);
  await expect(page.getByText("Quarterly review")).toBeInViewport({ ratio: 0.99 });
});

test("changing the zoom keeps the centered date", async ({ page, openApp }) => {
  await openGantt(page, openApp);
  const getDayX = async () =>
    (await getCenter(getControl(page, "button", "Friday, January 15, 2027"))).x;
  const expectedX = page.viewportSize().width / 2;
  await tapButton(page, "Friday, January 15, 2027");
  await expect.poll(getDayX).toBeCloseTo(expectedX, 0);

  await selectZoom(page, "Year");
  await selectZoom(page, "Day");

  await expect.poll(getDayX).toBeCloseTo(expectedX, 0);
});

test.describe("with 3,000 tasks", () => {
  test.beforeEach(({ page, openApp }) =>
    openGantt(page, openApp, { data: "generated", taskCount: 3000 }),
  );

  test("the chart opens on the bars around today", async ({ page }) => {
    await expect.poll(() => countBarsInViewport(page)).toBeGreaterThan(3);
  });

  test("only the rows near the viewport are drawn", async ({ page }) => {
    await selectZoom(page, "Year");

    expect(await page.getByTestId("gantt-rows").getByRole("button").count()).toBeLessThan(30);
  });
});
