import { StyleSheet } from "react-native";
import { useColors } from "./ThemeProvider";
import { DARK_COLORS, LIGHT_COLORS } from "./tokens";

/** Returns a hook that gives `buildStyles(colors)` for the system's current theme. */
const createThemedStyles = (buildStyles) => {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const useStyles = () => (useColors() === DARK_COLORS ? darkStyles : lightStyles);
  return useStyles;
};

export default createThemedStyles;
