import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Screen, ScrollBody, SectionedList, TopBar } from "../components";
import {
  InvitationStatus,
  InviteButton,
  JoinLinkCard,
  QueryFallback,
  useInvitationJob,
  useInvitationPreview,
} from "../features/workbookAdmin";

const buildSections = (emails, failedEmails, t) =>
  [
    {
      label: t("invite.failed"),
      icon: "alert-circle-outline",
      tone: "danger",
      rows: emails.filter((email) => failedEmails.has(email)),
    },
    {
      label: t("invite.uninvited"),
      icon: "mail-outline",
      tone: "info",
      rows: emails.filter((email) => !failedEmails.has(email)),
    },
  ].filter(({ rows }) => rows.length > 0);

const renderRow = (email, { icon, tone }) => (
  <ListRow leading={<IconTile icon={icon} tone={tone} />} title={email} />
);

const InviteScreen = () => {
  const { t } = useTranslation();
  const previewQuery = useInvitationPreview();
  const job = useInvitationJob();
  const preview = previewQuery.data;

  return (
    <Screen
      header={<TopBar title={t("invite.title")} />}
      footer={preview?.uninvitedEmails.length > 0 && <InviteButton preview={preview} job={job} />}
    >
      {preview ? (
        <SectionedList
          sections={buildSections(preview.uninvitedEmails, new Set(job.progress?.failedEmails), t)}
          renderRow={renderRow}
          header={
            <>
              <InvitationStatus preview={preview} progress={job.progress} />
              <JoinLinkCard joinUrl={preview.joinUrl} />
            </>
          }
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={previewQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default InviteScreen;
