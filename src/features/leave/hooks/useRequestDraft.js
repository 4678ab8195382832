import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { findOverlappingAbsences, findReturnDate } from "../../../domain/absences";
import { getRequestableRange } from "../../../domain/leaveYear";
import { isActiveRequest } from "../../../domain/requests";
import { getDepartmentKey } from "../../../domain/text";
import { assessDraft } from "../../../domain/validation";
import { useServices } from "../../../services/ServicesContext";
import { selectMyAccount, selectMyEmployee, selectSnapshot, selectToday } from "../../sync";

const listDepartmentColleagues = (staff, myEmployee) => {
  const department = getDepartmentKey(myEmployee);
  if (department === "") return [];
  return staff.filter(
    (employee) => employee !== myEmployee && getDepartmentKey(employee) === department,
  );
};

/** Holds the form's dates and type, and everything that follows from them. */
const useRequestDraft = () => {
  const { createUuid } = useServices();
  const { absences, holidays, staff } = useSelector(selectSnapshot);
  const account = useSelector(selectMyAccount);
  const myEmployee = useSelector(selectMyEmployee);
  const today = useSelector(selectToday);
  const [draft, setDraft] = useState(() => {
    const firstFreeDate = findReturnDate(
      account.calendar,
      account.requests.filter(isActiveRequest),
      today,
    );
    return {
      requestId: createUuid(),
      startDate: firstFreeDate,
      endDate: firstFreeDate,
      type: "Annual",
    };
  });

  const assessment = useMemo(() => {
    // Once submitted, the draft is among the requests while the form closes.
    const requests = account.requests.filter(({ requestId }) => requestId !== draft.requestId);
    return assessDraft({ ...account, requests }, draft, today);
  }, [account, draft, today]);
  const colleagueAbsences = useMemo(
    () => findOverlappingAbsences(absences, listDepartmentColleagues(staff, myEmployee), draft),
    [absences, draft, myEmployee, staff],
  );

  // The end follows the start of a one-day range, and is never left before it.
  const setStartDate = (startDate) =>
    setDraft((current) => {
      const shouldKeepEnd = current.endDate > current.startDate && current.endDate >= startDate;
      return { ...current, startDate, endDate: shouldKeepEnd ? current.endDate : startDate };
    });

  return {
    draft,
    assessment,
    colleagueAbsences,
    holidays,
    calendar: account.calendar,
    requestableRange: getRequestableRange(account.yearStart, today),
    setStartDate,
    setEndDate: (endDate) => setDraft((current) => ({ ...current, endDate })),
    setType: (type) => setDraft((current) => ({ ...current, type })),
  };
};

export default useRequestDraft;
