import { screen } from "@testing-library/react-native";
import { SectionedList } from "../../../src/components";
import {
  advanceTime,
  getButton,
  openTab,
  openWorkbook,
  pressButton,
  pullToRefresh,
  relaunchApp,
  runStep,
  setConnected,
  submitRequest,
} from "../../support/actions";
import { createScenario } from "../../support/scenario";

const returnToForeground = async (phone) => {
  await runStep(() => phone.foreground.emit(false));
  await runStep(() => phone.foreground.emit(true));
};

it.each([
  ["opening a tab", () => openTab("Directory"), undefined],
  ["pull-to-refresh", pullToRefresh, "no-cache"],
  ["returning to the foreground", returnToForeground, "no-cache"],
  ["five minutes passing", () => advanceTime(5 * 60_000), "no-cache"],
])("syncs on %s", async (_, triggerSync, expectedCacheControl) => {
  const { api, phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  api.calls = [];

  await triggerSync(phone);

  expect(api.calls.map(({ headers }) => headers["Cache-Control"])).toStrictEqual([
    expectedCacheControl,
  ]);
});

it("opens offline into cached data with the time of the last sync", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);

  await relaunchApp(phone);

  expect(screen.getByLabelText("20 remaining")).toBeOnTheScreen();
  expect(screen.getByText(/You're offline. Last synced today at/)).toBeOnTheScreen();
});

it("starts and submits while the server never replies", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  phone.services.httpConfig.adapter = () => new Promise(() => {});
  await relaunchApp(phone);

  await submitRequest();

  expect(screen.getByLabelText("Pending: 5")).toBeOnTheScreen();
});

it("re-renders no list after an unchanged sync", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook, "priya@acme.example");
  for (const name of ["Who's off", "Directory", "Team"]) await openTab(name);
  const listProps = () => screen.UNSAFE_getAllByType(SectionedList).map(({ props }) => props);
  const earlierProps = listProps();

  await pullToRefresh();

  expect(listProps().filter((props) => earlierProps.includes(props))).toHaveLength(4);
});

it("ignores a slow snapshot that predates a write", async () => {
  const { api, phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  workbook.holidays.push({ date: "2027-12-25", name: "Christmas" });
  const delayedReplies = [];
  api.interceptors.get_snapshot = (handleCall) => {
    const reply = handleCall();
    return new Promise((resolve) => delayedReplies.push(() => resolve(reply)));
  };
  await pullToRefresh();
  await submitRequest();

  await runStep(delayedReplies[0]);

  expect(screen.getByText("15 – 19 Mar")).toBeOnTheScreen();
});

it("recovers by itself from a server error at the first load", async () => {
  const { api, phone, workbook } = createScenario();
  api.failOperation("get_snapshot", "provider_unavailable");
  await openWorkbook(phone, workbook);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  api.interceptors = {};

  await advanceTime(3_000);

  expect(screen.getByLabelText("20 remaining")).toBeOnTheScreen();
});

it("offers to remove an unavailable workbook", async () => {
  const { api, phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  api.workbooks = [];
  await pullToRefresh();

  await pressButton("Remove");
  await pressButton("Remove");

  expect(screen.getByText("No workbook yet")).toBeOnTheScreen();
});

it.each([
  [
    "layout",
    { reason: "missing_column", tab: "Staff", column: "employeeId" },
    /no “Employee ID” column/,
  ],
  ["row_limit_exceeded", { tab: "Requests", limit: 50_000 }, /50,000 rows. Move old rows/],
])("turns read-only on %s", async (code, details, expectedText) => {
  const { api, phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  api.failOperation("get_snapshot", code, details);

  await pullToRefresh();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getButton("Request days off")).toBeDisabled();
});

it("leads to the spreadsheet when its first load exceeds a row limit", async () => {
  const { api, phone, workbook } = createScenario();
  api.failOperation("get_snapshot", "row_limit_exceeded", { tab: "Requests", limit: 50_000 });
  await openWorkbook(phone, workbook);

  await pressButton("Open in spreadsheet");

  expect(phone.services.links.openUrl).toHaveBeenCalledWith("https://sheets.example/workbook-1");
});
