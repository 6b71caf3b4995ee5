import type { Page } from "@playwright/test";
import { getInstallation } from "./installation";

/** Presses the landing page's button, whose `parakh://` address is a path in the browser. */
export async function followLink(page: Page, link: string) {
  await page.goto(link);
  const deepLink = await page.getByRole("link", { name: "Open Parakh" }).getAttribute("href");
  await page.goto(String(deepLink).replace("parakh:/", getInstallation().appUrl));
}
