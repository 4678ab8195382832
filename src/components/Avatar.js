import { StyleSheet, View } from "react-native";
import { RADII, SIZES, useColors } from "../theme";
import AppText from "./AppText";

const PERSON_TONES = ["violet", "info", "teal", "success", "warning", "danger", "brand"];

/** Gives a person the same colour on every screen. */
export const getPersonTone = (name) => {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return PERSON_TONES[checksum % PERSON_TONES.length];
};

const getInitials = (name) => {
  const [firstInitial, ...otherInitials] = name.split(" ").map((word) => [...word][0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ""}`.toUpperCase();
};

const Avatar = ({ name, size = SIZES.tile }) => {
  const { background, foreground } = useColors().tones[getPersonTone(name)];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <AppText
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
