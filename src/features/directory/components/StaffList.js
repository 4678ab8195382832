import { memo, useMemo } from "react";
import { useSelector } from "react-redux";
import { Badge, EmptyState, PersonRow } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { selectMyEmployee, selectSnapshot, SyncedList } from "../../sync";
import { buildSearchIndex, searchStaff } from "../lib/search";
import { selectAbsentIds } from "../store/selectors";

const StaffRow = memo(function StaffRow({ employee }) {
  const { t } = useLocalization();
  const isAbsent = useSelector((state) => selectAbsentIds(state).has(employee.employeeId));
  const isCurrentUser = useSelector(selectMyEmployee) === employee;
  const ownBadge = isCurrentUser && <Badge tone="neutral" label={t("directory.you")} />;
  return (
    <PersonRow
      employee={employee}
      badge={isAbsent ? <Badge tone="brand" label={t("directory.offToday")} /> : ownBadge}
    />
  );
});

const renderRow = (employee) => <StaffRow employee={employee} />;

const StaffList = ({ query }) => {
  const { t, language } = useLocalization();
  const { staff } = useSelector(selectSnapshot);
  const searchIndex = useMemo(() => buildSearchIndex(staff, language), [language, staff]);
  const sections = useMemo(() => {
    const rows = searchStaff(searchIndex, query);
    return rows.length > 0 ? [{ label: t("common.people", { count: rows.length }), rows }] : [];
  }, [query, searchIndex, t]);

  return (
    <SyncedList
      sections={sections}
      renderRow={renderRow}
      scrollResetKey={query}
      empty={
        <EmptyState
          icon="search"
          title={t("directory.noMatch")}
          body={t("directory.noMatchBody")}
        />
      }
    />
  );
};

export default StaffList;
