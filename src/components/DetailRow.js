import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme";
import AppText from "./AppText";

const DetailRow = ({ label, value }) => (
  <View accessible style={styles.row}>
    <AppText isSecondary>{label}</AppText>
    <AppText weight="semibold" style={styles.value}>
      {value}
    </AppText>
  </View>
);

export default DetailRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
  value: { flexShrink: 1 },
});
