import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { runPythonModule } from "../dev/scripts/python";
import { expect, openApp, stallApi, test } from "./support";
import { postReport } from "./support/alerts";

test("the Dashboard leads to a verified evidence pack", async ({ page, demo }, testInfo) => {
  await openApp(page, demo.admin);
  const hotspots = page.getByRole("button", { name: /reports from \d+ people/ });
  await expect(hotspots).toHaveText([/Delhi.*Rising/s, /Bhiwandi/, /Kanpur/]);
  await expect(hotspots.filter({ hasText: "Rising" })).toHaveCount(1);

  await hotspots.first().click();
  await expect(page.getByText("9 reports in the last 7 days, against 1.5 a week")).toBeVisible();
  await page.getByRole("button", { name: "Evidence pack" }).click();
  await expect(page.getByText("The pack will hold 14 reports.")).toBeVisible();
  await page.getByRole("button", { name: "Create pack" }).click();
  const download = page.waitForEvent("download", { timeout: 60_000 });
  await page.getByRole("button", { name: "Share pack" }).click({ timeout: 60_000 });

  const directory = testInfo.outputPath("pack");
  runPythonModule(["zipfile", "-e", await (await download).path(), directory], ".", process.env);
  const output = execFileSync("sha256sum", ["--strict", "-c", "SHA256SUMS"], { cwd: directory });
  // The PDF, the CSV and 14 photos.
  expect(output.toString().match(/: OK$/gm)).toHaveLength(16);
  expect(readFileSync(path.join(directory, "reports.csv"), "utf8")).toContain("AH-2291");
});

test("an alert's check leads to its hotspot, where one action sets every status", async ({
  page,
  admin,
  consumerApi,
}) => {
  await postReport(consumerApi);
  await postReport(consumerApi);
  await openApp(page, admin, `/alerts/${await postReport(consumerApi)}`);

  await page.getByRole("button", { name: "2 other reports within 5 km" }).click();
  await page.getByRole("button", { name: "Set status" }).click();
  await page.getByRole("button", { name: "Confirmed", exact: true }).click();
  await page.getByLabel("Note (optional)").fill("Raid on Monday");
  await page.getByRole("button", { name: "Mark all as confirmed" }).click();

  await expect(page.getByText("3 confirmed")).toBeVisible();
});

test("the Dashboard's tiles do not wait for hotspots", async ({ page, admin, consumerApi }) => {
  await postReport(consumerApi);
  await stallApi(page, /^\/hotspots/);

  await openApp(page, admin);

  await expect(page.getByRole("button", { name: /Unread alerts, 1/ })).toBeVisible();
});
