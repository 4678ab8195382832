const buildProfile = ({ storageProfile, host, firstPort, previewPort }) => ({
  storageProfile,
  host,
  apiPort: firstPort,
  googlePort: firstPort + 1,
  smtpPort: firstPort + 2,
  previewPort,
  apiUrl: `http://${host}:${firstPort}`,
  googleUrl: `http://${host}:${firstPort + 1}`,
  previewUrl: `http://localhost:${previewPort}`,
});

const DEV_PROFILE = buildProfile({
  host: process.env.DEV_HOST || "127.0.0.1",
  firstPort: 8000,
  previewPort: 8082,
});

// Has its own ports and databases, so the end-to-end tests can run beside `npm run dev`.
const E2E_PROFILE = buildProfile({
  storageProfile: "e2e",
  host: "127.0.0.1",
  firstPort: 8100,
  previewPort: 8182,
});

module.exports = { DEV_PROFILE, E2E_PROFILE };
