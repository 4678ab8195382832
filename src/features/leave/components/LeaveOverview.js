import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { ChipGroup, EmptyState } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import {
  DiagnosticsBanner,
  selectMyAccount,
  selectMyEmployee,
  selectToday,
  SyncedList,
} from "../../sync";
import buildHistorySections from "../lib/buildHistorySections";
import BalanceCard from "./BalanceCard";
import HistoryRow from "./HistoryRow";

const FILTERS = ["All", "Pending", "Approved", "Rejected", "Cancelled"];

const renderRow = (request) => <HistoryRow request={request} />;

/** The balance card and the filtered history. `banners` go between them. */
const LeaveOverview = ({ banners }) => {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const account = useSelector(selectMyAccount);
  const myEmployee = useSelector(selectMyEmployee);
  const today = useSelector(selectToday);
  const [filter, setFilter] = useState("All");

  const sections = useMemo(() => {
    const requests = account.requests.filter(({ status }) => filter === "All" || status === filter);
    return buildHistorySections({ requests, yearStart: account.yearStart, today }, localization);
  }, [account, filter, localization, today]);

  return (
    <SyncedList
      sections={sections}
      renderRow={renderRow}
      summary={<BalanceCard onRequest={() => navigation.navigate("RequestForm")} />}
      header={
        <>
          <DiagnosticsBanner employees={[myEmployee]} />
          {banners}
          <ChipGroup
            options={FILTERS.map((value) => ({ value, label: t(`leave.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={
        <EmptyState
          icon="sunny-outline"
          title={t(`leave.empty.${filter}`)}
          body={t(filter === "All" ? "leave.emptyBody" : "leave.emptyFilterBody")}
        />
      }
    />
  );
};

export default LeaveOverview;
