import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { EmptyState, IconButton, Screen, ScrollBody, TopBar } from "../components";
import { SignOutSheet } from "../features/auth";
import {
  OfflineNotice,
  selectIsDisconnected,
  selectNow,
  selectUnsentCount,
  useManualSync,
} from "../features/sync";
import {
  AddWorkbookButtons,
  RemoveWorkbookSheet,
  selectActiveWorkbookId,
  selectWorkbooks,
  WorkbookCard,
  workbookChosen,
} from "../features/workbooks";

const WorkbookEntry = ({ workbook, navigation }) => {
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const isActive = useSelector(selectActiveWorkbookId) === workbook.id;
  const unsentCount = useSelector((state) => selectUnsentCount(state, workbook.id));
  const { isSyncing, syncNow } = useManualSync(workbook.id);
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <>
      <WorkbookCard
        workbook={workbook}
        now={now}
        isActive={isActive}
        isRetrying={isSyncing}
        onOpen={() => (isActive ? navigation.popToTop() : dispatch(workbookChosen(workbook.id)))}
        onRetry={syncNow}
        onRemove={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <RemoveWorkbookSheet
          workbook={workbook}
          unsentCount={unsentCount}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
};

const WorkbooksScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const workbooks = useSelector(selectWorkbooks);
  const activeId = useSelector(selectActiveWorkbookId);
  const isDisconnected = useSelector(selectIsDisconnected);
  const unsentCount = useSelector(selectUnsentCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      label={t("signOut.button")}
      onPress={() => setIsSigningOut(true)}
    />
  );

  return (
    <Screen
      header={
        <TopBar title={t("workbooks.title")} leading={activeId ? undefined : signOutButton} />
      }
      footer={<AddWorkbookButtons isDisabled={isDisconnected} />}
    >
      <ScrollBody>
        {isDisconnected && <OfflineNotice />}
        {workbooks.length === 0 && (
          <EmptyState
            icon="grid-outline"
            title={t("workbooks.emptyTitle")}
            body={t("workbooks.emptyBody")}
          />
        )}
        {workbooks.map((workbook) => (
          <WorkbookEntry key={workbook.id} workbook={workbook} navigation={navigation} />
        ))}
      </ScrollBody>
      {isSigningOut && (
        <SignOutSheet unsentCount={unsentCount} onClose={() => setIsSigningOut(false)} />
      )}
    </Screen>
  );
};

export default WorkbooksScreen;
