import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { createThemedStyles, RADII, SPACING, useColors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";

const VISIBLE_DURATION_MS = 3_000;
// Clears the tab bar, and a footer with one button.
const BOTTOM_OFFSET = 96;

export const showToast = (message, { isError = false } = {}) => {
  Toast.show({ type: isError ? "error" : "success", text1: message });
  AccessibilityInfo.announceForAccessibility(message);
};

const ToastMessage = ({ icon, message }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={colors.background} />
      <AppText weight="medium" color={colors.background} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const TOAST_RENDERERS = {
  success: ({ text1 }) => <ToastMessage icon="checkmark-circle" message={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" message={text1} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
};

export default ToastHost;

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    maxWidth: "90%",
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.sheet,
    backgroundColor: colors.text,
    boxShadow: colors.shadow,
  },
  message: { flexShrink: 1 },
}));
