const { defineConfig } = require("@playwright/test");
const which = require("which");
const { E2E_PROFILE } = require("./dev/stack/profiles");

const findChromium = () =>
  which.sync("chromium-browser", { nothrow: true }) ?? which.sync("chromium");

module.exports = defineConfig({
  outputDir: "build/playwright",
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  expect: { timeout: 20_000 },
  use: {
    baseURL: E2E_PROFILE.previewUrl,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH || findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", timeout: 90_000, use: { reducedMotion: "reduce" } },
    {
      name: "screenshots",
      testDir: "dev/screenshots",
      testMatch: "*.capture.js",
      timeout: 300_000,
    },
  ],
  webServer: {
    command: "node dev/stack/start.js --e2e",
    wait: { stdout: /Leavebook is ready/ },
    timeout: 400_000,
  },
});
