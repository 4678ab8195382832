import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Button, Sheet, useOpenUrl } from "../../../components";
import { selectActiveWorkbook } from "../../workbooks";
import OnlineButton from "./OnlineButton";

const MAX_PREFILLED_EMAIL_COUNT = 100;

/** Google Sheets opens its sharing dialog for the addresses in `userstoinvite`. */
const buildSharingUrl = (spreadsheetUrl, emails) =>
  `${spreadsheetUrl}?userstoinvite=${encodeURIComponent(emails.slice(0, MAX_PREFILLED_EMAIL_COUNT).join(","))}`;

/** Starts `job` after a confirmation, or leads to the spreadsheet's own sharing. */
const InviteButton = ({ preview, job }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { url } = useSelector(selectActiveWorkbook);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("invite.confirm", { count: preview.uninvitedEmails.length });

  const handleConfirm = () => {
    setIsConfirming(false);
    job.startJob();
  };

  if (!preview.canShare) {
    return (
      <Button
        icon="open-outline"
        label={t("invite.manualButton")}
        onPress={() => openUrl(buildSharingUrl(url, preview.uninvitedEmails))}
      />
    );
  }
  return (
    <>
      <OnlineButton
        icon="paper-plane-outline"
        label={label}
        error={job.startError}
        isLoading={job.isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={t("invite.confirmTitle")}
          body={t("invite.confirmBody")}
          onClose={() => setIsConfirming(false)}
        >
          <Button label={label} onPress={handleConfirm} />
          <Button tone="brand" label={t("common.notNow")} onPress={() => setIsConfirming(false)} />
        </Sheet>
      )}
    </>
  );
};

export default InviteButton;
