const { getNextWeekDate } = require("../../e2e/support/fixtures");
const { test } = require("./fixtures");

test("first launch", async ({ phone, page, capture, getEmail }) => {
  const { t } = phone;
  await capture("sign-in", t("signIn.title"));
  await phone.signIn(getEmail("sam"), "Deny");
  await capture("sign-in-denied", t("errors.access_denied.title"));
  await phone.signIn(getEmail("sam"));
  await capture("workbooks-empty", t("workbooks.emptyTitle"));
  await phone.submitWorkbookForm("connect", "our leave sheet");
  await capture("workbooks-connect-error", t("errors.invalid_url.title"));
  await page.reload();
  await phone.tapButton(t("workbooks.create.title"));
  await phone.sheet.getByRole("textbox").fill("Newco");
  await capture("workbooks-create");
  await phone.confirmSheet(t("workbooks.create.submit"));
  await capture("leave-empty", t("manage.checklist"));
  await phone.openTab(t("absences.title"));
  await capture("absences-empty", t("absences.everyoneIn"));
});

test("requests", async ({ phone, page, context, capture, fernhill }) => {
  const { t } = phone;
  await phone.openWorkbook("maya@fernhill.example", fernhill);
  await page.reload();
  await capture("leave", t("leave.upcoming_current"));
  await phone.tapButton(t("statuses.Pending"));
  await capture("request-detail");
  await phone.tapButton(t("detail.cancel"));
  await capture("request-cancel");
  await phone.confirmSheet(t("common.keep"));
  await phone.goBack();
  await page.getByRole("radio", { name: t("leave.filters.Rejected") }).click();
  await phone.tapButton(t("types.Unpaid"));
  await capture("request-rejected");
  await page.reload();

  await phone.fillRequest({ startDate: getNextWeekDate(71), endDate: getNextWeekDate(103) });
  await capture("request-form-blocked");
  await phone.pickDates({ startDate: getNextWeekDate(8), endDate: getNextWeekDate(16) });
  await page.getByRole("textbox").fill("Skiing with family");
  await capture("request-form");
  await phone.tapButton(t("common.close"));
  await capture("request-form-discard");
  await phone.confirmSheet(t("form.keepEditing"));
  await context.setOffline(true);
  await phone.tapButton("Priya Nair");
  await capture("leave-offline", t("statuses.waiting"));
  await fernhill.setCell("Staff", 3, "annualAllowance", 10);
  await context.setOffline(false);
  await capture("leave-dropped", t("errors.insufficient_balance.title"));
});

test("people", async ({ phone, page, capture, fernhill }) => {
  const { t } = phone;
  await phone.openWorkbook("maya@fernhill.example", fernhill);
  await page.reload();
  await phone.openTab(t("absences.title"));
  await capture("absences-list");
  await page.getByRole("radio", { name: t("absences.views.calendar") }).click();
  await capture("absences-calendar");
  await phone.openTab(t("team.title"));
  await capture("team");
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await capture("team-balances");
  await phone.openTab(t("directory.title"));
  await capture("directory");
  await phone.tapButton("Chloé Dubois");
  await capture("contact");
  await phone.goBack();
  await page.getByRole("searchbox").fill("angeles");
  await capture("directory-long-name");
  await phone.tapButton("María");
  await capture("contact-long-name");
  await phone.goBack();
  await page.getByRole("searchbox").fill("astronaut");
  await capture("directory-no-match");
});

test("settings", async ({ phone, page, capture, fernhill }) => {
  const { t } = phone;
  await phone.openWorkbook("priya@fernhill.example", fernhill);
  await page.reload();
  await phone.tapButton(t("settings.title"));
  await capture("settings");
  await phone.tapButton(t("signOut.button"));
  await capture("settings-sign-out");
  await phone.confirmSheet(t("signOut.stay"));
  await phone.tapButton(t("settings.addOrRemove"));
  await capture("workbooks");
  await phone.goBack();
  await phone.tapButton(t("settings.language"));
  await capture("settings-language");
  await page.goto(`/?link=/join/${fernhill.id}`);
  await capture("workbooks-join", t("workbooks.join.title"));
});
