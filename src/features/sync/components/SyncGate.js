import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import {
  Button,
  ErrorState,
  ListSkeleton,
  Screen,
  ScrollBody,
  useOpenUrl,
} from "../../../components";
import {
  isAccessProblem,
  isSheetProblem,
  RemoveWorkbookSheet,
  selectActiveWorkbook,
} from "../../workbooks";
import useManualSync from "../hooks/useManualSync";
import { selectUnsentCount } from "../store/outboxSlice";
import { selectConnectionError, selectSnapshot } from "../store/selectors";

const MissingSnapshot = () => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const workbook = useSelector(selectActiveWorkbook);
  const connectionError = useSelector(selectConnectionError);
  const unsentCount = useSelector((state) => selectUnsentCount(state, workbook?.id));
  const { isSyncing, syncNow } = useManualSync();
  const [isRemoving, setIsRemoving] = useState(false);
  const error = workbook?.problem ?? connectionError;

  return (
    <ScrollBody>
      {error ? (
        <ErrorState error={error} isRetrying={isSyncing} onRetry={syncNow}>
          {isSheetProblem(error) && (
            <Button
              tone="brand"
              icon="open-outline"
              label={t("common.openSpreadsheet")}
              onPress={() => openUrl(workbook.url)}
            />
          )}
          {isAccessProblem(error) && (
            <Button
              tone="danger"
              label={t("workbooks.remove")}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </ErrorState>
      ) : (
        <ListSkeleton />
      )}
      {isRemoving && (
        <RemoveWorkbookSheet
          workbook={workbook}
          unsentCount={unsentCount}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </ScrollBody>
  );
};

/**
 * Renders `children` once the active workbook has a snapshot; until then, a skeleton or an error.
 * When `children` are a whole screen, `fallbackHeader` tops the screen that stands in for it.
 */
const SyncGate = ({ fallbackHeader, children }) => {
  const hasSnapshot = useSelector((state) => Boolean(selectSnapshot(state)));
  if (hasSnapshot) return children;
  if (!fallbackHeader) return <MissingSnapshot />;
  return (
    <Screen header={fallbackHeader}>
      <MissingSnapshot />
    </Screen>
  );
};

export default SyncGate;
