import { StyleSheet, View } from "react-native";
import { RADII, SIZES, SPACING, useColors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `isInline` continues the `title` with the `body` on the same line. */
const Banner = ({ tone, icon, title, body, isInline = false, trailing, onPress }) => {
  const { background, foreground } = useColors().tones[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon name={icon} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.text}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {body && (isInline ? " " : "\n")}
        {body}
      </AppText>
      {onPress && <Icon name="chevron-forward" color={foreground} />}
      {trailing}
    </Container>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});
