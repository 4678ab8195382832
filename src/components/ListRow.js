import { PixelRatio, StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * The `badge` moves below the texts rather than squeeze them under `minTextWidth`.
 * A pressable row with neither `badge` nor `trailing` ends in a chevron.
 */
const ListRow = ({
  leading,
  title,
  subtitle,
  badge,
  trailing,
  minTextWidth = 116,
  isFlush = false,
  onPress,
  ...accessibilityProps
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.row, !isFlush && styles.padded]}
      {...accessibilityProps}
    >
      {leading}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: minTextWidth * PixelRatio.getFontScale() }]}>
          <AppText weight="semibold">{title}</AppText>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {badge}
      </View>
      {trailing}
      {onPress && badge === undefined && !trailing && <Icon name="chevron-forward" />}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
  },
  padded: { paddingVertical: 11 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
