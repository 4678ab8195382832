import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AbsencesBanner, ErrorBanner, Icon, SelectField } from "../../../components";
import { LEAVE_TYPES } from "../../../domain/requests";
import { SPACING, useColors, useHasLargeText } from "../../../theme";
import { TYPE_APPEARANCES } from "../lib/appearance";
import DateInput from "./DateInput";
import DayGrid from "./DayGrid";

/** The dates and type of a request. `form` is the result of useRequestDraft. */
const DraftFields = ({ form }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const isSideBySide = !useHasLargeText();
  const { draft, requestableRange } = form;
  const { icon, tone } = TYPE_APPEARANCES[draft.type];
  const typeOptions = useMemo(
    () =>
      LEAVE_TYPES.map((value) => ({
        value,
        label: t(`types.${value}`),
        icon: TYPE_APPEARANCES[value].icon,
      })),
    [t],
  );

  return (
    <>
      <View style={[styles.dates, isSideBySide && styles.row]}>
        <DateInput
          label={t("form.startDate")}
          value={draft.startDate}
          range={requestableRange}
          onChange={form.setStartDate}
          style={isSideBySide && styles.half}
        />
        <DateInput
          label={t("form.endDate")}
          value={draft.endDate}
          range={{ ...requestableRange, startDate: draft.startDate }}
          onChange={form.setEndDate}
          style={isSideBySide && styles.half}
        />
      </View>
      {draft.startDate <= draft.endDate && (
        <DayGrid range={draft} calendar={form.calendar} holidays={form.holidays} />
      )}
      <ErrorBanner error={form.assessment.error} />
      <AbsencesBanner absences={form.colleagueAbsences} messageKey="form.colleaguesOff" />
      <SelectField
        label={t("form.type")}
        options={typeOptions}
        value={draft.type}
        leading={<Icon name={icon} color={colors.tones[tone].foreground} />}
        onChange={form.setType}
      />
    </>
  );
};

export default DraftFields;

const styles = StyleSheet.create({
  dates: { gap: SPACING.gap },
  row: { flexDirection: "row" },
  half: { flex: 1 },
});
