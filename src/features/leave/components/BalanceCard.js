import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText, Button, Card, Divider } from "../../../components";
import { calculateBalance } from "../../../domain/balance";
import { getLeaveYear, isNewYearDue } from "../../../domain/leaveYear";
import useLocalization from "../../../i18n/useLocalization";
import { RADII, useColors, useHasLargeText } from "../../../theme";
import { selectMyAccount, selectProblem, selectToday } from "../../sync";
import BalanceRing from "./BalanceRing";

const BalanceLine = ({ name, balance }) => {
  const { t, formatNumber } = useLocalization();
  const dotColor = useColors().ring[name];
  const label = t(`balance.${name}`);
  const value = formatNumber(balance[name]);

  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.line}>
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <AppText isSecondary style={styles.label}>
        {label}
      </AppText>
      <AppText weight="bold">{value}</AppText>
    </View>
  );
};

const BalanceCard = ({ onRequest }) => {
  const { t } = useLocalization();
  const hasLargeText = useHasLargeText();
  const account = useSelector(selectMyAccount);
  const today = useSelector(selectToday);
  const isReadOnly = Boolean(useSelector(selectProblem));
  const balance = calculateBalance(account, getLeaveYear(account.yearStart, today), today);

  return (
    <Card>
      <View style={[styles.figures, !hasLargeText && styles.sideBySide]}>
        <BalanceRing balance={balance} />
        <View style={styles.lines}>
          <BalanceLine name="allowance" balance={balance} />
          {balance.carryOver !== 0 && <BalanceLine name="carryOver" balance={balance} />}
          <Divider />
          <BalanceLine name="taken" balance={balance} />
          <BalanceLine name="scheduled" balance={balance} />
          <BalanceLine name="pending" balance={balance} />
        </View>
      </View>
      {isNewYearDue(account.yearStart, today) && (
        <AppText variant="caption" isCentered>
          {t("balance.carryOverUnconfirmed")}
        </AppText>
      )}
      <Button icon="add" label={t("form.title")} isDisabled={isReadOnly} onPress={onRequest} />
    </Card>
  );
};

export default BalanceCard;

const styles = StyleSheet.create({
  figures: { gap: 16, paddingVertical: 4 },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  lines: { flexGrow: 1, flexShrink: 1, gap: 4 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  label: { flex: 1, fontSize: 14 },
});
