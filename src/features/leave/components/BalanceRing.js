import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { AppText } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { useColors } from "../../../theme";

const SIZE = 122;
const STROKE_WIDTH = 12;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const ARC_GAP = 3;

const listArcs = ({ taken, scheduled, pending, remaining }) => {
  const parts = Object.entries({
    taken,
    scheduled,
    pending,
    available: remaining - pending,
  }).filter(([, days]) => days > 0);
  const totalDays = parts.reduce((sum, [, days]) => sum + days, 0);
  const gap = parts.length > 1 ? ARC_GAP : 0;
  let end = 0;
  return parts.map(([name, days]) => {
    const start = end;
    end += (days / totalDays) * CIRCUMFERENCE;
    return { name, start, length: Math.max(end - start - gap, 1) };
  });
};

const BalanceRing = ({ balance }) => {
  const { t, formatNumber } = useLocalization();
  const colors = useColors();
  const arcs = listArcs(balance);
  const remaining = formatNumber(balance.remaining);

  return (
    <View accessible aria-label={`${remaining} ${t("balance.remaining")}`} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          {arcs.length === 0 && <Circle {...CIRCLE} stroke={colors.border} />}
          {arcs.map(({ name, start, length }) => (
            <Circle
              key={name}
              {...CIRCLE}
              stroke={colors.ring[name]}
              strokeDasharray={[length, CIRCUMFERENCE - length]}
              strokeDashoffset={CIRCUMFERENCE - start}
            />
          ))}
        </Svg>
      </View>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={remaining.length > 3 ? styles.longNumber : styles.number}
      >
        {remaining}
      </AppText>
      <AppText variant="caption" allowFontScaling={false}>
        {t("balance.remaining")}
      </AppText>
    </View>
  );
};

export default BalanceRing;

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  number: { fontSize: 36, lineHeight: 42 },
  longNumber: { fontSize: 28, lineHeight: 36 },
});
