const { addToToday, expect, NEXT_WEEK, test } = require("./support/fixtures");

test("the new leave year carries over what was left", async ({
  phone,
  page,
  createCompany,
  getEmail,
}) => {
  const lastYear = { startDate: addToToday(-200), endDate: addToToday(-160) };
  const spreadsheet = await createCompany({
    requests: [{ ...lastYear, employeeId: "priya", days: 23, type: "Annual", status: "Approved" }],
  });
  await spreadsheet.setCell("Settings", 2, "yearStart", addToToday(-370));
  await spreadsheet.setCell("Staff", 2, "carryOver", 5);
  await phone.openWorkbook(getEmail("priya"), spreadsheet);
  await expect(phone.findText("Carry-over from last year isn't confirmed yet")).toBeVisible();

  await phone.tapButton("Start the new leave year");
  await phone.tapButton("Start the year");

  await expect(page.getByLabel("22 remaining")).toBeVisible();
});

test("a misspelled status links to its cell", async ({ phone, page, openAsMaya }) => {
  await openAsMaya({
    requests: [{ ...NEXT_WEEK, employeeId: "maya", type: "Annual", status: "Aproved" }],
  });
  await phone.tapButton("1 cell in the spreadsheet needs fixing");
  const gridOpened = page.waitForEvent("popup");

  await page.getByRole("link", { name: "“Aproved” isn't a status" }).click();

  await expect((await gridOpened).locator(":focus")).toHaveValue("Aproved");
});
