import { View } from "react-native";
import { createThemedStyles, RADII, SIZES } from "../theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

const INSET = 3;

const SegmentedControl = ({ options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.highlight} />}
            <AppText variant="label" isSecondary={!isSelected}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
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
