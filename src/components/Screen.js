import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SPACING } from "../theme";

/** The frame of every screen. In a tab, the tab bar covers the bottom inset. */
const Screen = ({ header, footer, isTab = false, statusBarStyle = "auto", children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    // Android draws edge to edge, so it needs the keyboard's padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {header}
      <View style={[styles.body, !isTab && !footer && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.gap) }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

export default Screen;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
