import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card } from "../../../components";
import { isInRange, listWeekDates, listWeekStarts } from "../../../domain/dates";
import { isInWorkWeek } from "../../../domain/workCalendar";
import useLocalization from "../../../i18n/useLocalization";
import { RADII, useColors } from "../../../theme";

const MAX_WEEK_COUNT = 6;
const MAX_CELL_FONT_SCALE = 1.4;

const getCellColors = (colors, date, range, calendar) => {
  if (!isInRange(date, range)) return { foreground: colors.textSecondary };
  if (!isInWorkWeek(calendar, date)) return colors.tones.neutral;
  if (calendar.holidayDates.has(date)) return colors.tones.teal;
  return { background: colors.primary, foreground: colors.onPrimary };
};

const DayCell = ({ label, background, foreground, style }) => (
  <View style={[styles.cell, { backgroundColor: background }, style]}>
    <AppText variant="label" color={foreground} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
      {label}
    </AppText>
  </View>
);

/** Shows which days of `range` count, and names the holidays that do not. */
const DayGrid = ({ range, calendar, holidays }) => {
  const { t, formatDate, formatList, formatWeekdayInitial } = useLocalization();
  const colors = useColors();
  const weekStarts = listWeekStarts(range);
  const weeks = weekStarts.slice(0, MAX_WEEK_COUNT).map(listWeekDates);
  const holidayNames = holidays
    .filter(({ date }) => isInRange(date, range) && isInWorkWeek(calendar, date))
    .map(({ date, name }) => name || formatDate(date));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.grid}>
        <View style={styles.week}>
          {weeks[0].map((date) => (
            <DayCell key={date} label={formatWeekdayInitial(date)} style={styles.headerCell} />
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) => (
              <DayCell
                key={date}
                label={formatDate(date, "day")}
                {...getCellColors(colors, date, range, calendar)}
              />
            ))}
          </View>
        ))}
      </View>
      {weekStarts.length > MAX_WEEK_COUNT && (
        <AppText variant="caption" isCentered>
          {t("form.moreWeeks", { count: weekStarts.length - MAX_WEEK_COUNT })}
        </AppText>
      )}
      {holidayNames.length > 0 && (
        <View style={styles.legend}>
          <View style={[styles.dot, { backgroundColor: colors.tones.teal.foreground }]} />
          <AppText variant="caption" style={styles.legendText}>
            {t("form.holidaysExcluded", {
              count: holidayNames.length,
              names: formatList(holidayNames),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
};

export default memo(DayGrid);

const styles = StyleSheet.create({
  card: { gap: 8 },
  grid: { gap: 4 },
  week: { flexDirection: "row", gap: 4 },
  cell: {
    overflow: "hidden",
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 32,
    borderRadius: 10,
  },
  headerCell: { minHeight: 0 },
  legend: { flexDirection: "row", alignItems: "center", gap: 8 },
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
  legendText: { flex: 1 },
});
