import { createSelector } from "@reduxjs/toolkit";
import { isInRange } from "../../../domain/dates";
import { selectSnapshot, selectToday } from "../../sync";

export const selectAbsentIds = createSelector(
  [(state) => selectSnapshot(state)?.absences, selectToday],
  (absences = [], today) =>
    new Set(
      absences.filter((absence) => isInRange(today, absence)).map(({ employeeId }) => employeeId),
    ),
);
