const { expect, listMailSubjects, NEXT_WEEK, test } = require("./support/fixtures");
const Phone = require("./support/Phone");

const buildStaffFile = (getEmail) => {
  const rows = Array.from(
    { length: 59 },
    (_, index) => `Person ${index};${getEmail(`person${index}`)};Sam`,
  );
  return {
    name: "staff.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(["Name;Email;Manager", ...rows].join("\n")),
  };
};

test("a company goes from first launch to its first request", async ({
  phone,
  page,
  browser,
  getEmail,
}) => {
  await test.step("the owner creates the workbook", async () => {
    await phone.signIn(getEmail("sam"));
    await phone.submitWorkbookForm("create", "Newco");
    await phone.tapButton("Get your team started");
  });

  await test.step("the owner imports the staff", async () => {
    await phone.tapButton("Add your staff");
    await phone.chooseFile(buildStaffFile(getEmail));
    await phone.tapButton("Import 59 people");
    await expect(phone.findButton("Add your staff 60 people")).toBeVisible();
  });

  await test.step("the owner adds the holidays", async () => {
    await phone.tapButton("Add public holidays");
    await phone.chooseOption("Country", "United Kingdom", { isSearchable: true });
    await phone.chooseOption("Region", "England");
    await phone.tapButton(/Add \d+ holidays/);
    await expect(phone.findButton(/\d+ in this leave year/)).toBeVisible();
  });

  const joinUrl = await test.step("the owner invites everyone", async () => {
    await phone.tapButton("Invite everyone");
    await phone.tapButton("Invite 59 people");
    await phone.confirmSheet("Invite 59 people");
    await expect(phone.findText("Everyone is invited")).toBeVisible();
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await phone.tapButton("Share the link");
    await expect(phone.findText("Copied")).toBeVisible();
    return (await page.evaluate(() => navigator.clipboard.readText())).split(" ").at(-1);
  });

  await test.step("a colleague follows the link and asks for a week off", async () => {
    const colleague = new Phone(await browser.newPage());
    await colleague.page.goto(`/#${new URL(joinUrl).pathname}`);
    await colleague.signIn(getEmail("person58"));
    await colleague.confirmSheet("Connect");
    await colleague.fillRequest(NEXT_WEEK);
    await colleague.tapButton("Send to Sam");

    await expect
      .poll(() => listMailSubjects(getEmail("sam")))
      .toEqual([expect.stringContaining("Person 58 asks")]);
    await colleague.page.close();
  });
});
