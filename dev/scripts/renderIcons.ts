// Draws the app's icons from assets/mark.svg. Run it with `npx tsx dev/scripts/renderIcons.ts`.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import { accentGradient, colors } from "../../apps/mobile/src/theme/colors";
import playwrightConfig from "../../playwright.config";

const ASSETS_DIRECTORY = path.join(__dirname, "../../apps/mobile/assets");
const GRADIENT_STYLE = `background: linear-gradient(135deg, ${accentGradient.colors.join()}); color: ${colors.onAccent}`;

const ICONS = [
  { fileName: "icon.png", size: 1024, markScale: 1.1, style: GRADIENT_STYLE },
  // Android shows only the middle two thirds of an adaptive icon.
  { fileName: "adaptive-icon.png", size: 1024, markScale: 0.72, style: GRADIENT_STYLE },
  // Android draws a notification icon from its alpha channel alone.
  { fileName: "notification-icon.png", size: 96, markScale: 1.6, style: "color: white" },
  {
    fileName: "splash-icon.png",
    size: 512,
    markScale: 1,
    style: `${GRADIENT_STYLE}; border-radius: 28%`,
  },
];

async function renderIcons() {
  const mark = await readFile(path.join(ASSETS_DIRECTORY, "mark.svg"), "utf8");
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const { fileName, size, markScale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>body { margin: 0 } svg { display: block; scale: ${markScale} }</style>
      <div style="overflow: hidden; ${style}">${mark}</div>
    `);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
