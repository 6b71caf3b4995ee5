import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function confirmDialog(page: Page, label: string): Promise<void> {
  return page.getByRole("dialog").getByRole("button", { name: label, exact: true }).last().click();
}
