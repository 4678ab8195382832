const { expect, stack, test } = require("./support/fixtures");

test("a new user creates a workbook from the template", async ({ phone, page, getEmail }) => {
  await phone.signIn(getEmail("sam"));
  const created = page.waitForResponse((response) => response.status() === 201);

  await phone.submitWorkbookForm("create", "Newco");

  const spreadsheet = stack.openSpreadsheet((await (await created).json()).id);
  for (const tab of ["Requests", "Holidays", "Settings", "Summary"]) {
    expect(await spreadsheet.readRows(tab)).not.toEqual([]);
  }
  expect(await spreadsheet.readRecords("Staff")).toMatchObject([{ email: getEmail("sam") }]);
  await phone.tapButton("Settings");
  await phone.tapButton("Add or remove workbooks");
  await expect(phone.findButton(/Newco Owner/)).toBeVisible();
});

test("denied access is explained and can be retried", async ({ phone, getEmail }) => {
  await phone.signIn(getEmail("sam"), "Deny");
  await expect(phone.findText("can't work without spreadsheet access")).toBeVisible();

  await phone.signIn(getEmail("sam"));

  await expect(phone.findText("No workbook yet")).toBeVisible();
});

test("someone missing from Staff is told so", async ({ phone, createCompany, getEmail }) => {
  const spreadsheet = await createCompany();
  await spreadsheet.setRole(getEmail("guest"), "writer");
  await phone.signIn(getEmail("guest"));

  await phone.submitWorkbookForm("connect", spreadsheet.id);

  await expect(phone.findText("You are not listed in this workbook")).toBeVisible();
});
