import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, SIZES, SPACING } from "../theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

const MAX_TITLE_SCALE = 1.4;

export const BackButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t("common.back")}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
};

export const SettingsButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t("settings.title")}
      variant={variant}
      onPress={() => navigation.navigate("Settings")}
    />
  );
};

/** A tab has a large title and the Settings button; any other screen has `leading` and a title. */
const TopBar = ({ title, isTab = false, leading = <BackButton />, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top + 8 }]}>
      <View style={styles.row}>
        {!isTab && leading}
        <AppText
          role="heading"
          variant={isTab ? "title" : "heading"}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={isTab ? styles.tabTitle : styles.title}
        >
          {title}
        </AppText>
        {isTab && <SettingsButton />}
      </View>
      {children}
    </View>
  );
};

export default TopBar;

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, marginRight: SIZES.touchTarget, textAlign: "center" },
  tabTitle: { flex: 1, marginLeft: 4 },
}));
