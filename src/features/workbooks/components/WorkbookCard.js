import { StyleSheet, View } from "react-native";
import { Badge, Button, Card, Icon, IconButton, IconTile, ListRow } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { SPACING, useColors } from "../../../theme";
import { isAccessProblem } from "../lib/problems";

const WorkbookCard = ({ workbook, now, isActive, isRetrying, onOpen, onRetry, onRemove }) => {
  const { t, formatElapsedTime } = useLocalization();
  const colors = useColors();
  const { title, role, lastSyncAt, problem } = workbook;

  if (isAccessProblem(problem)) {
    return (
      <Card>
        <ListRow
          isFlush
          leading={<IconTile icon="grid-outline" tone="neutral" />}
          title={title}
          subtitle={t(`workbooks.problems.${problem.code}`)}
          badge={<Badge tone="danger" label={t("workbooks.unavailable")} />}
        />
        <View style={styles.actions}>
          <Button
            tone="brand"
            label={t("common.tryAgain")}
            isLoading={isRetrying}
            onPress={onRetry}
            style={styles.action}
          />
          <Button
            tone="danger"
            label={t("workbooks.remove")}
            onPress={onRemove}
            style={styles.action}
          />
        </View>
      </Card>
    );
  }

  const syncText = lastSyncAt
    ? t("workbooks.synced", { time: formatElapsedTime(lastSyncAt, now) })
    : t("workbooks.notSynced");
  return (
    <Card style={styles.card}>
      <View style={styles.main}>
        <ListRow
          isFlush
          aria-selected={isActive}
          leading={<IconTile icon="grid-outline" tone="success" />}
          title={title}
          subtitle={`${t(`roles.${role}`)} · ${problem ? t(`errors.${problem.code}.title`) : syncText}`}
          trailing={isActive && <Icon name="checkmark-circle" color={colors.primary} />}
          onPress={onOpen}
        />
      </View>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t("workbooks.removeNamed", { title })}
        onPress={onRemove}
      />
    </Card>
  );
};

export default WorkbookCard;

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 4, paddingRight: 4 },
  main: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  action: { flexGrow: 1, minWidth: "45%" },
});
