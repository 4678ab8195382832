import { View } from "react-native";
import { useSelector } from "react-redux";
import { AppText } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { createThemedStyles } from "../../../theme";
import { selectToday } from "../../sync";

// The totals sit in a fixed footer, which must leave room for the form.
const MAX_FONT_SCALE = 1.3;

const Total = ({ value, label, hasDivider = false }) => {
  const { formatNumber } = useLocalization();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${formatNumber(value)} ${label}`}
      style={[styles.total, hasDivider && styles.divided]}
    >
      <AppText
        variant="title"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={value < 0 && styles.negative}
      >
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
        {label}
      </AppText>
    </View>
  );
};

const DraftTotals = ({ assessment: { days, charges } }) => {
  const { t, formatLeaveYear } = useLocalization();
  const styles = useStyles();
  const today = useSelector(selectToday);
  const shouldNameYears = charges.some(({ leaveYear }) => leaveYear.startDate > today);

  return (
    <View aria-live="polite" style={styles.row}>
      <Total value={days} label={t("form.workingDays", { count: days })} />
      {charges.map((charge) => (
        <Total
          key={charge.leaveYear.startDate}
          value={charge.balance.remaining - charge.days}
          label={
            shouldNameYears
              ? t("form.leftInYear", { year: formatLeaveYear(charge.leaveYear) })
              : t("form.leftAfterApproval")
          }
          hasDivider
        />
      ))}
    </View>
  );
};

export default DraftTotals;

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  total: { flex: 1, alignItems: "center", paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  negative: { color: colors.tones.danger.foreground },
}));
