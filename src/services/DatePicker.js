import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button, Sheet } from "../components";
import { convertToLocalNoon, formatLocalDate } from "../domain/dates";
import { useColors } from "../theme";

const getNativeDateProps = (value, range) => ({
  mode: "date",
  value: convertToLocalNoon(value),
  minimumDate: convertToLocalNoon(range.startDate),
  maximumDate: convertToLocalNoon(range.endDate),
});

const AndroidDatePicker = ({ value, range, onChange, onClose }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeDateProps(value, range),
      onValueChange: (_, time) => {
        onClose();
        onChange(formatLocalDate(time));
      },
      onDismiss: onClose,
    }),
  );

  // Opened once: the component form of the picker resets its selection at each render.
  useEffect(() => {
    openDialog();
  }, []);

  return null;
};

const IosDatePicker = ({ label, value, range, onChange, onClose }) => {
  const { t, i18n } = useTranslation();
  const colors = useColors();

  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        {...getNativeDateProps(value, range)}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        onValueChange={(_, time) => onChange(formatLocalDate(time))}
        style={styles.calendar}
      />
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

/** Open while mounted. `value` and the argument of `onChange` are "YYYY-MM-DD" dates. */
const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

export default DatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});
