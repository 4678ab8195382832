import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import {
  getButton,
  launchApp,
  openWorkbook,
  pressButton,
  setConnected,
  signIn,
  signOut,
  submitRequest,
} from "../../support/actions";
import { createScenario, MAYA_EMAIL } from "../../support/scenario";

const expireSessionWithQueuedRequest = async ({ api, phone, workbook }) => {
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);
  await submitRequest();
  api.endSessions(MAYA_EMAIL);
  await setConnected(phone, true);
};

it("offers a retry when access is denied", async () => {
  const { phone } = createScenario();
  phone.services.authBrowser.openConsentPage.mockResolvedValue(
    "leavebook://auth?state=s&error=access_denied",
  );
  await launchApp(phone);

  await pressButton("Sign in with Google");

  expect(screen.getByText(/can't work without spreadsheet access/)).toBeOnTheScreen();
  expect(getButton("Try again")).toBeEnabled();
});

it("sends the queue once the expired account signs in again", async () => {
  const scenario = createScenario();
  await expireSessionWithQueuedRequest(scenario);

  await signIn(scenario.phone);

  expect(scenario.workbook.requests).toMatchObject([{ employeeId: "maya" }]);
});

it("shows and sends nothing of the previous account", async () => {
  const scenario = createScenario();
  await expireSessionWithQueuedRequest(scenario);

  await signIn(scenario.phone, "ben@acme.example");

  expect(screen.getByText("No workbook yet")).toBeOnTheScreen();
  expect(scenario.workbook.requests).toEqual([]);
});

it("warns before signing out with an unsent request", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);
  await submitRequest();
  await pressButton("Settings");

  await pressButton("Sign out");

  expect(screen.getByText("1 change hasn't been sent and will be lost.")).toBeOnTheScreen();
});

it("leaves nothing of the account on the phone after sign-out", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);

  await signOut();

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).not.toMatch(/maya|acme|workbook-1/i);
  expect(phone.secrets.size).toBe(0);
});
