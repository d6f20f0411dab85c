import { getBarFrame, getDragMode, routeArrow } from "./ganttGeometry";

const SCALE = { originDay: 0, dayWidth: 44 };
const CLIP_BOUNDS = { left: 0, right: 400, top: 0, bottom: 800 };

function createArrowEnd(day, rowIndex) {
  return { range: { firstDay: day, lastDay: day }, rowIndex };
}

test("a one-day bar stays visible when a day is narrower than a point", () => {
  expect(getBarFrame({ firstDay: 0, lastDay: 0 }, { originDay: 0, dayWidth: 0.7 }).width).toBe(6);
});

test.each([
  [5, 130, "start"],
  [65, 130, "move"],
  [140, 130, "end"],
  [-8, 6, "move"],
  [24, 6, "end"],
])("a touch at x %i on a bar of width %i drags in mode %s", (touchX, barWidth, expectedMode) => {
  expect(getDragMode(touchX, barWidth)).toBe(expectedMode);
});

test("an arrow between distant bars is no larger than the clip bounds", () => {
  const route = routeArrow(
    createArrowEnd(-900, -500),
    createArrowEnd(900, 500),
    SCALE,
    CLIP_BOUNDS,
  );

  expect(route).toMatchObject({ left: 0, top: 0, width: 400, height: 800 });
});

test("an arrow outside the clip bounds has no route", () => {
  expect(routeArrow(createArrowEnd(50, 0), createArrowEnd(52, 1), SCALE, CLIP_BOUNDS)).toBeNull();
});
