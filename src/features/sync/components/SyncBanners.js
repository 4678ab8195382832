import { useDispatch, useSelector } from "react-redux";
import { Banner, ErrorBanner, IconButton, useOpenUrl } from "../../../components";
import describeError from "../../../i18n/describeError";
import useLocalization from "../../../i18n/useLocalization";
import { selectActiveWorkbook, selectActiveWorkbookId, selectWorkbook } from "../../workbooks";
import { failureDismissed, selectOutboxFailures } from "../store/outboxSlice";
import { selectConnectionError, selectIsViewOnly } from "../store/selectors";
import { selectNow } from "../store/syncSlice";

const VIEW_ONLY_ERROR = { code: "workbook_read_only" };

const FailureBanner = ({ failure: { id, workbookId, kind, request, error } }) => {
  const localization = useLocalization();
  const { t, formatRange } = localization;
  const dispatch = useDispatch();
  const isActive = useSelector(selectActiveWorkbookId) === workbookId;
  const workbookTitle = useSelector((state) => selectWorkbook(state, workbookId)?.title);
  const title = t(`sync.dropped.${kind}`, { range: formatRange(request) });
  const cause = describeError(error, localization);

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={isActive ? title : `${workbookTitle}: ${title}`}
      body={`${cause.title}. ${cause.body}`}
      trailing={
        <IconButton
          icon="close"
          variant="plain"
          label={t("common.dismiss")}
          onPress={() => dispatch(failureDismissed(id))}
        />
      }
    />
  );
};

/** Says when the data on screen may be out of date, and what could not be sent. */
const SyncBanners = () => {
  const { t, formatPastTime } = useLocalization();
  const openUrl = useOpenUrl();
  const { lastSyncAt, problem, url } = useSelector(selectActiveWorkbook);
  const connectionError = useSelector(selectConnectionError);
  const isViewOnly = useSelector(selectIsViewOnly);
  const failures = useSelector(selectOutboxFailures);
  const now = useSelector(selectNow);

  return (
    <>
      {connectionError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t(connectionError.code === "offline" ? "sync.offline" : "sync.failing")}
          body={lastSyncAt && t("sync.lastSynced", { time: formatPastTime(lastSyncAt, now) })}
          isInline
        />
      )}
      <ErrorBanner error={problem} onPress={() => openUrl(url)} />
      {isViewOnly && <ErrorBanner error={VIEW_ONLY_ERROR} tone="warning" icon="eye-outline" />}
      {failures.map((failure) => (
        <FailureBanner key={failure.id} failure={failure} />
      ))}
    </>
  );
};

export default SyncBanners;
