import { ActivityIndicator, StyleSheet } from "react-native";
import { RADII, SIZES, useColors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Without a `tone`, it is the screen's main action. */
const Button = ({
  label,
  icon,
  tone,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  onPress,
  style,
}) => {
  const colors = useColors();
  const { background, foreground } = colors.tones[isDisabled ? "neutral" : tone] ?? {
    background: colors.primary,
    foreground: colors.onPrimary,
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: background },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        isCentered
        numberOfLines={2}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: SIZES.button,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  compactButton: { gap: 6, minHeight: SIZES.touchTarget, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
