import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import App from "../../src/App";
import { MAYA_EMAIL, NEXT_WEEK } from "./scenario";

// Enough for pending promises and a few frames, and far below the first retry delay.
const STEP_MS = 50;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `trigger`, and lets the app finish reacting to it. */
export const runStep = async (trigger) => {
  await act(async () => {
    trigger();
  });
  await advanceTime(STEP_MS);
  await advanceTime(STEP_MS);
};

/** Of several matches, returns the topmost, which is the one in an open sheet. */
export const getButton = (name) => screen.getAllByRole("button", { name }).at(-1);

const pressElement = (element) => runStep(() => fireEvent.press(element));

export const pressButton = (name) => pressElement(getButton(name));

export const openTab = (name) => pressElement(screen.getByRole("tab", { name }));

export const chooseRadio = (name) => pressElement(screen.getByRole("radio", { name }));

export const typeText = (label, text) =>
  runStep(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const chooseOption = async (label, option) => {
  await pressElement(screen.getByLabelText(label));
  await pressElement(screen.getByLabelText(option));
};

export const pullToRefresh = () =>
  runStep(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], "refresh"));

export const setConnected = (phone, isConnected) =>
  runStep(() => phone.connection.emit(isConnected));

export const launchApp = async (phone) => {
  render(<App services={phone.services} />);
  await runStep(() => {});
};

export const relaunchApp = async (phone) => {
  screen.unmount();
  await launchApp(phone);
};

export const signIn = async (phone, email = MAYA_EMAIL) => {
  phone.services.authBrowser.openConsentPage.mockResolvedValue(
    `leavebook://auth?state=s&code=${email}`,
  );
  await pressButton("Sign in with Google");
};

const connectWorkbook = async (workbook) => {
  await pressButton("Connect by link or ID");
  await typeText("Link or ID", workbook.url);
  await pressButton("Connect");
};

export const connectAnotherWorkbook = async (workbook) => {
  await pressButton("Settings");
  await pressButton("Add or remove workbooks");
  await connectWorkbook(workbook);
};

/** Goes from first launch to the Leave tab. */
export const openWorkbook = async (phone, workbook, email) => {
  await launchApp(phone);
  await signIn(phone, email);
  await connectWorkbook(workbook);
};

export const fillRequest = async ({ startDate, endDate } = NEXT_WEEK) => {
  await pressButton("Request days off");
  await pressButton(/^Start date/);
  await typeText("Date picker", startDate);
  await pressButton(/^End date/);
  await typeText("Date picker", endDate);
};

export const submitRequest = async (range) => {
  await fillRequest(range);
  await pressButton(/^Send/);
};

export const cancelRequest = async () => {
  await pressButton(/15 – 19 Mar/);
  await pressButton("Cancel request");
  await pressButton("Cancel request");
};

export const signOut = async () => {
  await pressButton("Settings");
  await pressButton("Sign out");
  await pressButton("Sign out");
};
