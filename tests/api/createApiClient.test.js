import { createApiClient } from "../../src/api";
import { createTokenStore } from "../../src/features/auth";
import { createScenario, MAYA_EMAIL } from "../support/scenario";

const createClient = async (httpConfig) => {
  const { api, phone, workbook } = createScenario();
  const tokenStore = createTokenStore(phone.services.secureStore);
  await tokenStore.saveTokens(api.createSession(MAYA_EMAIL));
  const onSessionExpired = jest.fn();
  const client = createApiClient({
    httpConfig: httpConfig ?? phone.services.httpConfig,
    tokenStore,
    onSessionExpired,
  });
  return {
    api,
    tokenStore,
    onSessionExpired,
    getSnapshot: () => client.get(`/workbooks/${workbook.id}/snapshot`),
  };
};

it("shares one refresh between concurrent calls", async () => {
  const { api, getSnapshot } = await createClient();
  api.usersByAccessToken.clear();

  await Promise.all([getSnapshot(), getSnapshot(), getSnapshot()]);

  expect(api.listCalls("refresh_session")).toHaveLength(1);
});

it("keeps the session when the refresh cannot reach the server", async () => {
  const { api, getSnapshot, onSessionExpired } = await createClient();
  api.usersByAccessToken.clear();
  api.interceptors.refresh_session = () => null;

  await expect(getSnapshot()).rejects.toMatchObject({ code: "unreachable" });
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it("aborts a call whose session has ended", async () => {
  const { getSnapshot, tokenStore } = await createClient();
  const call = getSnapshot();

  tokenStore.clearTokens();

  await expect(call).rejects.toMatchObject({ code: "aborted" });
});

it("treats the page of a captive portal as no reply", async () => {
  const adapter = async (config) => ({
    status: 200,
    headers: {},
    data: "<html>Wi-Fi</html>",
    config,
  });
  const { getSnapshot } = await createClient({ adapter });

  await expect(getSnapshot()).rejects.toMatchObject({ code: "unreachable" });
});
