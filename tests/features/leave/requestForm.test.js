import { fireEvent, screen } from "@testing-library/react-native";
import {
  chooseOption,
  fillRequest,
  getButton,
  openWorkbook,
  pressButton,
  runStep,
  submitRequest,
  typeText,
} from "../../support/actions";
import { buildRequest, createScenario, NEXT_WEEK } from "../../support/scenario";

it("submits the chosen dates, type and note", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await fillRequest();
  await chooseOption("Type", "Unpaid");
  await typeText("Note (optional)", "Moving flat");

  await pressButton("Send to Priya Nair");

  expect(workbook.requests).toMatchObject([{ ...NEXT_WEEK, type: "Unpaid", note: "Moving flat" }]);
});

it("submits once on a double tap", async () => {
  const { api, phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await fillRequest();
  const sendButton = getButton(/^Send/);

  await runStep(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(api.listCalls("append_request")).toHaveLength(1);
});

it("warns of a colleague's absence without blocking", async () => {
  const { phone, workbook } = createScenario();
  workbook.addRequest(buildRequest({ employeeId: "ben", status: "Approved" }));
  workbook.addRequest(buildRequest({ employeeId: "priya", status: "Approved" }));
  await openWorkbook(phone, workbook);

  await fillRequest();

  expect(screen.getByText("Ben Carter from your team is off 15 – 19 Mar")).toBeOnTheScreen();
  expect(getButton(/^Send/)).toBeEnabled();
});

it("names each leave year that it charges", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);

  await fillRequest({ startDate: "2027-12-30", endDate: "2028-01-05" });

  expect(screen.getByLabelText("18 left in 2027")).toBeOnTheScreen();
  expect(screen.getByLabelText("17 left in 2028")).toBeOnTheScreen();
});

it("asks before discarding a typed note", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  await pressButton("Request days off");
  await typeText("Note (optional)", "Moving flat");

  await pressButton("Close");

  expect(screen.getByText("Discard this request?")).toBeOnTheScreen();
});

it("stays open when the request cannot be stored", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  jest.spyOn(console, "warn").mockImplementation();
  phone.services.storage.multiSet = () => Promise.reject(new Error("disk full"));

  await submitRequest();

  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(getButton(/^Send/)).toBeEnabled();
});

it("asks for the notification permission after a request", async () => {
  const { phone, workbook } = createScenario();
  phone.services.notifications.getPermission.mockResolvedValue("undetermined");
  await openWorkbook(phone, workbook);

  await submitRequest();

  expect(phone.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it("counts one day over the weekend of a clock change", async () => {
  const { phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);

  await fillRequest({ startDate: "2027-03-27", endDate: "2027-03-29" });

  expect(screen.getByLabelText("1 working day")).toBeOnTheScreen();
});
