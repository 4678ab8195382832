import { findReturnDate } from "../../src/domain/absences";
import { getDateInTimeZone } from "../../src/domain/dates";
import { createWorkCalendar } from "../../src/domain/workCalendar";

it.each([
  ["Pacific/Auckland", "2027-03-09T12:00Z", "2027-03-10"],
  ["America/Toronto", "2027-03-09T03:00Z", "2027-03-08"],
  ["GMT-03:30", "2027-03-09T03:15Z", "2027-03-08"],
  ["Nowhere/Unknown", "2027-03-09T23:59Z", "2027-03-09"],
])("finds the date in %s", (timeZone, time, expectedDate) => {
  expect(getDateInTimeZone(Date.parse(time), timeZone)).toBe(expectedDate);
});

it("finds the return date after a weekend, a holiday and a second absence", () => {
  const calendar = createWorkCalendar("Mon-Fri", ["2027-03-15"]);
  const absences = [
    { startDate: "2027-03-16", endDate: "2027-03-17" },
    { startDate: "2027-03-08", endDate: "2027-03-12" },
  ];

  expect(findReturnDate(calendar, absences, "2027-03-09")).toBe("2027-03-18");
});
