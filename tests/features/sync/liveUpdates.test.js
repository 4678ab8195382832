import { screen } from "@testing-library/react-native";
import { advanceTime, openWorkbook, runStep, signOut } from "../../support/actions";
import { buildRequest, createScenario } from "../../support/scenario";

const openSocket = async () => {
  const scenario = createScenario();
  await openWorkbook(scenario.phone, scenario.workbook);
  const [socket] = scenario.phone.sockets;
  await runStep(socket.onopen);
  return { ...scenario, socket };
};

it("sends the token as a message, not in the URL", async () => {
  const { api, socket } = await openSocket();

  expect(socket.url).toBe("wss://api.example/workbooks/workbook-1/events");
  expect(socket.send).toHaveBeenCalledWith([...api.usersByAccessToken.keys()][0]);
});

it("syncs on an event", async () => {
  const { socket, workbook } = await openSocket();
  workbook.addRequest(buildRequest());

  await runStep(socket.onmessage);

  expect(screen.getByLabelText("Pending: 5")).toBeOnTheScreen();
});

it("waits longer before each reconnection", async () => {
  const { phone, socket } = await openSocket();
  socket.onclose();
  await advanceTime(3_000);
  phone.sockets[1].onclose();

  await advanceTime(3_000);
  expect(phone.sockets).toHaveLength(2);

  await advanceTime(3_000);
  expect(phone.sockets).toHaveLength(3);
});

it("closes in the background", async () => {
  const { phone, socket } = await openSocket();

  await runStep(() => phone.foreground.emit(false));

  expect(socket.close).toHaveBeenCalled();
});

it("closes on sign-out", async () => {
  const { socket } = await openSocket();

  await signOut();

  expect(socket.close).toHaveBeenCalled();
});
