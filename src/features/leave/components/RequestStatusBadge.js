import { useTranslation } from "react-i18next";
import { Badge } from "../../../components";
import { STATUS_TONES } from "../lib/appearance";

const RequestStatusBadge = ({ request: { status, isWaiting } }) => {
  const { t } = useTranslation();
  if (isWaiting) return <Badge tone="info" label={t("statuses.waiting")} />;
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
};

export default RequestStatusBadge;
