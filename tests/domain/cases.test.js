import cases from "../../cases/leave-rules.json";
import { calculateBalance } from "../../src/domain/balance";
import { getLeaveYear } from "../../src/domain/leaveYear";
import { assessDraft } from "../../src/domain/validation";
import { countWorkingDays, createWorkCalendar } from "../../src/domain/workCalendar";

const applyDefaults = (testCase) => ({ ...cases.defaults, ...testCase });

const buildAccount = ({
  workWeek,
  ownWorkWeek,
  holidays,
  requests,
  allowance,
  carryOver,
  yearStart,
}) => {
  const calendar = createWorkCalendar(ownWorkWeek ?? workWeek, holidays);
  // The server fills in a blank `days` cell before the app sees it.
  const completeRequest = (request) => ({
    type: "Annual",
    days: countWorkingDays(calendar, request),
    ...request,
  });
  return { allowance, carryOver, yearStart, calendar, requests: requests.map(completeRequest) };
};

it.each(cases.workingDays)("counts $startDate to $endDate in $workWeek", (testCase) => {
  const calendar = createWorkCalendar(testCase.workWeek, testCase.holidays);

  expect(countWorkingDays(calendar, testCase)).toBe(testCase.expectedDays);
});

it.each(cases.balances.map(applyDefaults))("calculates the balance: $name", (testCase) => {
  const { yearStart, today } = testCase;

  const balance = calculateBalance(buildAccount(testCase), getLeaveYear(yearStart, today), today);

  expect(balance).toEqual({ allowance: testCase.allowance, ...testCase.expected });
});

it.each(cases.validations.map(applyDefaults))("validates $name", (testCase) => {
  const { error } = assessDraft(
    buildAccount(testCase),
    { type: "Annual", ...testCase.draft },
    testCase.today,
  );

  expect(error?.code ?? null).toBe(testCase.expectedCode);
});
