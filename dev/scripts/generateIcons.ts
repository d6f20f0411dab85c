import { chromium } from "@playwright/test";
import { LOGO } from "../../constants/design/logo";
import { COLORS } from "../../constants/design/tokens";
import { findChromium } from "./findChromium";

const { primary, onPrimary } = COLORS.light;

/** `cornerRadius` is null for an image with no background. */
const IMAGES = [
  { name: "icon", size: 1024, markScale: 1, cornerRadius: 0 },
  { name: "splash-icon", size: 512, markScale: 1, cornerRadius: 23 },
  // Android masks the outer third of an adaptive icon.
  { name: "adaptive-icon", size: 1024, markScale: 0.66, cornerRadius: null },
  { name: "notification-icon", size: 96, markScale: 1.35, cornerRadius: null },
];

function buildSvg({ size, markScale, cornerRadius }: (typeof IMAGES)[number]): string {
  const background =
    cornerRadius === null
      ? ""
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${primary}"/>`;
  const nodes = LOGO.nodes.map(
    ({ x, y, radius, isFilled }) =>
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="${isFilled ? onPrimary : "none"}"/>`,
  );
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${background}
    <g stroke="${onPrimary}" stroke-width="${LOGO.strokeWidth}"
      transform="translate(50 50) scale(${markScale}) translate(-50 -50)">
      <path d="${LOGO.edgePath}"/>${nodes.join("")}
    </g></svg>`;
}

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setContent(buildSvg(image));
    await page
      .locator("svg")
      .screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
