import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { Button, ErrorBanner, Screen, ScrollBody, showToast, TextField } from "../../../components";
import { MAX_NOTE_LENGTH } from "../../../domain/requests";
import { selectIsOffline, selectNoticeRecipient, selectProblem, submitRequest } from "../../sync";
import useRequestDraft from "../hooks/useRequestDraft";
import DiscardGuard from "./DiscardGuard";
import DraftFields from "./DraftFields";
import DraftTotals from "./DraftTotals";

const RequestForm = ({ header, onSaved }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const approver = useSelector(selectNoticeRecipient);
  const isOffline = useSelector(selectIsOffline);
  const problem = useSelector(selectProblem);
  const form = useRequestDraft();
  const [note, setNote] = useState("");
  const [isSaved, setIsSaved] = useState(false);
  const scrollRef = useRef(null);

  // The note is the last field, and the only one with a keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollRef.current.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  // An effect, so that the discard guard is off before the screen closes.
  const reportSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) reportSaved();
  }, [isSaved]);

  const handleSubmit = async () => {
    try {
      await dispatch(
        submitRequest({ ...form.draft, days: form.assessment.days, note: note.trim() }),
      );
      showToast(t(isOffline ? "form.queued" : "form.submitted"));
      setIsSaved(true);
    } catch {
      showToast(t("errors.storage.body"), { isError: true });
    }
  };

  const footer = (
    <>
      <DraftTotals assessment={form.assessment} />
      <Button
        icon="paper-plane-outline"
        label={approver ? t("form.sendTo", { name: approver.fullName }) : t("form.send")}
        isDisabled={Boolean(form.assessment.error || problem)}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody ref={scrollRef}>
        <ErrorBanner error={problem} />
        <DraftFields form={form} />
        <TextField
          label={t("form.note")}
          hint={t("form.noteHint")}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={note}
          onChangeText={setNote}
        />
      </ScrollBody>
      <DiscardGuard isActive={note.trim() !== "" && !isSaved} />
    </Screen>
  );
};

export default RequestForm;
