import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText, GradientHeader, SettingsButton } from "../../../components";
import { getLeaveYear } from "../../../domain/leaveYear";
import { getFirstName } from "../../../domain/text";
import useLocalization from "../../../i18n/useLocalization";
import { useColors } from "../../../theme";
import { selectUser } from "../../auth";
import { selectMyEmployee, selectSnapshot, selectToday } from "../../sync";
import { selectActiveWorkbook } from "../../workbooks";

const LeaveHeader = () => {
  const { t, formatLeaveYear } = useLocalization();
  const colors = useColors();
  const title = useSelector((state) => selectActiveWorkbook(state)?.title);
  const name = useSelector((state) => selectMyEmployee(state)?.fullName ?? selectUser(state)?.name);
  const yearStart = useSelector((state) => selectSnapshot(state)?.settings.yearStart);
  const today = useSelector(selectToday);
  const textProps = { color: colors.onGradient, numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

  return (
    <GradientHeader isOverlapped style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="caption" weight="medium" {...textProps}>
          {yearStart ? `${title} · ${formatLeaveYear(getLeaveYear(yearStart, today))}` : title}
        </AppText>
        <AppText role="heading" variant="title" {...textProps}>
          {t("leave.greeting", { name: getFirstName(name) })}
        </AppText>
      </View>
      <SettingsButton variant="onGradient" />
    </GradientHeader>
  );
};

export default LeaveHeader;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { flex: 1, marginLeft: 4 },
});
