import FakeApi from "../../dev/fakeApi/FakeApi";
import createFakePhone from "./createFakePhone";

export const MAYA_EMAIL = "maya@acme.example";
export const NEXT_WEEK = { startDate: "2027-03-15", endDate: "2027-03-19" };

export const buildEmployee = (fullName, values) => {
  const employeeId = fullName.split(" ")[0].toLowerCase();
  return { employeeId, fullName, email: `${employeeId}@acme.example`, ...values };
};

export const buildRequest = (values) => ({ employeeId: "maya", ...NEXT_WEEK, days: 5, ...values });

/** Priya owns Acme and approves for Maya and Ben, who both work in Design. */
export const createScenario = () => {
  const api = new FakeApi();
  const design = { approverId: "priya", department: "Design" };
  const workbook = api.addWorkbook({
    title: "Acme",
    staff: [
      buildEmployee("Priya Nair", { position: "Director" }),
      buildEmployee("Maya Lindqvist", design),
      buildEmployee("Ben Carter", { ...design, mobile: "07700 900123" }),
    ],
  });
  return { api, workbook, phone: createFakePhone(api) };
};
