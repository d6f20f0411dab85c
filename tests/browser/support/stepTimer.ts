import { waitForIdleDatabase } from "./databaseActivity";

/** Resolves `window.stepDuration` with the time from the next input to the frame that shows `marker`. */
function watchForMarker(marker) {
  const hasMarker = (node) =>
    node.textContent.includes(marker) || node.querySelector?.(`[aria-label*="${marker}"]`);
  function showsMarker({ type, target, addedNodes }) {
    if (type === "childList") return [...addedNodes].some(hasMarker);
    return target.ariaHidden !== "true" && hasMarker(target);
  }

  let startMs;
  for (const eventName of ["pointerup", "keydown", "input"]) {
    addEventListener(eventName, (event) => (startMs ??= event.timeStamp), {
      capture: true,
      once: true,
    });
  }
  window.stepDuration = new Promise((resolve) => {
    const observer = new MutationObserver((mutations) => {
      if (!mutations.some(showsMarker)) return;
      observer.disconnect();
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - startMs)));
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      // A tab that was opened before is shown again by this attribute.
      attributeFilter: ["aria-hidden"],
    });
  });
}

export function createStepTimer(page) {
  const durationsMsByStep = {};

  /** `control` is located before the clock starts, and tapped unless `sendInput` is given. */
  async function timeStep(stepName, control, marker, sendInput) {
    await page.waitForTimeout(700);
    await waitForIdleDatabase(page);
    const { x, y, width, height } = await control.boundingBox();
    await page.evaluate(watchForMarker, marker);
    await (sendInput ? sendInput() : page.touchscreen.tap(x + width / 2, y + height / 2));
    const durationMs = await page.evaluate(() => window.stepDuration);
    (durationsMsByStep[stepName] ??= []).push(Math.round(durationMs));
  }

  /** Returns each step's first duration, and the median of its later ones. */
  function summarizeSteps() {
    return Object.entries(durationsMsByStep).map(([stepName, [firstMs, ...laterDurationsMs]]) => {
      laterDurationsMs.sort((first, second) => first - second);
      const laterMs = laterDurationsMs[Math.floor(laterDurationsMs.length / 2)];
      return { stepName, firstMs, laterMs };
    });
  }

  return { timeStep, summarizeSteps };
}
