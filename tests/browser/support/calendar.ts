import { DAY_WIDTHS } from "../../../lib/calendar/timeline";
import { dragFinger, getRow } from "./actions";

/** Well above the hold duration, so that a slow machine has activated the drag before it moves. */
const HOLD_MS = 1200;

export function getBar(page, title) {
  return getRow(page, title).getByTestId("gantt-bar").locator("rect").first();
}

/** Drags a bar at day zoom. `fraction` is where it is held: 0 is its start and 1 is its end. */
export async function dragBar(page, title, dayOffset, { fraction = 0.5, beforeRelease } = {}) {
  await getRow(page, title).tap({ trial: true });
  const { x, y, width, height } = await getBar(page, title).boundingBox();
  const from = { x: x + width * fraction, y: y + height / 2 };
  const to = { x: from.x + dayOffset * DAY_WIDTHS.day, y: from.y };
  await dragFinger(page, from, to, { holdMs: HOLD_MS, beforeRelease });
}

export function selectZoom(page, label) {
  return page.getByRole("radiogroup").last().getByRole("radio", { name: label, exact: true }).tap();
}
