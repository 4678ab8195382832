import { StyleSheet, View } from "react-native";
import { RADII, useColors } from "../theme";
import AppText from "./AppText";

const Badge = ({ label, tone }) => {
  const { background, foreground } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
});
