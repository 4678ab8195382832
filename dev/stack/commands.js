const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { parseEnv } = require("node:util");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const METRO_PORT = 8081;

/** Migrates the database and returns the server's settings. Throws if MySQL or Redis is down. */
const prepareServerEnvironment = ({ apiUrl, googleUrl, smtpPort, previewUrl, storageProfile }) => {
  const options = ["--api-url", apiUrl, "--google-url", googleUrl, "--smtp-port", String(smtpPort)];
  if (storageProfile) options.push("--profile", storageProfile);
  const output = execFileSync("poetry", ["run", "python", "-m", "dev", ...options], {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
  });
  return {
    ...parseEnv(output.toString()),
    APP_REDIRECT_URIS: JSON.stringify(["leavebook://auth", `${previewUrl}/`]),
    CORS_ORIGINS: JSON.stringify([previewUrl]),
    // Every test login comes from this one address.
    SIGN_IN_CALLS_PER_MINUTE: process.env.SIGN_IN_CALLS_PER_MINUTE ?? "1000",
  };
};

const listServerCommands = (profile) => {
  const { host, apiPort, googlePort, smtpPort } = profile;
  const env = prepareServerEnvironment(profile);
  const celery = "celery --quiet --app leavebook.worker";
  return Object.entries({
    google: `python -m dev.fake_google --host ${host} --port ${googlePort} --smtp-port ${smtpPort}`,
    api: `uvicorn --factory leavebook.main:create_app --host ${host} --port ${apiPort} --log-level warning`,
    worker: `${celery} worker --pool threads --concurrency 8 --without-mingle`,
    scheduler: `${celery} beat --scheduler celery.beat:Scheduler`,
  }).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
};

/** The end-to-end tests use a production build of the preview, and need no Metro for a phone. */
const listAppCommands = ({ apiUrl, previewPort }, { isBuilt }) => {
  const env = {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  };
  const commands = isBuilt
    ? {
        preview: `expo export --platform web dev/preview && expo serve dev/preview/dist --port ${previewPort}`,
      }
    : {
        metro: `expo start --dev-client --port ${METRO_PORT} ${process.env.DEV_HOST ? "--lan" : "--localhost"}`,
        preview: `expo start dev/preview --port ${previewPort} --localhost`,
      };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    cwd: ROOT_DIRECTORY,
    env,
  }));
};

module.exports = { METRO_PORT, listServerCommands, listAppCommands };
