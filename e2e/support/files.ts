/** Uploads the server's test workbooks, through the app or through the API. */
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, type Page } from "@playwright/test";
import type { ProductFileResponse } from "../../apps/mobile/src/api/generated/types.gen";
import { ROOT_DIRECTORY } from "../../dev/scripts/environment";
import { type Account, readJson } from "./accounts";

export const IMPORT_TIMEOUT_MS = 60_000;

export type UploadedFile = { name: string; mimeType: string; buffer: Buffer };

export function readWorkbook(fixtureName: string, name = fixtureName): UploadedFile {
  const fixturePath = path.join(ROOT_DIRECTORY, "apps/server/tests/files/fixtures", fixtureName);
  return { name, mimeType: "application/octet-stream", buffer: readFileSync(fixturePath) };
}

/** Presses the button that opens the document picker, and picks `file`. */
export async function pickFile(page: Page, file: UploadedFile, buttonName = "Upload") {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(file);
}

/** Uploads `file` through the API and resolves once it is ready or has failed. */
export async function importFile({ api }: Account, file: UploadedFile) {
  const { id } = await readJson<ProductFileResponse>(api.post("/files", { multipart: { file } }));
  const readFile = () => readJson<ProductFileResponse>(api.get(`/files/${id}`));
  await expect
    .poll(async () => (await readFile()).status, { timeout: IMPORT_TIMEOUT_MS })
    .toMatch(/ready|failed/);
  return readFile();
}
