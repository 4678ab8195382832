import { useMemo } from "react";
import { useSelector } from "react-redux";
import { EmptyState, IconTile, ListRow, PersonRow } from "../../../components";
import { addDays } from "../../../domain/dates";
import useLocalization from "../../../i18n/useLocalization";
import { selectToday, SyncedList, useReturnDate } from "../../sync";
import { buildListSections } from "../lib/sections";
import { selectSchedule, UPCOMING_DAY_COUNT } from "../store/selectors";

const TodayRow = ({ employee }) => {
  const { t, formatDate } = useLocalization();
  const today = useSelector(selectToday);
  const returnDate = useReturnDate(employee);
  const subtitle =
    returnDate === addDays(today, 1)
      ? t("absences.backTomorrow")
      : t("absences.backOn", { date: formatDate(returnDate) });
  return <PersonRow employee={employee} subtitle={subtitle} />;
};

const UpcomingRow = ({ absence }) => {
  const { formatRange } = useLocalization();
  return (
    <PersonRow employee={absence.employee} subtitle={formatRange(absence, { hasWeekdays: true })} />
  );
};

const HolidayRow = ({ holiday }) => {
  const { t, formatDate } = useLocalization();
  return (
    <ListRow
      leading={<IconTile icon="flag-outline" tone="teal" />}
      title={holiday.name || t("absences.holiday")}
      subtitle={`${formatDate(holiday.date)} · ${t("absences.holiday")}`}
    />
  );
};

const renderRow = (row, section) => {
  if (row.holiday) return <HolidayRow holiday={row.holiday} />;
  return section.isToday ? <TodayRow employee={row.employee} /> : <UpcomingRow absence={row} />;
};

const AbsenceList = () => {
  const localization = useLocalization();
  const { t } = localization;
  const schedule = useSelector(selectSchedule);
  const sections = useMemo(
    () => buildListSections(schedule, localization),
    [localization, schedule],
  );

  return (
    <SyncedList
      sections={sections}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="people-outline"
          title={t("absences.everyoneIn")}
          body={t("absences.emptyBody", { dayCount: UPCOMING_DAY_COUNT })}
        />
      }
    />
  );
};

export default AbsenceList;
