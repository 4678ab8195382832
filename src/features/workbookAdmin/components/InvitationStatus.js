import { useTranslation } from "react-i18next";
import { AppText, Banner, Card, ProgressBar } from "../../../components";

const InvitationStatus = ({ preview, progress }) => {
  const { t } = useTranslation();

  if (!preview.canShare) {
    return (
      <Banner
        tone="warning"
        icon="key-outline"
        title={t("invite.manualTitle")}
        body={t("invite.manualBody")}
      />
    );
  }
  if (progress?.isRunning) {
    const { sharedCount, failedEmails, totalCount } = progress;
    const doneCount = sharedCount + failedEmails.length;
    const label = t("invite.running", { doneCount, totalCount });
    return (
      <Card>
        <AppText weight="semibold">{label}</AppText>
        <ProgressBar label={label} value={doneCount} max={totalCount} />
      </Card>
    );
  }
  if (preview.uninvitedEmails.length > 0) return null;
  if (preview.invitedCount === 0) {
    return <Banner tone="brand" icon="people-outline" title={t("invite.noStaff")} />;
  }
  return (
    <Banner tone="success" icon="checkmark-circle-outline" title={t("invite.everyoneInvited")} />
  );
};

export default InvitationStatus;
