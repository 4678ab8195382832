import { screen } from "@testing-library/react-native";
import { getDialableNumber } from "../../../src/features/directory/lib/contactUrls";
import { getButton, openTab, openWorkbook, pressButton } from "../../support/actions";
import { createScenario } from "../../support/scenario";

const openContact = async (name) => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await openTab("Directory");
  await pressButton(name);
  return phone.services;
};

it.each([
  ["+44 (0)7700 900-123", "+447700900123"],
  ["(+84) 91 234 5678", "+84912345678"],
  ["(415) 555.0100 ext. 12", "4155550100"],
  ["0171/2345678", "01712345678"],
  ["07700 900123 / 07700 900124", "07700900123"],
  ["ask reception", ""],
])("dials %p as %p", (text, expectedNumber) => {
  expect(getDialableNumber(text)).toBe(expectedNumber);
});

it("hands a text message to the phone", async () => {
  const { links } = await openContact(/Ben Carter/);

  await pressButton("Text");

  expect(links.openUrl).toHaveBeenCalledWith("sms:07700900123");
});

it("copies a field", async () => {
  const { copyText } = await openContact(/Ben Carter/);

  await pressButton("Copy Email");

  expect(copyText).toHaveBeenCalledWith("ben@acme.example");
});

it("disables calling without a number", async () => {
  await openContact(/Priya Nair/);

  expect(getButton("Call")).toBeDisabled();
});

it("says so when the phone has no app for an action", async () => {
  const { links } = await openContact(/Ben Carter/);
  links.openUrl.mockRejectedValue(new Error("no handler"));

  await pressButton("Call");

  expect(screen.getByText("No app on this phone can do that")).toBeOnTheScreen();
});

it("opens the superior's contact on top", async () => {
  await openContact(/Ben Carter/);

  await pressButton(/Priya Nair/);
  expect(screen.getByText("priya@acme.example")).toBeOnTheScreen();

  await pressButton("Back");
  expect(screen.getByText("ben@acme.example")).toBeOnTheScreen();
});
