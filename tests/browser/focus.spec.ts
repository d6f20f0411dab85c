import { dragFinger, getCenter, getControl, tapButton } from "./support/actions";
import { expect, test } from "./support/test";

test("sliding along the chart selects the day under the finger", async ({ page, openApp }) => {
  await openApp("/focus");
  const chart = page.getByRole("slider");
  const center = await getCenter(chart);

  await dragFinger(page, center, { ...center, x: (await chart.boundingBox()).x + 3 });

  await expect(chart).toHaveAttribute("aria-valuetext", /^Dec 14/);
});

test("a mostly vertical drag on the chart selects no day", async ({ page, openApp }) => {
  await openApp("/focus");
  const chart = page.getByRole("slider");
  const center = await getCenter(chart);

  await dragFinger(page, center, { x: center.x + 30, y: center.y - 150 });

  await expect(chart).toHaveAttribute("aria-valuetext", /^Jan 12/);
});

test("the timer starts while the notification adapter fails", async ({ page, openApp }) => {
  await openApp("/focus", { fail: "notifications" });
  await tapButton(page, "Start focus");
  await expect(getControl(page, "button", "Pause")).toBeVisible();
});
