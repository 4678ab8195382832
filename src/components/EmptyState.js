import { StyleSheet, View } from "react-native";
import { RADII, SPACING, useColors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** Fills the space of missing content. `children` are its actions. */
const EmptyState = ({ icon, tone = "brand", title, body, children }) => {
  const { background, foreground } = useColors().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon name={icon} size={44} color={foreground} />
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered>
        {body}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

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
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 10,
    borderRadius: RADII.pill,
  },
  actions: { gap: 10, marginTop: SPACING.gutter },
});
