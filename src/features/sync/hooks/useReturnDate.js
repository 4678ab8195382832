import { useMemo } from "react";
import { useSelector } from "react-redux";
import { findReturnDate } from "../../../domain/absences";
import { isInRange } from "../../../domain/dates";
import { getWorkCalendar } from "../../../domain/workCalendar";
import { selectSnapshot, selectToday } from "../store/selectors";

/** Returns the day on which `employee` is back, or null if they are not off today. */
const useReturnDate = (employee) => {
  const snapshot = useSelector(selectSnapshot);
  const today = useSelector(selectToday);

  return useMemo(() => {
    const absences = snapshot.absences.filter(
      ({ employeeId }) => employeeId === employee.employeeId,
    );
    const isOffToday = absences.some((absence) => isInRange(today, absence));
    return isOffToday ? findReturnDate(getWorkCalendar(snapshot, employee), absences, today) : null;
  }, [employee, snapshot, today]);
};

export default useReturnDate;
