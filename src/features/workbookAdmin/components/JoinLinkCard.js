import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { AppText, Button, Card } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { RADII } from "../../../theme";

const JoinLinkCard = ({ joinUrl }) => {
  const { t } = useTranslation();
  const { shareText } = useServices();

  return (
    <Card>
      <View accessible role="img" aria-label={t("invite.qrCode")} style={styles.code}>
        <QRCode value={joinUrl} size={176} quietZone={12} />
      </View>
      <AppText variant="caption" isCentered>
        {t("invite.qrHint")}
      </AppText>
      <Button
        tone="brand"
        icon="share-outline"
        label={t("invite.shareLink")}
        onPress={() => shareText(t("invite.message", { joinUrl }))}
      />
    </Card>
  );
};

export default JoinLinkCard;

const styles = StyleSheet.create({
  code: { overflow: "hidden", alignSelf: "center", borderRadius: RADII.field },
});
