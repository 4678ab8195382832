import { useState } from "react";
import {
  AppText,
  ChipGroup,
  EmptyState,
  Screen,
  ScrollBody,
  TextField,
  TopBar,
} from "../components";
import {
  ClosingBalances,
  OnlineButton,
  QueryFallback,
  useNewYear,
} from "../features/workbookAdmin";
import useLocalization from "../i18n/useLocalization";

const MODES = ["calculate", "keep"];

const NewYearScreen = () => {
  const { t, formatDate } = useLocalization();
  const [mode, setMode] = useState("calculate");
  const { cap, edit, preview, canConfirm, confirmNewYear } = useNewYear({
    keepCarryOver: mode === "keep",
  });
  const topBar = <TopBar title={t("newYear.title")} />;

  if (!preview.data?.isDue) {
    return (
      <Screen header={topBar}>
        <ScrollBody>
          {preview.data ? (
            <EmptyState
              icon="checkmark"
              tone="success"
              title={t("newYear.done")}
              body={t("newYear.notDue")}
            />
          ) : (
            <QueryFallback query={preview} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const header = (
    <>
      <ChipGroup
        options={MODES.map((value) => ({ value, label: t(`newYear.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <AppText isSecondary>
        {t(`newYear.explanations.${mode}`, {
          date: formatDate(preview.data.yearStart, "dayMonthYear"),
        })}
      </AppText>
      {mode === "calculate" && (
        <TextField label={t("newYear.cap")} placeholder={t("newYear.noCap")} {...cap.fieldProps} />
      )}
    </>
  );

  return (
    <Screen
      header={topBar}
      footer={
        <OnlineButton
          label={t("newYear.confirm")}
          error={edit.error}
          isDisabled={!canConfirm}
          isLoading={edit.isPending}
          onPress={confirmNewYear}
        />
      }
    >
      <ClosingBalances preview={preview.data} header={header} />
    </Screen>
  );
};

export default NewYearScreen;
