import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../theme";

const ScrollBody = (scrollProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...scrollProps}
  />
);

export default ScrollBody;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.gutter },
});
