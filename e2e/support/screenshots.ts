import path from "node:path";
import { expect, type Page, test } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../dev/scripts/environment";

const TRANSITION_MS = 600;
/** Long enough for the worker to import a file. */
const TEXT_TIMEOUT_MS = 60_000;

/** Imitates a phone's font size setting, which a browser lacks. A scale of 1 undoes it. */
function scaleText(scale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")];
  for (const element of elements) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (fontFamily.includes("ionicons")) continue;
    element.dataset.fontSize ??= fontSize;
    element.dataset.lineHeight ??= lineHeight;
    element.style.fontSize = `calc(${element.dataset.fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${element.dataset.lineHeight} * ${scale})`;
  }
}

/** Writes screenshots/<viewport width>/<name>.png, and a copy at the project's `textScale`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { use, metadata } = test.info().project;
  const saveScreenshot = (directoryName: string) =>
    page.screenshot({
      animations: "disabled",
      path: path.join(ROOT_DIRECTORY, "screenshots", directoryName, `${name}.png`),
    });

  await page.waitForTimeout(TRANSITION_MS);
  await saveScreenshot(`${use.viewport?.width}`);
  if (metadata.textScale) {
    await page.evaluate(scaleText, metadata.textScale);
    await page.waitForTimeout(TRANSITION_MS / 4);
    await saveScreenshot(`${use.viewport?.width}-large-text`);
    await page.evaluate(scaleText, 1);
  }
}

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: TEXT_TIMEOUT_MS });
  await captureScreen(page, name);
}
