import { fireEvent, screen } from "@testing-library/react-native";
import {
  connectAnotherWorkbook,
  openWorkbook,
  pressButton,
  pullToRefresh,
  relaunchApp,
  runStep,
} from "../../support/actions";
import { buildEmployee, buildRequest, createScenario } from "../../support/scenario";

const syncDecision = async (status) => {
  const scenario = createScenario();
  const request = scenario.workbook.addRequest(buildRequest());
  await openWorkbook(scenario.phone, scenario.workbook);
  request.status = status;
  await pullToRefresh();
  return { ...scenario, request, showNotification: scenario.phone.services.notifications.show };
};

it("shows an approval as scheduled after pull-to-refresh", async () => {
  await syncDecision("Approved");

  expect(screen.getByRole("button", { name: /15 – 19 Mar/ })).toHaveTextContent(/Approved/);
  expect(screen.getByLabelText("Scheduled: 5")).toBeOnTheScreen();
});

it.each(["Approved", "Rejected"])("notifies once of a change to %s", async (status) => {
  const { phone, showNotification } = await syncDecision(status);

  await relaunchApp(phone);

  expect(showNotification.mock.calls).toMatchObject([
    [{ title: `Your request was ${status.toLowerCase()}`, body: "15 – 19 Mar · 5 days" }],
  ]);
});

it("does not notify again when the row moves", async () => {
  const { request, showNotification } = await syncDecision("Approved");
  Object.assign(request, { requestId: "row-9", rowNumber: 9 });

  await pullToRefresh();

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it("does not notify of history at the first sync", async () => {
  const { phone, workbook } = createScenario();
  workbook.addRequest(buildRequest({ status: "Approved" }));

  await openWorkbook(phone, workbook);

  expect(phone.services.notifications.show).not.toHaveBeenCalled();
});

it("does not notify when switched off", async () => {
  const { phone, workbook } = createScenario();
  const request = workbook.addRequest(buildRequest());
  await openWorkbook(phone, workbook);
  await pressButton("Settings");
  fireEvent(screen.getByLabelText("Notifications"), "valueChange", false);
  request.status = "Approved";

  await pressButton(/Sync now/);

  expect(phone.services.notifications.show).not.toHaveBeenCalled();
});

it("opens the request of a tapped notification in its own workbook", async () => {
  const { api, phone, showNotification } = await syncDecision("Approved");
  await connectAnotherWorkbook(api.addWorkbook({ title: "Café", staff: [buildEmployee("Maya")] }));

  await runStep(() => phone.notificationTap.emit(showNotification.mock.lastCall[0].data));

  expect(screen.getByText("15 – 19 Mar 2027")).toBeOnTheScreen();
});

it("opens the request of the notification that launched the app", async () => {
  const { phone, showNotification } = await syncDecision("Approved");
  await runStep(() => phone.notificationTap.emit(showNotification.mock.lastCall[0].data));

  await relaunchApp(phone);

  expect(screen.getByText("15 – 19 Mar 2027")).toBeOnTheScreen();
});
