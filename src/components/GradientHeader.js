import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING, useColors } from "../theme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };
const OVERLAP_HEIGHT = 60;

/** With `isOverlapped`, the content that follows starts inside its lower edge. */
const GradientHeader = ({ isOverlapped = false, style, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={colors.gradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[
        styles.header,
        { paddingTop: insets.top + 8 },
        isOverlapped && styles.overlapped,
        style,
      ]}
    >
      {children}
    </LinearGradient>
  );
};

export default GradientHeader;

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.gutter,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  overlapped: { paddingBottom: OVERLAP_HEIGHT, marginBottom: -OVERLAP_HEIGHT },
});
