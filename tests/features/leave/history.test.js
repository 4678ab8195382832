import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  chooseRadio,
  openWorkbook,
  pressButton,
  setConnected,
  submitRequest,
} from "../../support/actions";
import { buildRequest, createScenario } from "../../support/scenario";

it("filters the history by status", async () => {
  const { phone, workbook } = createScenario();
  workbook.addRequest(buildRequest());
  workbook.addRequest(
    buildRequest({ startDate: "2027-04-12", endDate: "2027-04-16", status: "Rejected" }),
  );
  await openWorkbook(phone, workbook);

  await chooseRadio("Rejected");

  expect(screen.getByText("12 – 16 Apr")).toBeOnTheScreen();
  expect(screen.queryByText("15 – 19 Mar")).toBeNull();
});

it("groups the history by leave year", async () => {
  const { phone, workbook } = createScenario();
  for (const date of ["2026-06-01", "2028-02-07", "2027-02-01", "2027-06-07"]) {
    workbook.addRequest(buildRequest({ startDate: date, endDate: date, days: 1 }));
  }

  await openWorkbook(phone, workbook);

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual([
    "Hello, Maya",
    "Upcoming",
    "Upcoming in 2028",
    "Earlier in 2027",
    "2026",
  ]);
});

it("shows the decision date and the approver's note", async () => {
  const { phone, workbook } = createScenario();
  workbook.addRequest(
    buildRequest({ status: "Rejected", decidedAt: "2027-03-08", approverNote: "Launch week" }),
  );
  await openWorkbook(phone, workbook);

  await pressButton(/15 – 19 Mar/);

  expect(screen.getByText("Mon 8 Mar 2027")).toBeOnTheScreen();
  expect(screen.getByText("Launch week")).toBeOnTheScreen();
});

it("says when the approver was not notified", async () => {
  const { phone, workbook } = createScenario();
  workbook.isMailWorking = false;
  await openWorkbook(phone, workbook);

  await submitRequest();

  expect(screen.getByText(/Approver not notified/)).toBeOnTheScreen();
});

it("moves ended leave to taken at the spreadsheet's midnight, offline too", async () => {
  const { phone, workbook } = createScenario();
  jest.setSystemTime(new Date("2027-03-19T23:59:00+13:00"));
  workbook.settings.timeZone = "Pacific/Auckland";
  workbook.addRequest(buildRequest({ status: "Approved" }));
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);
  expect(screen.getByLabelText("Taken: 0")).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByLabelText("Taken: 5")).toBeOnTheScreen();
});
