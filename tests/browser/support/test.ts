import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect } from "@playwright/test";
import { i18n } from "../../../locales/i18n";
import { trackDatabaseActivity, waitForIdleDatabase } from "./databaseActivity";
import { scaleText } from "./scaleText";

export { expect };

const PHONE_INSETS = { top: 47, bottom: 34 };

async function auditAccessibility(page, stateName) {
  const { violations } = await new AxeBuilder({ page })
    // These concern keyboard focus in a browser, which a phone's screen reader does not use.
    .disableRules(["aria-hidden-focus", "scrollable-region-focusable"])
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(faults, `accessibility of ${stateName}`).toEqual([]);
}

export const test = baseTest.extend({
  /** Fails any test in which the app throws or sends a request to another origin. */
  page: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(`Uncaught ${error.stack}`));
    page.context().on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL) faults.push(`Request to ${href}`);
    });
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: PHONE_INSETS });
    await page.addInitScript(trackDatabaseActivity);
    await provide(page);
    expect(faults).toEqual([]);
  },

  language: async ({ locale }, provide) => provide(locale === "zh-CN" ? "zh-CN" : "en"),

  t: async ({ language }, provide) => provide(i18n.getFixedT(language)),

  /** Picks the text of the project's language, for demo data and typed input. */
  localize: async ({ language }, provide) =>
    provide((english, chinese) => (language === "en" ? english : chinese)),

  /**
   * Opens `route` on Tuesday 2027-01-12, signed in to the demo account of the project's language.
   * `options` are the preview's; `account: null` starts signed out.
   */
  openApp: async ({ page, language }, provide) =>
    provide(async (route = "/", options = {}) => {
      const entries = Object.entries({ account: language, now: "2027-01-12T09:41", ...options });
      const query = new URLSearchParams(entries.filter(([, value]) => value !== null));
      await page.goto(`${route}${route.includes("?") ? "&" : "?"}${query}`);
      await page.getByRole("heading").first().waitFor({ timeout: 120_000 });
    }),

  /** Names the current state: a screenshot project saves it, and the audit project scans it. */
  captureState: async ({ page }, provide, { project }) =>
    provide(async (stateName) => {
      await page.waitForTimeout(300);
      await waitForIdleDatabase(page);
      if (project.name === "audit") return auditAccessibility(page, stateName);

      const variant = project.name.replace("screenshots-", "");
      if (variant === "large-text") await scaleText(page, 2);
      await page.screenshot({ path: `screenshots/${variant}/${stateName}.png` });
      if (variant === "large-text") await scaleText(page, 1);
    }),
});
