import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Presses the last match, since earlier screens stay mounted beneath the current one. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().click();
}

export function confirmDialog(page: Page, label: string): Promise<void> {
  return page.getByRole("dialog").getByRole("button", { name: label, exact: true }).last().click();
}
