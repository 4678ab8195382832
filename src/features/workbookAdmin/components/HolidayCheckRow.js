import { Badge, Icon, ListRow } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { useColors } from "../../../theme";

const CHECKBOX_SIZE = 26;

const HolidayCheckRow = ({ holiday: { date, name, isInSheet }, isChecked, onToggle }) => {
  const { t, formatDate } = useLocalization();
  const colors = useColors();
  const texts = { title: name, subtitle: formatDate(date, "weekdayDayMonthYear") };

  if (isInSheet) {
    return <ListRow {...texts} badge={<Badge tone="teal" label={t("holidays.inSheet")} />} />;
  }
  return (
    <ListRow
      {...texts}
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={CHECKBOX_SIZE}
          color={isChecked ? colors.primary : colors.textSecondary}
        />
      }
      onPress={() => onToggle(date)}
    />
  );
};

export default HolidayCheckRow;
