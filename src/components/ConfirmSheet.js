import { useTranslation } from "react-i18next";
import Banner from "./Banner";
import Button from "./Button";
import Sheet from "./Sheet";

/** Asks before a destructive action. `unsentCount` is how many queued items it would discard. */
const ConfirmSheet = ({
  title,
  body,
  unsentCount = 0,
  confirmLabel,
  keepLabel,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();

  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <Sheet title={title} body={body} onClose={onClose}>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={t("common.unsentWarning", { count: unsentCount })}
        />
      )}
      <Button tone="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button tone="brand" label={keepLabel} onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
