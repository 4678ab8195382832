import { screen } from "@testing-library/react-native";
import { getButton, openTab, openWorkbook, pressButton } from "../../support/actions";
import { buildRequest, createScenario } from "../../support/scenario";

const openTeam = async (requests) => {
  const { phone, workbook } = createScenario();
  requests.forEach((request) => workbook.addRequest(buildRequest(request)));
  await openWorkbook(phone, workbook, "priya@acme.example");
  await openTab(/^Team/);
  return phone.services;
};

it("has no tab for someone without reports", async () => {
  const { phone, workbook } = createScenario();

  await openWorkbook(phone, workbook);

  expect(screen.getAllByRole("tab")).toHaveLength(3);
});

it("counts pending requests on the tab", async () => {
  await openTeam([{}, { employeeId: "ben", status: "Approved" }, { employeeId: "priya" }]);

  expect(screen.getByRole("tab", { name: "Team, 1 request" })).toBeOnTheScreen();
});

it("lists the oldest request first", async () => {
  await openTeam([
    { createdAt: "2027-03-09T08:00:00Z" },
    { employeeId: "ben", createdAt: "2027-03-06T08:00:00Z" },
  ]);

  const ages = screen.getAllByText(/^Asked/).map(({ props }) => props.children);
  expect(ages).toEqual(["Asked 3 days ago", "Asked today"]);
});

it("names a teammate who is off on the same days", async () => {
  await openTeam([{}, { employeeId: "ben", status: "Approved", endDate: "2027-03-16" }]);

  expect(screen.getByText("Ben Carter is also off 15 – 16 Mar")).toBeOnTheScreen();
});

it("links to the status cell", async () => {
  const { links } = await openTeam([{}]);

  await pressButton("Open in spreadsheet · row 2");

  expect(links.openUrl).toHaveBeenCalledWith("https://sheets.example/workbook-1#H2");
});

it("shows each report's balance", async () => {
  await openTeam([{ status: "Approved" }]);

  expect(getButton(/Maya Lindqvist/)).toHaveTextContent(/5 scheduled · 0 pending15left/);
});
