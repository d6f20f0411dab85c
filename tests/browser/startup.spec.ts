import { expect, test } from "./support/test";

/** Text that only each library's code contains. */
const MARKER_BY_LIBRARY = {
  xlsx: "SheetJS",
  "chrono-node": "ParsingComponents",
  "d3-force": "velocityDecay",
};

test("the app starts without SheetJS, chrono-node and d3-force", async ({ page, openApp }) => {
  const scriptUrls = [];
  page.on(
    "request",
    (request) => request.resourceType() === "script" && scriptUrls.push(request.url()),
  );
  await openApp();
  await expect(page.getByText("Today’s progress")).toBeVisible();

  const scripts = await Promise.all(
    scriptUrls.map(async (url) => (await page.request.get(url)).text()),
  );

  const loadedLibraries = Object.entries(MARKER_BY_LIBRARY).filter(([, marker]) =>
    scripts.some((script) => script.includes(marker)),
  );
  expect(scripts).not.toHaveLength(0);
  expect(loadedLibraries).toEqual([]);
});
