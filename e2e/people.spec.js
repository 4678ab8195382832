const { FERNHILL_STAFF } = require("../dev/seed/demoStaff");
const { addToToday, expect, test } = require("./support/fixtures");

// With Priya and Maya, these make 30 people.
const COLLEAGUES = FERNHILL_STAFF.slice(2);

test("a colleague who is off today is listed and badged", async ({ phone, openAsMaya }) => {
  const absence = {
    employeeId: "ben",
    startDate: addToToday(-1),
    endDate: addToToday(1),
    type: "Sick",
    status: "Approved",
  };
  await openAsMaya({ colleagues: COLLEAGUES, requests: [absence] });

  await phone.openTab("Who's off");
  await expect(phone.findButton("Ben Carter Back")).toBeVisible();

  await phone.openTab("Directory");
  await expect(phone.findButton("Ben Carter Illustrator Off today")).toBeVisible();
});

test("a search by position lists only matches", async ({ phone, page, openAsMaya }) => {
  await openAsMaya({ colleagues: COLLEAGUES });
  await phone.openTab("Directory");

  await page.getByRole("searchbox").fill("PORT SPECIAL");

  await expect(phone.findText("2 people")).toBeVisible();
  await expect(page.getByRole("button", { name: "Support specialist" })).toHaveCount(2);
});

test("a contact's call and email go to the phone", async ({ phone, page, openAsMaya }) => {
  await openAsMaya({ colleagues: COLLEAGUES });
  const openedUrls = [];
  await page.exposeFunction("open", (url) => openedUrls.push(url));
  await phone.openTab("Directory");
  await phone.tapButton("Chloé Dubois");

  await phone.tapButton("Call");
  await phone.tapButton("Email");

  await expect(phone.findText("+44 (0)7700 900-123")).toBeVisible();
  await expect
    .poll(() => openedUrls)
    .toEqual(["tel:+447700900123", "mailto:chloe@fernhill.example"]);
});

test("switching workbook changes the data", async ({ phone, page, openAsMaya, createCompany }) => {
  await openAsMaya({ colleagues: COLLEAGUES });
  const secondSpreadsheet = await createCompany({ title: "Harbour", allowance: 12 });
  await phone.tapButton("Settings");
  await phone.tapButton("Add or remove workbooks");
  await phone.submitWorkbookForm("connect", secondSpreadsheet.id);
  await expect(page.getByLabel("12 remaining")).toBeVisible();

  await phone.tapButton("Settings");
  await phone.chooseOption("Switch workbook", "Acme");

  await expect(page.getByLabel("20 remaining")).toBeVisible();
  await phone.openTab("Directory");
  await expect(phone.findText("30 people")).toBeVisible();
});
