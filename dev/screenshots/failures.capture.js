const { NEXT_WEEK } = require("../../e2e/support/fixtures");
const { test } = require("./fixtures");

const EMAIL = "amara@fernhill.example";

test("first load", async ({ phone, page, context, captureScreen, fernhill }) => {
  const { t } = phone;
  await page.route("**/snapshot", () => {});
  await phone.signIn(EMAIL);
  await phone.submitWorkbookForm("connect", fernhill.id);
  await captureScreen("leave-loading", t("leave.title"));
  await phone.openTab(t("absences.title"));
  await captureScreen("absences-loading");
  await context.setOffline(true);
  await captureScreen("absences-offline-no-cache");
});

test("workbook problems", async ({ phone, page, captureScreen, fernhill }) => {
  const { t } = phone;
  await fernhill.setRole(EMAIL, "reader");
  await fernhill.setCell("Requests", 11, "status", "Aproved");
  await phone.openWorkbook(EMAIL, fernhill);
  await phone.fillRequest(NEXT_WEEK);
  await phone.tapButton("Maya Lindqvist");
  await captureScreen("leave-view-only", t("errors.workbook_read_only.title"));
  await phone.tapButton(t("sheetCheck.bannerBody"));
  await captureScreen("sheet-check");

  await fernhill.setCell("Requests", 1, "status", "State");
  await page.reload();
  await captureScreen("leave-layout", t("errors.layout.title"));

  await fernhill.setRole(EMAIL, "none");
  await page.reload();
  await captureScreen("leave-unavailable", t("errors.workbook_unavailable.title"));
  await phone.tapButton(t("settings.title"));
  await phone.tapButton(t("settings.addOrRemove"));
  await captureScreen("workbooks-unavailable");
  await phone.tapButton(t("workbooks.remove"));
  await captureScreen("workbooks-remove");

  await fernhill.setRole(EMAIL, "writer");
  await fernhill.writeRecords("Staff", Array(5001).fill({ employeeId: "x" }));
  await page.reload();
  await captureScreen("leave-row-limit", t("errors.row_limit_exceeded.title"));

  await page.evaluate(() => localStorage.removeItem("leavebook.session"));
  await page.reload();
  await captureScreen("sign-in-expired", t("signIn.expiredTitle"));
});
