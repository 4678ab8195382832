import { ScrollView, View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `options` are { value, label }. The chips scroll out to the edges of the screen. */
const ChipGroup = ({ options, value, onChange }) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" style={isSelected && styles.selectedLabel}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

export default ChipGroup;

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.gutter, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: SPACING.gutter },
  target: { justifyContent: "center", minHeight: SIZES.touchTarget },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  selectedLabel: { color: colors.background },
}));
