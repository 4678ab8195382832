import { StyleSheet } from "react-native";
import { RADII, SIZES, useColors } from "../theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, variant = "filled", onPress }) => {
  const colors = useColors();
  const [backgroundColor, color] = {
    filled: [colors.surfaceVariant, colors.text],
    onGradient: [colors.gradientControl, colors.onGradient],
    plain: ["transparent", colors.textSecondary],
  }[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
