import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, Field, Icon, Touchable, useFieldStyles } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { useServices } from "../../../services/ServicesContext";

const DateInput = ({ label, value, range, onChange, style }) => {
  const { formatDate } = useLocalization();
  const fieldStyles = useFieldStyles();
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Field label={label} style={style}>
      <Touchable
        aria-label={`${label}: ${formatDate(value, "weekdayDayMonthYear")}`}
        onPress={() => setIsPicking(true)}
        style={[fieldStyles.box, styles.box]}
      >
        <Icon name="calendar-outline" />
        <AppText weight="medium" style={styles.value}>
          {formatDate(value)}
        </AppText>
      </Touchable>
      {isPicking && (
        <DatePicker
          label={label}
          value={value}
          range={range}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
};

export default DateInput;

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", gap: 8, paddingRight: 4 },
  value: { flex: 1 },
});
