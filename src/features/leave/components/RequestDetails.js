import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { AppText, Card, DetailRow, IconTile, ListRow, SectionHeading } from "../../../components";
import { calculateBalance, countChargedDays } from "../../../domain/balance";
import { getLeaveYear } from "../../../domain/leaveYear";
import useLocalization from "../../../i18n/useLocalization";
import { selectMyAccount, selectNoticeRecipient, selectToday } from "../../sync";
import { TYPE_APPEARANCES } from "../lib/appearance";
import listProgressSteps from "../lib/listProgressSteps";
import RequestStatusBadge from "./RequestStatusBadge";

const countDaysLeftAfterApproval = (account, request, today) => {
  const leaveYear = getLeaveYear(account.yearStart, request.startDate);
  const { remaining } = calculateBalance(account, leaveYear, today);
  return remaining - countChargedDays(request, leaveYear, account.calendar);
};

const RequestDetails = ({ request }) => {
  const localization = useLocalization();
  const { t, formatDate, formatRange } = localization;
  const account = useSelector(selectMyAccount);
  const approver = useSelector(selectNoticeRecipient);
  const today = useSelector(selectToday);

  const first = formatDate(request.startDate, "weekday");
  const last = formatDate(request.endDate, "weekday");
  const weekdays =
    request.startDate === request.endDate ? first : t("detail.weekdays", { first, last });

  return (
    <>
      <Card style={styles.summary}>
        <IconTile {...TYPE_APPEARANCES[request.type]} />
        <AppText role="heading" variant="title" isCentered>
          {formatRange(request, { hasYear: true })}
        </AppText>
        <AppText isSecondary isCentered>
          {weekdays} · {t("detail.workingDays", { count: request.days })}
        </AppText>
        <RequestStatusBadge request={request} />
      </Card>

      <Card hasRows>
        <DetailRow label={t("form.type")} value={t(`types.${request.type}`)} />
        {Boolean(request.note) && <DetailRow label={t("detail.note")} value={request.note} />}
        {Boolean(request.approverNote) && (
          <DetailRow label={t("detail.approverNote")} value={request.approverNote} />
        )}
        {request.status === "Pending" && request.type === "Annual" && (
          <DetailRow
            label={t("detail.leftAfterApproval")}
            value={t("common.days", { count: countDaysLeftAfterApproval(account, request, today) })}
          />
        )}
      </Card>

      <SectionHeading isMinor title={t("progress.title")} />
      <Card hasRows>
        {listProgressSteps(request, approver, localization).map(({ icon, tone, ...texts }) => (
          <ListRow key={texts.title} leading={<IconTile icon={icon} tone={tone} />} {...texts} />
        ))}
      </Card>
    </>
  );
};

export default RequestDetails;

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: 6, paddingVertical: 20 },
});
