import { screen } from "@testing-library/react-native";
import { chooseRadio, getButton, openTab, openWorkbook, pressButton } from "../../support/actions";
import { buildRequest, createScenario } from "../../support/scenario";

const openAbsences = async (absences, holidays = []) => {
  const { phone, workbook } = createScenario();
  workbook.holidays = holidays;
  absences.forEach((absence) =>
    workbook.addRequest(buildRequest({ employeeId: "ben", status: "Approved", ...absence })),
  );
  await openWorkbook(phone, workbook);
  await openTab("Who's off");
};

it("says everyone is in when the next absence is over 60 days away", async () => {
  await openAbsences([{ startDate: "2027-05-09", endDate: "2027-05-14" }]);

  expect(screen.getByRole("heading", { name: "Everyone is in." })).toBeOnTheScreen();
});

it("gives the return date of someone who is off today", async () => {
  await openAbsences([{ startDate: "2027-03-08", endDate: "2027-03-12" }]);

  expect(getButton(/Ben Carter/)).toHaveTextContent(/Back Mon 15 Mar/);
});

it("lists upcoming absences and holidays by week", async () => {
  await openAbsences([{}], [{ date: "2027-03-26", name: "Good Friday" }]);

  const texts = screen
    .getAllByText(/^\d+ – \d+ Mar|Ben Carter|Good Friday/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(["15 – 21 Mar", "Ben Carter", "22 – 28 Mar", "Good Friday"]);
});

it("opens the contact of an absent person", async () => {
  await openAbsences([{}]);

  await pressButton(/Ben Carter/);

  expect(screen.getByText("ben@acme.example")).toBeOnTheScreen();
});

it("filters the calendar by department", async () => {
  await openAbsences([{}, { employeeId: "priya" }]);
  await chooseRadio("Calendar");

  await chooseRadio("Design");

  expect(getButton("Ben Carter, Mon 15 – Fri 19 Mar")).toBeOnTheScreen();
  expect(screen.queryByText("Priya Nair")).toBeNull();
});
