import { useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { foldText } from "../domain/text";
import { createThemedStyles, FONTS, RADII, SIZES, SPACING, TEXT_STYLES, useColors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";

const matchesQuery = (query, label) => foldText(label).includes(foldText(query));

/** `options` are { value, label, icon? }. A `trigger` is shown instead of the selected label. */
const Select = ({
  label,
  options,
  value,
  placeholder,
  leading,
  trigger,
  isSearchable = false,
  onChange,
  style,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const dropdownRef = useRef(null);
  // The dropdown writes an index into each of its items, so it gets copies.
  const items = useMemo(() => options.map((option) => ({ ...option })), [options]);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  const renderLeading = () => {
    if (trigger) return <View style={styles.trigger}>{trigger}</View>;
    return leading && <View style={styles.leading}>{leading}</View>;
  };

  const renderItem = (item, isSelected) => (
    <View style={styles.item}>
      {item.icon && <Icon name={item.icon} />}
      <AppText weight="medium" style={styles.itemLabel}>
        {item.label}
      </AppText>
      {isSelected && <Icon name="checkmark" color={colors.primary} />}
    </View>
  );

  return (
    // The library's own trigger has no role, and does not announce its value.
    <View
      accessible
      role="combobox"
      aria-label={`${label}: ${selectedLabel}`}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => dropdownRef.current.open()}
    >
      <Dropdown
        ref={dropdownRef}
        accessibilityLabel={label}
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={placeholder}
        search={isSearchable}
        searchQuery={matchesQuery}
        searchPlaceholder={t("common.search")}
        searchPlaceholderTextColor={colors.textSecondary}
        autoScroll={false}
        inverted={false}
        activeColor={colors.surfaceVariant}
        renderItem={renderItem}
        renderLeftIcon={renderLeading}
        renderRightIcon={() => <Icon name="chevron-down" />}
        onChange={(item) => onChange(item.value)}
        style={style}
        containerStyle={styles.menu}
        inputSearchStyle={styles.search}
        selectedTextStyle={trigger ? styles.hidden : styles.selectedText}
        placeholderStyle={styles.placeholder}
      />
    </View>
  );
};

export default Select;

const useStyles = createThemedStyles((colors) => ({
  trigger: { flex: 1 },
  hidden: { display: "none" },
  leading: { marginRight: SPACING.gap },
  selectedText: { ...TEXT_STYLES.body, color: colors.text, fontFamily: FONTS.semibold },
  placeholder: { ...TEXT_STYLES.body, color: colors.textSecondary },
  menu: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  search: {
    borderColor: colors.border,
    borderRadius: 8,
    color: colors.text,
    fontFamily: FONTS.regular,
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.gap,
  },
  itemLabel: { flex: 1 },
}));
