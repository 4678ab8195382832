import { screen } from "@testing-library/react-native";
import {
  chooseRadio,
  getButton,
  launchApp,
  openWorkbook,
  pressButton,
  relaunchApp,
} from "../../support/actions";
import { createScenario } from "../../support/scenario";

it("starts in the first supported language of the device", async () => {
  const { phone } = createScenario();
  phone.services.locale.getLanguageTags = () => ["ca-ES", "es-ES", "en-GB"];

  await launchApp(phone);

  expect(getButton("Iniciar sesión con Google")).toBeOnTheScreen();
});

it("keeps the chosen language across a restart", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await pressButton("Settings");
  await pressButton(/Language/);

  await chooseRadio("Tiếng Việt");
  await relaunchApp(phone);

  expect(screen.getByLabelText("20 còn lại")).toBeOnTheScreen();
});

it("leads to system settings when notifications are denied", async () => {
  const { phone, workbook } = createScenario();
  phone.services.notifications.getPermission.mockResolvedValue("denied");
  await openWorkbook(phone, workbook);
  await pressButton("Settings");

  await pressButton(/blocks Leavebook's notifications/);

  expect(phone.services.links.openSystemSettings).toHaveBeenCalled();
});
