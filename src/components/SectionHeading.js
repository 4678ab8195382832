import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme";
import AppText from "./AppText";

/** `isMinor` gives the small grey label above a card. */
const SectionHeading = ({ title, detail, isMinor = false }) => (
  <View style={styles.row}>
    <AppText role="heading" variant={isMinor ? "label" : "heading"} style={styles.title}>
      {title}
    </AppText>
    {detail && <AppText variant="caption">{detail}</AppText>}
  </View>
);

export default SectionHeading;

const styles = StyleSheet.create({
  // The margin pulls the heading closer to its own section than to the one above.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.gap,
    marginTop: 2,
    marginBottom: -4,
    paddingHorizontal: 4,
  },
  title: { flexShrink: 1 },
});
