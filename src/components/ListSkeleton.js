import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { createThemedStyles, RADII, SIZES, SPACING } from "../theme";
import Card from "./Card";

const PULSE_DURATION_MS = 800;

/** `rowCounts` has one number for each card. */
const ListSkeleton = ({ rowCounts = [2, 4] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the animation when Reduce Motion is on.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.container}>
      {rowCounts.map((rowCount, cardIndex) => (
        <Card key={cardIndex} hasRows>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <Animated.View key={rowIndex} style={[styles.row, pulseStyle]}>
              <View style={[styles.shape, styles.circle]} />
              <View style={styles.lines}>
                <View style={[styles.shape, styles.titleLine]} />
                <View style={[styles.shape, styles.subtitleLine]} />
              </View>
            </Animated.View>
          ))}
        </Card>
      ))}
    </View>
  );
};

export default ListSkeleton;

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingVertical: 11 },
  lines: { flex: 1, gap: 8 },
  shape: { borderRadius: RADII.pill, backgroundColor: colors.border },
  circle: { width: SIZES.tile, height: SIZES.tile },
  titleLine: { width: "55%", height: 12 },
  subtitleLine: { width: "35%", height: 10 },
}));
