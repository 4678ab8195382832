import { createSelector } from "@reduxjs/toolkit";
import { findOverlappingAbsences } from "../../../domain/absences";
import { addDays, getWeekStart, listWeekStarts } from "../../../domain/dates";
import { selectSnapshot, selectToday } from "../../sync";

export const UPCOMING_DAY_COUNT = 60;

/** The absences, holidays and weeks from this week until the end of the upcoming period. */
export const selectSchedule = createSelector([selectSnapshot, selectToday], (snapshot, today) => {
  if (!snapshot) return undefined;
  const period = { startDate: getWeekStart(today), endDate: addDays(today, UPCOMING_DAY_COUNT) };
  return {
    today,
    absences: findOverlappingAbsences(snapshot.absences, snapshot.staff, period),
    holidays: snapshot.holidays.filter(({ date }) => today <= date && date <= period.endDate),
    weeks: listWeekStarts(period).map((startDate) => ({
      startDate,
      endDate: addDays(startDate, 6),
    })),
  };
});
