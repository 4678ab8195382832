import { compareStartDates } from "../../../domain/dates";
import { getLeaveYear } from "../../../domain/leaveYear";

const groupByLeaveYear = (requests, yearStart) => {
  const groups = [];
  for (const request of requests) {
    const leaveYear = getLeaveYear(yearStart, request.startDate);
    if (groups.at(-1)?.leaveYear.startDate !== leaveYear.startDate) {
      groups.push({ leaveYear, rows: [] });
    }
    groups.at(-1).rows.push(request);
  }
  return groups;
};

/** Lists what is still to come, soonest first, then the past, latest first, by leave year. */
const buildHistorySections = ({ requests, yearStart, today }, { t, formatLeaveYear }) => {
  const currentYear = getLeaveYear(yearStart, today);
  const sortedRequests = [...requests].sort(compareStartDates);

  const buildSections = (sectionRequests, labelKey) =>
    groupByLeaveYear(sectionRequests, yearStart).map(({ leaveYear, rows }) => ({
      label: t(labelKey, {
        year: formatLeaveYear(leaveYear),
        context: leaveYear.startDate === currentYear.startDate ? "current" : undefined,
      }),
      rows,
    }));

  return [
    ...buildSections(
      sortedRequests.filter(({ endDate }) => endDate >= today),
      "leave.upcoming",
    ),
    ...buildSections(
      sortedRequests.filter(({ endDate }) => endDate < today).reverse(),
      "leave.past",
    ),
  ];
};

export default buildHistorySections;
