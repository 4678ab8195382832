import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { createThemedStyles, FONTS, RADII, SIZES, SPACING, TEXT_STYLES, useColors } from "../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";

const SearchField = ({ placeholder, value, onChange }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.box}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
};

export default SearchField;

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: SPACING.gap,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
}));
