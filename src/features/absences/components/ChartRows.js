import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { AppText, getPersonTone, Touchable } from "../../../components";
import { isInRange } from "../../../domain/dates";
import useLocalization from "../../../i18n/useLocalization";
import { createThemedStyles, RADII, SPACING, useColors } from "../../../theme";

// Seven columns have to fit the screen at any text size.
const MAX_FONT_SCALE = 1.25;

const formatPercentage = (dayCount) => `${(dayCount / 7) * 100}%`;

const DayLabel = ({ day: { date, isToday, isHoliday } }) => {
  const { formatDate, formatWeekdayInitial } = useLocalization();
  const { tones } = useColors();
  const styles = useStyles();
  const tone = (isToday && tones.brand) || (isHoliday && tones.teal) || {};
  const textProps = { color: tone.foreground, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={[styles.dayLabel, { backgroundColor: tone.background }]}>
      <AppText variant="caption" {...textProps}>
        {formatWeekdayInitial(date)}
      </AppText>
      <AppText variant="label" {...textProps}>
        {formatDate(date, "day")}
      </AppText>
    </View>
  );
};

const DayColumns = ({ days, hasLabels = false, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {days.map((day) => (
        <View key={day.date} style={[styles.column, day.isWeekend && styles.weekend]}>
          {hasLabels && <DayLabel day={day} />}
        </View>
      ))}
      {children}
    </View>
  );
};

export const ChartHeaderRow = ({ days }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.name} />
      <DayColumns days={days} hasLabels />
    </View>
  );
};

export const ChartPersonRow = ({ employee: { employeeId, fullName }, ranges, days }) => {
  const { formatList, formatRange } = useLocalization();
  const navigation = useNavigation();
  const styles = useStyles();
  const { background, foreground } = useColors().tones[getPersonTone(fullName)];
  const rangeTexts = ranges.map((range) => formatRange(range, { hasWeekdays: true }));

  const renderBar = (range, index) => {
    const coveredDays = days.filter(({ date }) => isInRange(date, range));
    const position = {
      left: formatPercentage(days.indexOf(coveredDays[0])),
      width: formatPercentage(coveredDays.length),
    };
    return (
      <View key={index} style={[styles.barSlot, position]}>
        <View style={[styles.bar, { backgroundColor: background, borderColor: foreground }]} />
      </View>
    );
  };

  return (
    <Touchable
      aria-label={`${fullName}, ${formatList(rangeTexts)}`}
      onPress={() => navigation.navigate("Contact", { employeeId })}
      style={styles.row}
    >
      <AppText
        variant="label"
        isSecondary={false}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {fullName}
      </AppText>
      <DayColumns days={days}>{ranges.map(renderBar)}</DayColumns>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", minHeight: 46, marginRight: -SPACING.card },
  name: { width: 80, alignSelf: "center", paddingRight: 4 },
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1, alignItems: "center", justifyContent: "center" },
  // The margin covers the divider above, so that the column runs through all rows.
  weekend: { marginTop: -1, backgroundColor: colors.surfaceVariant },
  dayLabel: { alignItems: "center", minWidth: 26, marginVertical: 4, borderRadius: 10 },
  barSlot: { position: "absolute", height: "100%", justifyContent: "center", paddingHorizontal: 3 },
  bar: { height: 26, borderWidth: 1, borderRadius: RADII.pill },
}));
