const { test: baseTest, expect } = require("@playwright/test");
const dayjs = require("dayjs");
const utc = require("dayjs/plugin/utc");
const { createStackClient } = require("../../dev/seed/stackClient");
const { E2E_PROFILE } = require("../../dev/stack/profiles");
const Phone = require("./Phone");

dayjs.extend(utc);

const stack = createStackClient(E2E_PROFILE);

const addToToday = (dayCount) => dayjs.utc().add(dayCount, "day").format("YYYY-MM-DD");

/** `weekday` is 1 for Monday. */
const getNextWeekDate = (weekday) => addToToday(7 + weekday - (dayjs.utc().day() || 7));

const NEXT_WEEK = { startDate: getNextWeekDate(1), endDate: getNextWeekDate(5) };

const test = baseTest.extend({
  async phone({ page, locale }, provide) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    await page.goto("/");
    await provide(new Phone(page, locale.slice(0, 2)));
    expect(pageErrors).toEqual([]);
  },

  /** Gives each test its own email domain, and with it its own accounts and mail. */
  async getEmail({}, provide, { testId }) {
    await provide((name) => `${name}@${testId}.example`);
  },

  /** Creates a workbook that Priya owns, and in which she approves for Maya. */
  async createCompany({ getEmail }, provide) {
    await provide(async ({ title = "Acme", allowance = 20, colleagues = [], ...tabs } = {}) => {
      const staff = [
        { employeeId: "priya", fullName: "Priya Nair", annualAllowance: 20 },
        {
          employeeId: "maya",
          fullName: "Maya Lindqvist",
          approverId: "priya",
          annualAllowance: allowance,
        },
        ...colleagues,
      ].map((employee) => ({ email: getEmail(employee.employeeId), ...employee }));
      const spreadsheet = await stack.createWorkbook({ title, staff, ...tabs });
      // Keeps next week inside the current leave year, whatever the date of the run.
      await spreadsheet.setCell("Settings", 2, "yearStart", addToToday(-60));
      return spreadsheet;
    });
  },

  async openAsMaya({ phone, createCompany, getEmail }, provide) {
    await provide(async (options) => {
      const spreadsheet = await createCompany(options);
      await phone.openWorkbook(getEmail("maya"), spreadsheet);
      return spreadsheet;
    });
  },
});

const listMailSubjects = async (email) => {
  const { data: mails } = await stack.google.get("/dev/mail");
  return mails.filter(({ to }) => to.includes(email)).map(({ subject }) => subject);
};

module.exports = { addToToday, expect, getNextWeekDate, listMailSubjects, NEXT_WEEK, stack, test };
