import { memo, useMemo } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import {
  AbsencesBanner,
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  PersonRow,
  useOpenUrl,
} from "../../../components";
import { findOverlappingAbsences } from "../../../domain/absences";
import { countDays } from "../../../domain/dates";
import useLocalization from "../../../i18n/useLocalization";
import { createThemedStyles, RADII, SPACING } from "../../../theme";
import { selectEmployee, selectSnapshot, selectToday } from "../../sync";
import useReportBalance from "../hooks/useReportBalance";
import { selectReports } from "../store/selectors";

const DaysLeftBadge = ({ balance: { remaining, leaveYear, isCurrentYear } }) => {
  const { t, formatLeaveYear } = useLocalization();
  const label = isCurrentYear
    ? t("team.daysLeft", { count: remaining })
    : t("team.daysLeftInYear", { days: remaining, year: formatLeaveYear(leaveYear) });
  return <Badge tone={remaining < 0 ? "danger" : "neutral"} label={label} />;
};

const describeAge = ({ createdAt }, today, t) => {
  if (!createdAt) return t("team.askedInSheet");
  // `createdAt` has the spreadsheet's offset, so its date part compares with `today`.
  const count = countDays(createdAt.slice(0, 10), today) - 1;
  return count > 0 ? t("team.askedDaysAgo", { count }) : t("team.askedToday");
};

const PendingDecisionCard = ({ request }) => {
  const { t, formatRange } = useLocalization();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const { absences } = useSelector(selectSnapshot);
  const reports = useSelector(selectReports);
  const today = useSelector(selectToday);
  const employee = useSelector((state) => selectEmployee(state, request.employeeId));
  const balance = useReportBalance(employee, request.startDate);

  const teamAbsences = useMemo(() => {
    const teammates = reports.filter((report) => report !== employee);
    return findOverlappingAbsences(absences, teammates, request);
  }, [absences, employee, reports, request]);

  const facts = [t(`types.${request.type}`), t("common.days", { count: request.days })];
  if (request.note) facts.push(`“${request.note}”`);

  return (
    <Card>
      <PersonRow
        isFlush
        employee={employee}
        subtitle={describeAge(request, today, t)}
        badge={<DaysLeftBadge balance={balance} />}
      />
      <View style={styles.request}>
        <AppText variant="heading">
          {formatRange(request, { hasWeekdays: true, hasYear: !balance.isCurrentYear })}
        </AppText>
        <AppText variant="caption">{facts.join(" · ")}</AppText>
      </View>
      <AbsencesBanner absences={teamAbsences} messageKey="team.alsoOff" />
      {teamAbsences.length === 0 && (
        <Banner tone="success" icon="checkmark-circle-outline" title={t("team.nobodyElseOff")} />
      )}
      <Button
        isCompact
        tone="brand"
        icon="open-outline"
        label={t("team.openRow", { rowNumber: request.rowNumber })}
        onPress={() => openUrl(request.statusCellUrl)}
      />
    </Card>
  );
};

export default memo(PendingDecisionCard);

const useStyles = createThemedStyles((colors) => ({
  request: {
    padding: SPACING.gap,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
