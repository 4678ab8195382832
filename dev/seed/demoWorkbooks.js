const { randomUUID } = require("node:crypto");
const dayjs = require("dayjs");
const { FERNHILL_STAFF, HARBOUR_STAFF } = require("./demoStaff");

// Each row is the employee, weeks from now, first and last weekday (1 is Monday), and other values.
const FERNHILL_REQUESTS = [
  ["maya", -30, 1, 5],
  ["maya", -9, 5, 5, { type: "Unpaid", status: "Rejected", approverNote: "Launch week, sorry" }],
  ["maya", -7, 4, 4, { type: "Sick" }],
  ["maya", -1, 1, 4],
  ["maya", 5, 1, 5],
  ["maya", 9, 3, 5, { status: "Pending", note: "Sister's wedding" }],
  ["amara", -12, 1, 3],
  ["amara", -4, 1, 2, { status: "Cancelled" }],
  ["amara", 2, 1, 4, { status: "Pending", note: "Moving flat" }],
  ["amara", 7, 1, 5],
  ["linh", 4, 5, 5, { status: "Pending", type: "Unpaid" }],
  ["ben", 2, 1, 3],
  ["jose", 1, 4, 5],
  ["hana", 2, 3, 4],
  ["hana", 3, 2, 5],
  ["lukasz", 6, 1, 5, { status: "Pending" }],
  ["maria", 4, 1, 2],
];
const HARBOUR_REQUESTS = [
  ["amara", 4, 4, 5],
  ["rosa", 3, 1, 5, { status: "Pending", note: "Pastry course" }],
];

/** Returns the two demo workbooks, with dates relative to the "YYYY-MM-DD" date `today`. */
const buildDemoWorkbooks = (today) => {
  const addToToday = (dayCount) => dayjs(today).add(dayCount, "day").format("YYYY-MM-DD");
  const getDate = (weekOffset, weekday) =>
    addToToday(7 * weekOffset + weekday - (dayjs(today).day() || 7));

  const buildRequest = (employeeId, startDate, endDate, values) => {
    const [createdOn] = [addToToday(-2), startDate].sort();
    return {
      requestId: randomUUID(),
      employeeId,
      startDate,
      endDate,
      type: "Annual",
      status: "Approved",
      createdAt: `${createdOn}T09:05Z`,
      source: "app",
      ...values,
    };
  };
  const buildWeekRequest = ([employeeId, weekOffset, firstWeekday, lastWeekday, values]) =>
    buildRequest(
      employeeId,
      getDate(weekOffset, firstWeekday),
      getDate(weekOffset, lastWeekday),
      values,
    );

  return {
    fernhill: {
      title: "Fernhill Studio",
      staff: FERNHILL_STAFF,
      requests: [
        ...FERNHILL_REQUESTS.map(buildWeekRequest),
        buildRequest("chloe", addToToday(-2), addToToday(4)),
        buildRequest("tom", addToToday(-2), today, { type: "Sick" }),
      ],
      holidays: [
        { date: getDate(2, 5), name: "Founders' Day" },
        { date: getDate(3, 1), name: "Studio Day" },
      ],
    },
    harbour: {
      title: "Harbour Café",
      staff: HARBOUR_STAFF,
      requests: HARBOUR_REQUESTS.map(buildWeekRequest),
    },
  };
};

module.exports = buildDemoWorkbooks;
