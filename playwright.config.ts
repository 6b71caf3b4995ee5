import { defineConfig } from "@playwright/test";
import which from "which";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  workers: 1,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  forbidOnly: true,
  use: {
    viewport: PHONE,
    hasTouch: true,
    locale: "en-IN",
    // Not India's, so that a date computed in the phone's own zone fails a test.
    timezoneId: "America/Los_Angeles",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
    },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmark", testMatch: "*.benchmark.ts", timeout: 300_000 },
    { name: "screens-390", testMatch: "*.screens.ts" },
    {
      name: "screens-320",
      testMatch: "*.screens.ts",
      use: { viewport: SMALL_PHONE },
      metadata: { textScale: 1.3 },
    },
  ],
});
