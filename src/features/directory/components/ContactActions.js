import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Card, IconTile, Touchable, useOpenUrl } from "../../../components";
import { RADII } from "../../../theme";
import useCopyText from "../hooks/useCopyText";
import { getContactUrls } from "../lib/contactUrls";

const LINK_ICONS = { call: "call", text: "chatbubble", email: "mail" };

const Action = ({ icon, label, isDisabled = false, onPress }) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={onPress}
    style={[styles.action, isDisabled && styles.disabled]}
  >
    <IconTile icon={icon} tone={isDisabled ? "neutral" : "brand"} style={styles.circle} />
    <AppText variant="label" isSecondary={isDisabled} isCentered maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </Touchable>
);

const ContactActions = ({ employee }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();
  const summary = [employee.fullName, employee.mobile, employee.email].filter(Boolean).join("\n");

  return (
    <Card style={styles.card}>
      {Object.entries(getContactUrls(employee)).map(([name, url]) => (
        <Action
          key={name}
          icon={LINK_ICONS[name]}
          label={t(`contact.${name}`)}
          isDisabled={url === ""}
          onPress={() => openUrl(url)}
        />
      ))}
      <Action icon="copy" label={t("contact.copy")} onPress={() => copyText(summary)} />
    </Card>
  );
};

export default ContactActions;

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: 8 },
  action: { flex: 1, alignItems: "center", gap: 6 },
  disabled: { opacity: 0.5 },
  circle: { width: 48, height: 48, borderRadius: RADII.pill },
});
