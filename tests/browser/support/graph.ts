import { dragFinger, getCenter } from "./actions";

export function getViewport(page) {
  return page.getByTestId("graph-viewport");
}

/** A task node's name continues with its category and state. */
export function getNode(page, title) {
  return getViewport(page).getByRole("button", { name: new RegExp(`^${title}`) });
}

export function getAnchors(page) {
  return page.getByTestId("graph-anchor");
}

/** Holds a finger on the node until its anchors appear. */
export async function longPressNode(page, title) {
  const center = await getCenter(getNode(page, title));
  await dragFinger(page, center, center, {
    beforeRelease: () => getAnchors(page).first().waitFor(),
  });
}

/** Drags from the right anchor of the selected node. */
export async function dragAnchor(page, targetTitle, options) {
  const anchor = await getCenter(getAnchors(page).nth(1));
  await dragFinger(page, anchor, await getCenter(getNode(page, targetTitle)), options);
}

/** Queues the touch and its moves together, so that a slow machine cannot make it a long press. */
export async function dragWithoutHolding(page, from, to, { beforeRelease } = {}) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const midpoint = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  await Promise.all([sendTouch("touchStart", [from]), sendTouch("touchMove", [midpoint])]);
  await sendTouch("touchMove", [to]);
  await beforeRelease?.();
  await sendTouch("touchEnd", []);
}

/** Moves two fingers, which start `fromDistance` points apart, around the viewport's center. */
export async function pinchViewport(page, fromDistance, toDistance) {
  const stepCount = 12;
  const { x, y } = await getCenter(getViewport(page));
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const offset = (fromDistance + ((toDistance - fromDistance) * step) / stepCount) / 2;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [
        { id: 0, x: x - offset, y },
        { id: 1, x: x + offset, y },
      ],
    });
    await page.waitForTimeout(16);
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
