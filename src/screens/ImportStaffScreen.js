import { useTranslation } from "react-i18next";
import {
  Card,
  EmptyState,
  ErrorBanner,
  IconTile,
  ListRow,
  ListSkeleton,
  Screen,
  TextField,
  TopBar,
} from "../components";
import { ImportPreview, OnlineButton, useStaffImport } from "../features/workbookAdmin";

const ImportStaffScreen = () => {
  const { t } = useTranslation();
  const { file, changeCount, allowance, preview, edit, chooseFile, importFile } = useStaffImport();

  const placeholdersByStatus = {
    idle: (
      <EmptyState
        icon="document-attach-outline"
        title={t("import.introTitle")}
        body={t("import.introBody")}
      />
    ),
    pending: <ListSkeleton rowCounts={[4]} />,
    error: <ErrorBanner error={preview.error} />,
    success: (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t("import.unchangedTitle")}
        body={t("import.unchangedBody")}
      />
    ),
  };

  const header = file && (
    <>
      <Card hasRows>
        <ListRow
          leading={<IconTile icon="document-text-outline" tone="info" />}
          title={file.name}
          subtitle={t("import.chooseAnother")}
          onPress={chooseFile}
        />
      </Card>
      {preview.data?.addedEmployees.length > 0 && (
        <TextField
          label={t("import.allowance")}
          hint={t("import.allowanceHint")}
          {...allowance.fieldProps}
        />
      )}
    </>
  );

  const footer =
    changeCount > 0 ? (
      <OnlineButton
        label={t("import.confirm", { count: changeCount })}
        error={edit.error}
        isDisabled={!allowance.isValid}
        isLoading={edit.isPending}
        onPress={importFile}
      />
    ) : (
      <OnlineButton
        icon="folder-open-outline"
        label={t("import.choose")}
        isLoading={preview.isPending}
        onPress={chooseFile}
      />
    );

  return (
    <Screen header={<TopBar title={t("import.title")} />} footer={footer}>
      <ImportPreview
        preview={preview.data}
        header={header}
        empty={placeholdersByStatus[preview.status]}
      />
    </Screen>
  );
};

export default ImportStaffScreen;
