const { addToToday, stack, test: e2eTest } = require("../../e2e/support/fixtures");
const { TEST_LOGINS } = require("../seed/demoStaff");
const buildDemoWorkbooks = require("../seed/demoWorkbooks");

const LANGUAGE = process.env.SCREENSHOT_LANGUAGE || "en";
const SETTLE_MS = 450;
// The last one is the size at which the next steps run.
const PHONES = [
  { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

const test = e2eTest.extend({
  locale: LANGUAGE,

  /** Waits for `expectedText`, then saves the screen in both themes and at both sizes. */
  async captureScreen({ phone, page, context }, provide) {
    const session = await context.newCDPSession(page);
    await provide(async (name, expectedText) => {
      if (expectedText) await phone.findText(expectedText).waitFor();
      for (const { viewport, insets } of PHONES) {
        // The insets go first, because an open bottom sheet takes its height at the resize.
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await page.waitForTimeout(SETTLE_MS);
        await page.setViewportSize(viewport);
        for (const colorScheme of ["dark", "light"]) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: `build/screenshots/${LANGUAGE}-${colorScheme}-${viewport.width}/${name}.png`,
          });
        }
      }
    });
  },

  async fernhill({}, provide) {
    await stack.google.put("/dev/logins", TEST_LOGINS);
    await provide(await stack.createWorkbook(buildDemoWorkbooks(addToToday(0)).fernhill));
  },
});

module.exports = { test };
