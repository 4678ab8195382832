import { Text } from "react-native";
import { FONTS, TEXT_STYLES, useColors } from "../theme";

const SECONDARY_VARIANTS = ["caption", "label"];
const MAX_FONT_SCALE = 2;
// Text that is already large grows less, so that its words still fit on one line.
const MAX_FONT_SCALES = { display: 1.4, title: 1.4, subtitle: 1.6 };

const AppText = ({
  variant = "body",
  weight,
  color,
  isSecondary = SECONDARY_VARIANTS.includes(variant),
  isCentered = false,
  style,
  ...textProps
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? (isSecondary ? colors.textSecondary : colors.text) },
        weight && { fontFamily: FONTS[weight] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
