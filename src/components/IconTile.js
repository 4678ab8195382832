import { StyleSheet, View } from "react-native";
import { RADII, SIZES, useColors } from "../theme";
import Icon from "./Icon";

const IconTile = ({ icon, tone, iconSize, style }) => {
  const { background, foreground } = useColors().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }, style]}>
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
  },
});
