import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  cancelRequest,
  connectAnotherWorkbook,
  openWorkbook,
  pressButton,
  pullToRefresh,
  relaunchApp,
  setConnected,
  submitRequest,
} from "../../support/actions";
import { buildEmployee, buildRequest, createScenario } from "../../support/scenario";

const loseReply = (handleCall) => {
  handleCall();
};

const queueRequestOffline = async () => {
  const scenario = createScenario();
  await openWorkbook(scenario.phone, scenario.workbook);
  await setConnected(scenario.phone, false);
  await submitRequest();
  return scenario;
};

it("keeps a queued request pending across a restart", async () => {
  const { phone } = await queueRequestOffline();

  await relaunchApp(phone);

  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pending: 5")).toBeOnTheScreen();
});

it("sends a queued request once on reconnect", async () => {
  const { api, phone } = await queueRequestOffline();

  await setConnected(phone, true);

  expect(api.listCalls("append_request")).toHaveLength(1);
  expect(screen.queryByText("Waiting to send")).toBeNull();
});

it("just removes a cancelled request that never left the phone", async () => {
  const { phone, workbook } = await queueRequestOffline();

  await cancelRequest();
  await setConnected(phone, true);

  expect(workbook.requests).toEqual([]);
});

it("drops a request that now overlaps, with a message that survives a restart", async () => {
  const { phone, workbook } = await queueRequestOffline();
  workbook.addRequest(buildRequest({ endDate: "2027-03-16", days: 2 }));

  await setConnected(phone, true);
  await relaunchApp(phone);

  expect(screen.getByText(/15 – 19 Mar wasn't sent Overlaps another request/)).toBeOnTheScreen();
});

it("sends a cancellation before the request that reuses its days", async () => {
  const { phone, workbook } = createScenario();
  workbook.addRequest(buildRequest());
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);
  await cancelRequest();
  await submitRequest();

  await setConnected(phone, true);

  expect(workbook.requests.map(({ status }) => status)).toEqual(["Cancelled", "Pending"]);
});

it("shows a queued request beside a rejected row with the same dates", async () => {
  const { phone, workbook } = createScenario();
  workbook.addRequest(buildRequest({ status: "Rejected" }));
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);

  await submitRequest();

  expect(screen.getAllByText("15 – 19 Mar")).toHaveLength(2);
});

it("counts a request once when a sync brings it while it is still queued", async () => {
  const { api, phone, workbook } = createScenario();
  api.interceptors.append_request = loseReply;
  await openWorkbook(phone, workbook);
  await submitRequest();

  await pullToRefresh();

  expect(screen.getAllByText(/15 – 19 Mar/)).toHaveLength(1);
  expect(screen.getByLabelText("Pending: 5")).toBeOnTheScreen();
});

it("cancels on the server a request whose reply was lost", async () => {
  const { api, phone, workbook } = createScenario();
  await openWorkbook(phone, workbook);
  api.interceptors = { append_request: loseReply, get_snapshot: loseReply };
  await submitRequest();
  api.interceptors = {};

  await cancelRequest();

  expect(workbook.requests).toMatchObject([{ status: "Cancelled" }]);
});

it("waits for Retry-After before sending again", async () => {
  const { api, phone, workbook } = createScenario();
  api.failOperation("append_request", "rate_limited", { retryAfterSeconds: 20 });
  await openWorkbook(phone, workbook);
  await submitRequest();
  api.interceptors = {};

  await advanceTime(19_000);
  expect(workbook.requests).toHaveLength(0);

  await advanceTime(2_000);
  expect(workbook.requests).toHaveLength(1);
});

it("sends the queue of a workbook that is not active", async () => {
  const { api, phone, workbook } = createScenario();
  api.failOperation("append_request", "provider_unavailable");
  await openWorkbook(phone, workbook);
  await submitRequest();
  await connectAnotherWorkbook(api.addWorkbook({ title: "Café", staff: [buildEmployee("Maya")] }));
  api.interceptors = {};

  await relaunchApp(phone);

  expect(workbook.requests).toHaveLength(1);
});

it("tells the user when an approval came before the cancellation", async () => {
  const { phone, workbook } = createScenario();
  const request = workbook.addRequest(buildRequest());
  await openWorkbook(phone, workbook);
  await setConnected(phone, false);
  await cancelRequest();
  request.status = "Approved";

  await setConnected(phone, true);

  expect(screen.getByText(/wasn't cancelled It was already approved/)).toBeOnTheScreen();
});

it("removes a message when it is dismissed", async () => {
  const { api, phone } = await queueRequestOffline();
  api.failOperation("append_request", "no_working_days");
  await setConnected(phone, true);

  await pressButton("Dismiss");

  expect(screen.queryByText(/wasn't sent/)).toBeNull();
});

it("keeps a request waiting while access is view-only", async () => {
  const { api, phone } = await queueRequestOffline();
  api.failOperation("append_request", "workbook_read_only");

  await setConnected(phone, true);

  expect(screen.getByText("You can only view this spreadsheet")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
});
