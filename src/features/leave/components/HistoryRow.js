import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { IconTile, ListRow } from "../../../components";
import { getRequestReference } from "../../../domain/requests";
import useLocalization from "../../../i18n/useLocalization";
import { TYPE_APPEARANCES } from "../lib/appearance";
import RequestStatusBadge from "./RequestStatusBadge";

const HistoryRow = ({ request }) => {
  const { t, formatRange } = useLocalization();
  const navigation = useNavigation();
  const lines = [`${t(`types.${request.type}`)} · ${t("common.days", { count: request.days })}`];
  if (request.status === "Pending" && request.hasNoticeFailed) {
    lines.push(t("progress.notNotified"));
  }
  if (request.status === "Cancelled" && request.isWaiting) lines.push(t("leave.cancellation"));

  return (
    <ListRow
      leading={<IconTile {...TYPE_APPEARANCES[request.type]} />}
      title={formatRange(request)}
      subtitle={lines.join("\n")}
      badge={<RequestStatusBadge request={request} />}
      onPress={() => navigation.navigate("RequestDetail", getRequestReference(request))}
    />
  );
};

export default memo(HistoryRow);
