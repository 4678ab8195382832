const { addToToday, stack } = require("../../e2e/support/fixtures");
const { test } = require("./fixtures");

const EMAIL = "priya@fernhill.example";
const STAFF_CSV = `Name,Email,Position,Manager
Renée Dubois,renee@fernhill.example,Director,Priya Nair
Jörg Weiß,jorg@fernhill.example,Designer,Mya
Ben Carter,ben@fernhill.example,Senior illustrator,
Kit Lane,kit at fernhill,Intern,`;

test("set-up tools", async ({ phone, page, captureScreen, fernhill }) => {
  const { t } = phone;
  await fernhill.setCell("Requests", 11, "status", "Aproved");
  await fernhill.setCell("Requests", 14, "endDate", addToToday(-30));
  await fernhill.setCell("Staff", 17, "approverId", "olivr");
  await phone.openWorkbook(EMAIL, fernhill);
  await page.reload();
  await phone.tapButton(t("settings.title"));
  await phone.tapButton(t("manage.title"));
  await captureScreen("manage");

  await phone.tapButton(t("holidays.title"));
  await captureScreen("manage-holidays", t("holidays.introTitle"));
  await phone.chooseOption(t("holidays.country"), "Argentina", { isSearchable: true });
  await page.getByRole("checkbox").nth(1).click();
  await captureScreen("manage-holidays-preview");
  await phone.goBack();

  await phone.tapButton(t("import.title"));
  await captureScreen("manage-import");
  await phone.chooseFile({ name: "names.csv", mimeType: "text/csv", buffer: Buffer.from("Name") });
  await captureScreen("manage-import-error", t("errors.invalid_file.title"));
  await phone.chooseFile({
    name: "staff.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(STAFF_CSV),
  });
  await captureScreen("manage-import-preview", t("import.allowance"));
  await phone.tapButton(t("import.confirm", { count: 3 }));

  await phone.tapButton(t("invite.title"));
  const inviteLabel = t("invite.confirm", { count: 2 });
  await captureScreen("manage-invite", inviteLabel);
  await phone.tapButton(inviteLabel);
  await captureScreen("manage-invite-confirm");
  await stack.google.post("/dev/faults", { operation: "share", mode: "error" });
  await stack.google.post("/dev/faults", { operation: "share", mode: "delay", delaySeconds: 7 });
  await phone.confirmSheet(inviteLabel);
  await captureScreen(
    "manage-invite-progress",
    t("invite.running", { doneCount: 1, totalCount: 2 }),
  );
  await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
  await captureScreen("manage-invite-failed");
});

test("sharing without Drive access", async ({
  phone,
  context,
  captureScreen,
  createCompany,
  getEmail,
}) => {
  const { t } = phone;
  const spreadsheet = await createCompany();
  await phone.signIn(getEmail("priya"), "Untick Drive access");
  await phone.submitWorkbookForm("connect", spreadsheet.id);
  await phone.tapButton(t("settings.title"));
  await phone.tapButton(t("manage.title"));
  await phone.tapButton(t("invite.title"));
  await captureScreen("manage-invite-manual", t("invite.manualTitle"));
  await phone.goBack();
  await context.setOffline(true);
  await captureScreen("manage-offline", t("sync.offline"));
});

test("new leave year", async ({ phone, captureScreen, fernhill }) => {
  const { t } = phone;
  await fernhill.setCell("Settings", 2, "yearStart", addToToday(-370));
  await fernhill.setCell("Requests", 8, "status", "Pending");
  await phone.openWorkbook(EMAIL, fernhill);
  await captureScreen("leave-new-year");
  await phone.tapButton(t("newYear.title"));
  await captureScreen("manage-new-year", t("newYear.balances"));
});
