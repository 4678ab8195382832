import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText, Card, IconTile, ListRow, ProgressBar } from "../../../components";
import { isInRange } from "../../../domain/dates";
import { getLeaveYear } from "../../../domain/leaveYear";
import { selectSnapshot, selectToday } from "../../sync";
import useInvitationPreview from "../hooks/useInvitationPreview";

const SetupChecklist = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { holidays, settings, staff } = useSelector(selectSnapshot);
  const leaveYear = getLeaveYear(settings.yearStart, useSelector(selectToday));
  const { data: invitations } = useInvitationPreview();
  const holidayCount = holidays.filter(({ date }) => isInRange(date, leaveYear)).length;

  const steps = [
    {
      route: "ImportStaff",
      textKey: "import",
      icon: "people-outline",
      isDone: staff.length > 1,
      result: t("common.people", { count: staff.length }),
    },
    {
      route: "AddHolidays",
      textKey: "holidays",
      icon: "flag-outline",
      isDone: holidayCount > 0,
      result: t("holidays.inThisYear", { holidayCount }),
    },
    {
      route: "Invite",
      textKey: "invite",
      icon: "qr-code-outline",
      isDone: invitations?.invitedCount > 0 && invitations.uninvitedEmails.length === 0,
      result: t("invite.everyoneInvited"),
    },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("manage.checklist")}
        </AppText>
        <AppText variant="caption">
          {t("manage.progress", { doneCount, totalCount: steps.length })}
        </AppText>
      </View>
      <ProgressBar label={t("manage.checklist")} value={doneCount} max={steps.length} />
      {steps.map(({ route, textKey, icon, isDone, result }) => (
        <ListRow
          key={route}
          isFlush
          leading={
            <IconTile icon={isDone ? "checkmark" : icon} tone={isDone ? "success" : "brand"} />
          }
          title={t(`${textKey}.title`)}
          subtitle={isDone ? result : t(`${textKey}.summary`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
};

export default SetupChecklist;

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  title: { flex: 1 },
});
