import { useMemo } from "react";
import {
  Avatar,
  Badge,
  Icon,
  IconTile,
  ListRow,
  SectionedList,
  useOpenUrl,
} from "../../../components";
import useLocalization from "../../../i18n/useLocalization";

const UndecidedRow = ({ request }) => {
  const { formatRange } = useLocalization();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      leading={<IconTile icon="hourglass-outline" tone="warning" />}
      title={request.fullName}
      subtitle={formatRange(request, { hasYear: true })}
      trailing={<Icon name="open-outline" />}
      onPress={() => openUrl(request.statusCellUrl)}
    />
  );
};

const ClosingRow = ({ balance: { fullName, closingDays, carryOver } }) => {
  const { t } = useLocalization();
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={t("newYear.closing", { closingDays })}
      badge={
        <Badge
          tone={carryOver < 0 ? "danger" : "brand"}
          label={t("newYear.carries", { carryOver })}
        />
      }
    />
  );
};

const renderRow = (row, section) =>
  section.isUndecided ? <UndecidedRow request={row} /> : <ClosingRow balance={row} />;

const ClosingBalances = ({ preview: { balances, undecidedRequests }, header }) => {
  const { t } = useLocalization();
  const sections = useMemo(
    () => [
      {
        label: undecidedRequests.length > 0 && t("newYear.undecided"),
        rows: undecidedRequests,
        isUndecided: true,
      },
      { label: t("newYear.balances"), rows: balances },
    ],
    [balances, t, undecidedRequests],
  );
  return <SectionedList sections={sections} renderRow={renderRow} header={header} />;
};

export default ClosingBalances;
