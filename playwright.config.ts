import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/scripts/findChromium";

const previewPort = process.env.PREVIEW_PORT ?? "8090";
const baseURL = `http://localhost:${previewPort}`;

const SCREENSHOT_VARIANTS = {
  "light-en": {},
  "dark-en": { colorScheme: "dark" },
  "light-zh": { locale: "zh-CN" },
  "dark-zh": { colorScheme: "dark", locale: "zh-CN" },
  narrow: { viewport: { width: 320, height: 640 } },
  "large-text": {},
} as const;

export default defineConfig({
  testDir: "tests/browser",
  fullyParallel: true,
  workers: 2,
  // Long presses and flings depend on timing, which a loaded machine can upset.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
    },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "timing", testMatch: "*.timing.ts" },
    // Scans each state of the screenshot scenes for accessibility faults.
    {
      name: "audit",
      testMatch: "*.scenes.ts",
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testMatch: "*.scenes.ts",
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: "reduce" as const },
        ...options,
      },
    })),
  ],
  webServer: {
    command: "npm run dev -- --production",
    env: { PREVIEW_PORT: previewPort },
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `${baseURL}/dev/index.bundle?platform=web&lazy=true&dev=false&minify=false`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
