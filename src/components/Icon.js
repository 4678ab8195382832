import Ionicons from "@expo/vector-icons/Ionicons";
import { SIZES, useColors } from "../theme";

/** Icons are decoration: the control around one carries the label. */
const Icon = ({ name, size = SIZES.icon, color }) => {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.textSecondary} />;
};

export default Icon;
