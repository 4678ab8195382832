import { View } from "react-native";
import { createThemedStyles, RADII, SIZES } from "../theme";
import AppText from "./AppText";
import RadioOptions from "./RadioOptions";

const INSET = 3;

/** Takes `options`, `value` and `onChange`. */
const SegmentedControl = (radioProps) => {
  const styles = useStyles();

  const renderSegment = (label, isSelected) => (
    <>
      {isSelected && <View style={styles.highlight} />}
      <AppText variant="label" isSecondary={!isSelected}>
        {label}
      </AppText>
    </>
  );

  return (
    <View role="radiogroup" style={styles.track}>
      <RadioOptions {...radioProps} renderOption={renderSegment} optionStyle={styles.segment} />
    </View>
  );
};

export default SegmentedControl;

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: SIZES.touchTarget,
  },
  highlight: {
    position: "absolute",
    inset: INSET,
    borderRadius: RADII.field - INSET,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
}));
