import { getCenter } from "./actions";
import { waitForIdleDatabase } from "./databaseActivity";

/** Resolves `window.stepDuration` with the time from the next input to the frame that shows `marker`. */
function watchForMarker(marker) {
  const hasMarker = (node) =>
    (node.ariaLabel ?? node.textContent).includes(marker) ||
    node.querySelector?.(`[aria-label*="${marker}"]`);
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
  window.stepDuration = new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new Error(`marker ${marker} never showed`)), 20_000);
    const observer = new MutationObserver((mutations) => {
      if (!mutations.some(showsMarker)) return;
      observer.disconnect();
      clearTimeout(timeoutId);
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

export async function waitForSettledScreen(page) {
  await page.waitForTimeout(500);
  await waitForIdleDatabase(page);
}

/** Locates `control` now, so that the returned tap takes no time of its own. */
async function prepareTap(control) {
  const { x, y } = await getCenter(control);
  return () => control.page().touchscreen.tap(x, y);
}

export function createStepTimer(page) {
  const durationsMsByStep = {};

  /** `input` is a control to tap, or a function that sends the input. */
  async function timeStep(stepName, input, marker) {
    await waitForSettledScreen(page);
    const sendInput = typeof input === "function" ? input : await prepareTap(input);
    await page.evaluate(watchForMarker, marker);
    await sendInput();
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
