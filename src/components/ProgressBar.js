import { View } from "react-native";
import { createThemedStyles, RADII } from "../theme";

const ProgressBar = ({ label, value, max }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(value / max) * 100}%` }]} />
    </View>
  );
};

export default ProgressBar;

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: 8, backgroundColor: colors.primary },
}));
