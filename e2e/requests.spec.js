const dayjs = require("dayjs");
const { convertToSerial } = require("../dev/seed/stackClient");
const {
  expect,
  getNextWeekDate,
  listMailSubjects,
  NEXT_WEEK,
  test,
} = require("./support/fixtures");

const PENDING_REQUEST = { ...NEXT_WEEK, employeeId: "maya", type: "Annual", status: "Pending" };

test("an unused allowance is all remaining", async ({ page, openAsMaya }) => {
  await openAsMaya();

  for (const label of ["20 remaining", "Taken: 0", "Scheduled: 0", "Pending: 0"]) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
});

test("next week becomes a Pending row of 5 days", async ({ phone, page, openAsMaya, getEmail }) => {
  const spreadsheet = await openAsMaya();
  await phone.fillRequest(NEXT_WEEK);
  await expect(page.getByLabel("5 working days")).toBeVisible();

  await phone.tapButton("Send to Priya Nair");

  await expect(page.getByLabel("Pending: 5")).toBeVisible();
  await expect
    .poll(() => spreadsheet.readRecords("Requests"))
    .toMatchObject([{ days: 5, status: "Pending" }]);
  await expect.poll(() => listMailSubjects(getEmail("priya"))).toHaveLength(1);
});

test("a holiday is not counted", async ({ phone, page, openAsMaya }) => {
  const spreadsheet = await openAsMaya({
    holidays: [{ date: getNextWeekDate(3), name: "Founders' Day" }],
  });
  await phone.fillRequest(NEXT_WEEK);
  await expect(page.getByLabel("4 working days")).toBeVisible();

  await phone.tapButton("Send to Priya Nair");

  await expect.poll(() => spreadsheet.readRecords("Requests")).toMatchObject([{ days: 4 }]);
});

test("an overlapping range is blocked", async ({ phone, openAsMaya }) => {
  await openAsMaya({ requests: [PENDING_REQUEST] });

  await phone.fillRequest({ startDate: getNextWeekDate(4), endDate: getNextWeekDate(9) });

  await expect(phone.findText("Overlaps another request")).toBeVisible();
  await expect(phone.findButton("Send to Priya Nair")).toBeDisabled();
});

test("more days than remain are blocked", async ({ phone, openAsMaya }) => {
  await openAsMaya({ allowance: 2 });

  await phone.fillRequest({ ...NEXT_WEEK, endDate: getNextWeekDate(3) });

  await expect(phone.findText("Not enough days left")).toBeVisible();
  await expect(phone.findButton("Send to Priya Nair")).toBeDisabled();
});

test("a pending request is cancelled in the sheet", async ({ phone, page, openAsMaya }) => {
  const spreadsheet = await openAsMaya({ requests: [PENDING_REQUEST] });
  await phone.tapButton("Annual · 5 days");

  await phone.tapButton("Cancel request");
  await phone.confirmSheet("Cancel request");

  await expect(page.getByLabel("Pending: 0")).toBeVisible();
  await expect
    .poll(() => spreadsheet.readRecords("Requests"))
    .toMatchObject([{ status: "Cancelled" }]);
});

for (const timezoneId of ["America/Toronto", "Pacific/Auckland"]) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("the picked day reaches the sheet and the mail", async ({
      phone,
      openAsMaya,
      getEmail,
    }) => {
      const spreadsheet = await openAsMaya();
      const date = getNextWeekDate(2);
      const expectedText = dayjs(date).format("D MMM");
      await phone.fillRequest({ startDate: date, endDate: date });

      await phone.tapButton("Send to Priya Nair");

      await expect(phone.findButton(`${expectedText} Annual`)).toBeVisible();
      await expect
        .poll(() => listMailSubjects(getEmail("priya")))
        .toEqual([expect.stringContaining(expectedText)]);
      expect(await spreadsheet.readRecords("Requests")).toMatchObject([
        { startDate: convertToSerial(date) },
      ]);
    });
  });
}
