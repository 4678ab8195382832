import { createContext, useContext } from "react";
import { useColorScheme, View } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "./tokens";

const ColorsContext = createContext(LIGHT_COLORS);

export const useColors = () => useContext(ColorsContext);

/** Follows the system's light or dark theme, and paints the app's background. */
export const ThemeProvider = ({ children }) => {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  return (
    <ColorsContext value={colors}>
      <View style={{ flex: 1, backgroundColor: colors.background }}>{children}</View>
    </ColorsContext>
  );
};
