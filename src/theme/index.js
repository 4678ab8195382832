export { default as createThemedStyles } from "./createThemedStyles";
export { default as FONT_FILES } from "./fontFiles";
export { FONTS, RADII, SIZES, SPACING, TEXT_STYLES } from "./tokens";
export { ThemeProvider, useColors } from "./ThemeProvider";
export { default as useHasLargeText } from "./useHasLargeText";
