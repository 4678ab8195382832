import { StyleSheet, View } from "react-native";
import { AppText, Avatar, BackButton, GradientHeader } from "../../../components";
import { useColors } from "../../../theme";

const AVATAR_SIZE = 88;

const ContactHeader = ({ employee: { fullName, position } }) => {
  const colors = useColors();
  return (
    <GradientHeader isOverlapped>
      <BackButton variant="onGradient" />
      <View style={styles.avatar}>
        <Avatar name={fullName} size={AVATAR_SIZE} />
      </View>
      <AppText role="heading" variant="title" color={colors.onGradient} isCentered>
        {fullName}
      </AppText>
      {position !== "" && (
        <AppText color={colors.onGradient} isCentered>
          {position}
        </AppText>
      )}
    </GradientHeader>
  );
};

export default ContactHeader;

const styles = StyleSheet.create({
  avatar: { alignSelf: "center", marginTop: -20, marginBottom: 10 },
});
