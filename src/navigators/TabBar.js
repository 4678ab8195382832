import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { AppText, Icon, Touchable } from "../components";
import { createThemedStyles, RADII, useColors } from "../theme";

const ICONS_BY_ROUTE = {
  Leave: "sunny",
  Absences: "calendar",
  Directory: "people",
  Team: "file-tray",
};
const BAR_PADDING = 8;
const TAB_HEIGHT = 54;
const MAX_LABEL_SCALE = 1.15;
const HIGHLIGHT_SPRING = { duration: 250, dampingRatio: 0.85 };

const TabButton = ({ title, icon, badgeCount, isSelected, onPress }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? colors.tones.brand.foreground : colors.textSecondary;
  const label =
    badgeCount > 0 ? `${title}, ${t("team.requestCount", { count: badgeCount })}` : title;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <AppText variant="badge" allowFontScaling={false} isCentered style={styles.badge}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();
  const tabWidth = (useWindowDimensions().width - 2 * BAR_PADDING) / state.routes.length;
  const highlightOffset = state.index * tabWidth;
  // Reanimated skips the spring when Reduce Motion is on.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(highlightOffset, HIGHLIGHT_SPRING) }],
  }));

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, BAR_PADDING) }]}
    >
      <Animated.View style={[styles.highlight, { width: tabWidth }, slideStyle]} />
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          title={descriptors[key].options.title}
          icon={ICONS_BY_ROUTE[name]}
          badgeCount={descriptors[key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

export default TabBar;

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    padding: BAR_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlight: {
    position: "absolute",
    top: BAR_PADDING,
    left: BAR_PADDING,
    height: TAB_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.tones.brand.background,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, height: TAB_HEIGHT },
  badgeAnchor: { position: "absolute", top: -6, left: 15, width: 40, alignItems: "flex-start" },
  badge: {
    overflow: "hidden",
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
