import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../components";

/** While `isActive`, asks before the screen closes, also by Android's back button. */
const DiscardGuard = ({ isActive }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t("form.discardTitle")}
      body={t("form.discardBody")}
      confirmLabel={t("form.discard")}
      keepLabel={t("form.keepEditing")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
