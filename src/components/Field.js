import { View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../theme";
import AppText from "./AppText";

/** A form control with its label above, and its `error` or `hint` below. */
const Field = ({ label, hint, error, style, children }) => {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {children}
      {Boolean(error || hint) && (
        <AppText variant="caption" aria-live="polite" style={error && styles.error}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
};

export default Field;

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  error: { color: colors.tones.danger.foreground },
}));
