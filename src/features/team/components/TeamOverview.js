import { useMemo } from "react";
import { useSelector } from "react-redux";
import { AppText } from "../../../components";
import { sortByText } from "../../../domain/text";
import useLocalization from "../../../i18n/useLocalization";
import { DiagnosticsBanner, SyncedList } from "../../sync";
import { selectPendingRequests, selectReports } from "../store/selectors";
import PendingDecisionCard from "./PendingDecisionCard";
import ReportRow from "./ReportRow";

const renderRow = (row, section) => {
  if (section.kind === "request") return <PendingDecisionCard request={row} />;
  if (section.kind === "report") return <ReportRow employee={row} />;
  return (
    <AppText variant="caption" isCentered>
      {row}
    </AppText>
  );
};

const TeamOverview = () => {
  const { t, language } = useLocalization();
  const reports = useSelector(selectReports);
  const requests = useSelector(selectPendingRequests);

  const sections = useMemo(() => {
    const hasRequests = requests.length > 0;
    return [
      {
        kind: "request",
        heading: t("team.waiting"),
        detail: hasRequests && t("team.requestCount", { count: requests.length }),
        rows: requests,
        emptyText: t("team.nothingWaiting"),
        hasSeparateRows: true,
      },
      { kind: "hint", rows: hasRequests ? [t("team.howToDecide")] : [], hasSeparateRows: true },
      {
        kind: "report",
        heading: t("team.balances"),
        detail: t("common.people", { count: reports.length }),
        rows: sortByText(reports, ({ fullName }) => fullName, language),
      },
    ];
  }, [language, reports, requests, t]);

  return (
    <SyncedList
      sections={sections}
      renderRow={renderRow}
      header={<DiagnosticsBanner employees={reports} />}
    />
  );
};

export default TeamOverview;
