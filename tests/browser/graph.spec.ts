import { dragFinger, getCenter, getControl, tapButton, tapRow } from "./support/actions";
import {
  dragAnchor,
  dragWithoutHolding,
  getAnchors,
  getNode,
  getViewport,
  longPressNode,
  pinchViewport,
} from "./support/graph";
import { expect, test } from "./support/test";

// Without momentum, the camera rests as soon as the finger lifts.
test.use({ contextOptions: { reducedMotion: "reduce" } });

async function getNodeWidth(page, title) {
  return (await getNode(page, title).boundingBox()).width;
}

async function getDistanceTo(locator, point) {
  const center = await getCenter(locator);
  return Math.hypot(center.x - point.x, center.y - point.y);
}

test("acceptance check 6: a touch drag from an anchor saves a dependency", async ({
  page,
  openApp,
}) => {
  const edge = getControl(page, "button", "“Send Q4 expense report” waits for “Draft slides”");
  await openApp("/graph");
  await longPressNode(page, "Draft slides");

  await dragAnchor(page, "Send Q4 expense report");
  await tapRow(page, "Dependency");
  await edge.waitFor();
  await page.reload();

  await expect(edge).toBeVisible();
});

test("the live edge reaches the highlighted target", async ({ page, openApp }) => {
  await openApp("/graph");
  await longPressNode(page, "Draft slides");
  const target = await getCenter(getNode(page, "Send Q4 expense report"));

  await dragAnchor(page, "Send Q4 expense report", {
    async beforeRelease() {
      await expect(page.getByText("Let go to connect “Send Q4 expense report”")).toBeVisible();
      expect(await getDistanceTo(page.getByTestId("graph-halo-accent"), target)).toBeLessThan(1);
      const getEndDistance = (path, { x, y }) => {
        const end = path
          .getPointAtLength(path.getTotalLength())
          .matrixTransform(path.getScreenCTM());
        return Math.hypot(end.x - x, end.y - y);
      };
      await expect
        .poll(() => page.getByTestId("graph-live-edge").evaluate(getEndDistance, target))
        .toBeLessThan(2);
    },
  });
});

test("a held finger draws an edge without lifting", async ({ page, openApp }) => {
  await openApp("/graph");
  const from = await getCenter(getNode(page, "Draft slides"));

  await dragFinger(page, from, await getCenter(getNode(page, "Send Q4 expense report")), {
    holdMs: 2000,
  });

  await expect(getControl(page, "dialog", "Add a relation")).toBeVisible();
});

test("hovering over a node shows its anchors", async ({ page, openApp }) => {
  await openApp("/graph");
  const { x, y } = await getCenter(getNode(page, "Draft slides"));

  await page.mouse.move(x, y, { steps: 10 });

  await expect(getAnchors(page)).toHaveCount(4);
});

test("a touch that moves a node does not count as hovering over it", async ({ page, openApp }) => {
  await openApp("/graph");
  const from = await getCenter(getNode(page, "Draft slides"));

  await dragWithoutHolding(page, from, { x: from.x - 40, y: from.y + 60 });

  await expect(page.getByText("Hold a task to connect it")).toBeVisible();
});

test("tapping an edge offers to remove it", async ({ page, openApp }) => {
  await openApp("/graph");

  await tapButton(page, "“Draft slides” links to “Team offsite notes”");
  await tapRow(page, "Remove relation");

  await expect(page.getByTestId("graph-edges-reference")).toHaveCount(0);
});

test("a dragged node follows the finger", async ({ page, openApp }) => {
  await openApp("/graph");
  const from = await getCenter(getNode(page, "Draft slides"));
  const to = { x: from.x + 40, y: from.y + 60 };

  await dragWithoutHolding(page, from, to, {
    beforeRelease: () =>
      expect.poll(() => getDistanceTo(page.getByTestId("graph-moving-node"), to)).toBeLessThan(2),
  });
});

test("a drag on the background pans the graph", async ({ page, openApp }) => {
  await openApp("/graph");
  const { y } = await getCenter(getNode(page, "Draft slides"));

  await dragFinger(page, { x: 4, y: 400 }, { x: 4, y: 500 });

  await expect
    .poll(async () => (await getCenter(getNode(page, "Draft slides"))).y - y)
    .toBeGreaterThan(70);
});

test("spreading two fingers zooms in", async ({ page, openApp }) => {
  await openApp("/graph");
  const initialWidth = await getNodeWidth(page, "Draft slides");

  await pinchViewport(page, 80, 240);

  await expect.poll(() => getNodeWidth(page, "Draft slides")).toBeGreaterThan(1.3 * initialWidth);
});

test("labels disappear when zoomed out", async ({ page, openApp }) => {
  await openApp("/graph");
  await page.getByTestId("graph-label").first().waitFor();

  await pinchViewport(page, 300, 80);

  await expect(page.getByTestId("graph-label")).toHaveCount(0);
});

test("search centers the node", async ({ page, openApp }) => {
  await openApp("/graph");
  const center = await getCenter(getViewport(page));

  await tapButton(page, "Find in graph");
  await tapRow(page.getByRole("dialog"), "Book a room");

  await expect.poll(() => getDistanceTo(getNode(page, "Book a room"), center)).toBeLessThan(30);
});

test("no SVG of a zoomed-in large graph is much larger than the screen", async ({
  page,
  openApp,
}) => {
  await openApp("/graph", { data: "generated", taskCount: 1200 });
  await page.getByTestId("graph-label").first().waitFor();

  await pinchViewport(page, 60, 300);

  const areas = await getViewport(page)
    .locator("svg")
    .evaluateAll((elements) => elements.map((svg) => svg.clientWidth * svg.clientHeight));
  const { width, height } = page.viewportSize();
  expect(Math.max(...areas)).toBeLessThan(1.5 * width * height);
});
