import { ScrollView, View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../theme";
import AppText from "./AppText";
import RadioOptions from "./RadioOptions";

/** Takes `options`, `value` and `onChange`. The chips scroll out to the edges of the screen. */
const ChipGroup = (radioProps) => {
  const styles = useStyles();

  const renderChip = (label, isSelected) => (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      <AppText variant="label" style={isSelected && styles.selectedLabel}>
        {label}
      </AppText>
    </View>
  );

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <RadioOptions {...radioProps} renderOption={renderChip} optionStyle={styles.target} />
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
