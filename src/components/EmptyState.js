import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../theme";
import AppText from "./AppText";
import IconTile from "./IconTile";

/** Fills the space of missing content. `children` are its actions. */
const EmptyState = ({ icon, tone = "brand", title, body, children }) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} iconSize={44} style={styles.circle} />
    <AppText role="heading" variant="subtitle" isCentered>
      {title}
    </AppText>
    <AppText isSecondary isCentered>
      {body}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 28,
  },
  circle: {
    width: 96,
    height: 96,
    alignSelf: "center",
    marginBottom: 10,
    borderRadius: RADII.pill,
  },
  actions: { gap: 10, marginTop: SPACING.gutter },
});
