const { randomUUID } = require("node:crypto");
const { expect, listMailSubjects, NEXT_WEEK, stack, test } = require("./support/fixtures");

test("a request made offline is sent once on reconnect", async ({ phone, context, openAsMaya }) => {
  const spreadsheet = await openAsMaya();
  await context.setOffline(true);
  await phone.fillRequest(NEXT_WEEK);
  await phone.tapButton("Send to Priya Nair");
  await expect(phone.findText("Waiting to send")).toBeVisible();

  await context.setOffline(false);

  await expect(phone.findButton("5 days Pending")).toBeVisible();
  expect(await spreadsheet.readRecords("Requests")).toHaveLength(1);
});

for (const [moment, isDelivered] of [
  ["before", false],
  ["after", true],
]) {
  test(`an app killed ${moment} sending makes one row`, async ({ phone, page, openAsMaya }) => {
    const spreadsheet = await openAsMaya();
    const appendCall = new Promise((resolve) => page.route("**/requests", resolve, { times: 1 }));
    await phone.fillRequest(NEXT_WEEK);
    await phone.tapButton("Send to Priya Nair");
    const route = await appendCall;
    if (isDelivered) await route.fetch();

    await page.reload();

    await phone.tapButton("5 days Pending");
    await expect(phone.findText("Priya Nair notified")).toBeVisible();
    expect(await spreadsheet.readRecords("Requests")).toHaveLength(1);
  });
}

test("an approval in the sheet arrives by itself", async ({
  phone,
  page,
  openAsMaya,
  getEmail,
}) => {
  const spreadsheet = await openAsMaya();
  await phone.fillRequest(NEXT_WEEK);
  await phone.tapButton("Send to Priya Nair");
  await phone.tapButton("5 days Pending");
  await expect(phone.findText("Priya Nair notified")).toBeVisible();
  await phone.goBack();

  await spreadsheet.setCell("Requests", 2, "status", "Approved");

  await expect(phone.findButton("Your request was approved")).toBeVisible();
  await expect(phone.findButton("5 days Approved")).toBeVisible();
  await expect(page.getByLabel("Scheduled: 5")).toBeVisible();
  await expect
    .poll(() => listMailSubjects(getEmail("maya")))
    .toEqual([expect.stringContaining("approved")]);
});

test("a new request reaches the approver's Team tab", async ({
  phone,
  createCompany,
  getEmail,
}) => {
  const spreadsheet = await createCompany();
  await phone.openWorkbook(getEmail("priya"), spreadsheet);
  await phone.openTab("Team");
  await expect(phone.findText("Nothing to decide")).toBeVisible();
  const maya = await stack.signIn(getEmail("maya"));

  await maya.post(`/workbooks/${spreadsheet.id}/requests`, {
    ...NEXT_WEEK,
    requestId: randomUUID(),
    type: "Annual",
  });

  await expect(phone.findButton("Open in spreadsheet · row 2")).toBeVisible();
});

test("a synced row that is still queued counts once", async ({ phone, page, openAsMaya }) => {
  await openAsMaya();
  await page.route("**/requests", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.fillRequest(NEXT_WEEK);

  await phone.tapButton("Send to Priya Nair");

  await expect(phone.findButton("5 days Pending")).toBeVisible();
  await expect(page.getByRole("button", { name: "Annual · 5 days" })).toHaveCount(1);
  await expect(page.getByLabel("Pending: 5")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("the next account sends nothing of the previous", async ({
  phone,
  page,
  context,
  openAsMaya,
  getEmail,
}) => {
  const spreadsheet = await openAsMaya();
  await context.setOffline(true);
  await phone.fillRequest(NEXT_WEEK);
  await phone.tapButton("Send to Priya Nair");
  await phone.tapButton("Settings");
  await phone.tapButton("Sign out");
  await phone.confirmSheet("Sign out");
  await context.setOffline(false);

  await phone.openWorkbook(getEmail("priya"), spreadsheet);

  await expect(page.getByLabel("Pending: 0")).toBeVisible();
  expect(await spreadsheet.readRecords("Requests")).toEqual([]);
});
