const dayjs = require("dayjs");
const { TEST_LOGINS } = require("./demoStaff");
const buildDemoWorkbooks = require("./demoWorkbooks");
const { createStackClient } = require("./stackClient");

const seedDemo = async (profile) => {
  const stack = createStackClient(profile);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await stack.google.put("/dev/logins", TEST_LOGINS);
  for (const workbook of Object.values(buildDemoWorkbooks(dayjs().format("YYYY-MM-DD")))) {
    await stack.createWorkbook({ ...workbook, timeZone });
  }
};

module.exports = seedDemo;
