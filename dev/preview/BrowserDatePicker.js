import { useTranslation } from "react-i18next";
import { Button, Sheet } from "../../src/components";

const BrowserDatePicker = ({ label, value, range, onChange, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={label} onClose={onClose}>
      <input
        type="date"
        aria-label={label}
        defaultValue={value}
        min={range.startDate}
        max={range.endDate}
        required
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{ padding: 12, fontSize: 17 }}
      />
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

export default BrowserDatePicker;
