// `npm run dev`: starts every process, seeds the demo data and prints the addresses.
// With `--e2e`, starts the stack of the end-to-end tests instead.
const { setTimeout: sleep } = require("node:timers/promises");
const { concurrently } = require("concurrently");
const seedDemo = require("../seed/seedDemo");
const { listAppCommands, listServerCommands, METRO_PORT } = require("./commands");
const { DEV_PROFILE, E2E_PROFILE } = require("./profiles");

const START_TIMEOUT_MS = 360_000;

const waitForUrl = async (url) => {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline) throw new Error(`${url} did not answer in ${START_TIMEOUT_MS} ms`);
    await sleep(250);
  }
};

const seedAndAnnounce = async (profile) => {
  const { apiUrl, googleUrl, previewUrl, host } = profile;
  await Promise.all([`${apiUrl}/health`, googleUrl].map(waitForUrl));
  await seedDemo(profile);
  await waitForUrl(previewUrl);
  console.log(`
Leavebook is ready. Ctrl-C stops everything.

  App in the browser   ${previewUrl}
  Fake Google          ${googleUrl}   test logins, spreadsheets and mail
  API                  ${apiUrl}
  Metro, for a phone   http://${host}:${METRO_PORT}
`);
};

const startStack = async () => {
  const isE2e = process.argv.includes("--e2e");
  const profile = isE2e ? E2E_PROFILE : DEV_PROFILE;
  const { commands, result } = concurrently(
    [...listServerCommands(profile), ...listAppCommands(profile, { isBuilt: isE2e })],
    { killOthersOn: ["success", "failure"], prefixColors: ["auto"] },
  );
  try {
    await Promise.race([result, seedAndAnnounce(profile).then(() => result)]);
  } finally {
    commands.forEach((command) => command.kill());
    await Promise.allSettled([result]);
  }
};

startStack().then(
  () => process.exit(0),
  (error) => {
    // A child process that failed has already printed its reason.
    if (error instanceof Error && !error.status) console.error(error.message);
    process.exit(1);
  },
);
