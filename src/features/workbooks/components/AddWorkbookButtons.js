import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import useConnectWorkbook from "../hooks/useConnectWorkbook";
import useCreateWorkbook from "../hooks/useCreateWorkbook";
import WorkbookFormSheet from "./WorkbookFormSheet";

const MAX_TITLE_LENGTH = 100;

const AddWorkbookButtons = ({ isDisabled }) => {
  const { t } = useTranslation();
  const connection = useConnectWorkbook();
  const creation = useCreateWorkbook();
  const [openForm, setOpenForm] = useState(null);
  const closeForm = () => setOpenForm(null);

  return (
    <>
      <Button
        icon="link"
        label={t("workbooks.connect.title")}
        isDisabled={isDisabled}
        onPress={() => setOpenForm("connect")}
      />
      <Button
        icon="add"
        tone="brand"
        label={t("workbooks.create.title")}
        isDisabled={isDisabled}
        onPress={() => setOpenForm("create")}
      />
      {openForm === "connect" && (
        <WorkbookFormSheet
          textKey="workbooks.connect"
          mutation={connection}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onClose={closeForm}
        />
      )}
      {openForm === "create" && (
        <WorkbookFormSheet
          textKey="workbooks.create"
          mutation={creation}
          autoCapitalize="words"
          maxLength={MAX_TITLE_LENGTH}
          onClose={closeForm}
        />
      )}
    </>
  );
};

export default AddWorkbookButtons;
