const MAX_CLICK_DISTANCE = 10;

/** A browser ends a mouse drag with a click. On a phone, a swipe presses nothing. */
export function ignoreClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener("mousedown", ({ x, y }) => (start = { x, y }), { capture: true });
  addEventListener(
    "click",
    (event) => {
      // A click from the keyboard or a script has no position, and its `detail` is 0.
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
