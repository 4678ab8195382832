import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button, ErrorBanner, Sheet, TextField } from "../../../components";
import { useServices } from "../../../services/ServicesContext";

// A sheet renders its content in a portal, a render later than its parent. The typed text has to
// live inside that content, or the input would lag behind the keyboard.
const WorkbookForm = ({ textKey, mutation, inputProps }) => {
  const { t } = useTranslation();
  const { SheetTextInput } = useServices();
  const [text, setText] = useState("");
  const isBlank = text.trim() === "";

  const handleSubmit = () => {
    Keyboard.dismiss();
    if (!isBlank && !mutation.isPending) mutation.mutate(text.trim());
  };

  return (
    <>
      <TextField
        Input={SheetTextInput}
        label={t(`${textKey}.label`)}
        placeholder={t(`${textKey}.placeholder`)}
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
      <ErrorBanner error={mutation.error} />
      <Button
        label={t(`${textKey}.submit`)}
        isDisabled={isBlank}
        isLoading={mutation.isPending}
        onPress={handleSubmit}
      />
    </>
  );
};

/** Asks for one text and passes it to `mutation`. Its wording is under `textKey`. */
const WorkbookFormSheet = ({ textKey, mutation, onClose, ...inputProps }) => {
  const { t } = useTranslation();

  const handleClose = () => {
    mutation.reset();
    onClose();
  };

  return (
    <Sheet title={t(`${textKey}.title`)} body={t(`${textKey}.body`)} onClose={handleClose}>
      <WorkbookForm textKey={textKey} mutation={mutation} inputProps={inputProps} />
    </Sheet>
  );
};

export default WorkbookFormSheet;
