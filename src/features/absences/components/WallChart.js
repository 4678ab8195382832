import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { ChipGroup } from "../../../components";
import { getDepartmentKey, sortByText } from "../../../domain/text";
import { getWorkCalendar } from "../../../domain/workCalendar";
import useLocalization from "../../../i18n/useLocalization";
import { selectSnapshot, SyncedList } from "../../sync";
import { buildChartSections } from "../lib/sections";
import { selectSchedule } from "../store/selectors";
import { ChartHeaderRow, ChartPersonRow } from "./ChartRows";

const ALL_DEPARTMENTS = "";

const listDepartmentOptions = (staff, { t, language }) => {
  const namesByKey = new Map(
    staff.map((employee) => [getDepartmentKey(employee), employee.department]),
  );
  namesByKey.delete(ALL_DEPARTMENTS);
  const options = [...namesByKey].map(([value, label]) => ({ value, label }));
  return [
    { value: ALL_DEPARTMENTS, label: t("absences.everyone") },
    ...sortByText(options, ({ label }) => label, language),
  ];
};

const renderRow = (row, { days }) =>
  row.isHeader ? <ChartHeaderRow days={days} /> : <ChartPersonRow {...row} days={days} />;

const WallChart = () => {
  const localization = useLocalization();
  const snapshot = useSelector(selectSnapshot);
  const schedule = useSelector(selectSchedule);
  const [chosenDepartment, setChosenDepartment] = useState(ALL_DEPARTMENTS);
  const options = useMemo(
    () => listDepartmentOptions(snapshot.staff, localization),
    [localization, snapshot],
  );
  // A sync can remove the chosen department.
  const department = options.some(({ value }) => value === chosenDepartment)
    ? chosenDepartment
    : ALL_DEPARTMENTS;

  const sections = useMemo(() => {
    const absences = schedule.absences.filter(
      ({ employee }) => department === ALL_DEPARTMENTS || getDepartmentKey(employee) === department,
    );
    return buildChartSections({ ...schedule, absences }, getWorkCalendar(snapshot), localization);
  }, [department, localization, schedule, snapshot]);

  return (
    <SyncedList
      sections={sections}
      renderRow={renderRow}
      header={
        options.length > 1 && (
          <ChipGroup options={options} value={department} onChange={setChosenDepartment} />
        )
      }
    />
  );
};

export default WallChart;
