import { useWindowDimensions, View } from "react-native";
import { AppText, Badge, Card, GradientHeader, Icon, IconTile, ListRow } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { createThemedStyles, RADII, SIZES, SPACING, useColors } from "../../../theme";

// Below this height the illustration would push the sign-in button off the screen.
const MIN_HEIGHT_FOR_ALL_CARDS = 760;

const SignInHero = () => {
  const { t } = useLocalization();
  const colors = useColors();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();

  return (
    <GradientHeader style={styles.hero}>
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Icon name="sunny" color={colors.gradient[1]} />
        </View>
        <AppText variant="title" color={colors.onGradient}>
          {t("common.appName")}
        </AppText>
      </View>
      <View aria-hidden style={styles.illustration}>
        <Card hasRows style={styles.firstCard}>
          <ListRow
            leading={<IconTile icon="sunny-outline" tone="brand" />}
            title={t("signIn.sampleDates")}
            subtitle={`${t("types.Annual")} · ${t("common.days", { count: 5 })}`}
            badge={<Badge tone="success" label={t("statuses.Approved")} />}
          />
        </Card>
        {height / fontScale >= MIN_HEIGHT_FOR_ALL_CARDS && (
          <>
            <Card hasRows style={styles.secondCard}>
              <ListRow
                leading={<IconTile icon="people-outline" tone="teal" />}
                title={t("signIn.sampleAbsences")}
                subtitle={t("signIn.sampleReturn")}
              />
            </Card>
            <Card hasRows style={styles.thirdCard}>
              <ListRow
                leading={<IconTile icon="pie-chart-outline" tone="violet" />}
                title={t("signIn.sampleBalance")}
                subtitle={t("signIn.sampleBalanceHint")}
              />
            </Card>
          </>
        )}
      </View>
    </GradientHeader>
  );
};

export default SignInHero;

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 2 },
  brand: { flexDirection: "row", alignItems: "center", gap: 10, margin: SPACING.gap },
  logo: {
    width: SIZES.tile,
    height: SIZES.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.field,
    backgroundColor: colors.onGradient,
  },
  illustration: {
    width: "100%",
    maxWidth: 334,
    alignSelf: "center",
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: 36,
  },
  firstCard: { transform: [{ rotate: "-3deg" }] },
  secondCard: { marginLeft: 32, transform: [{ rotate: "2deg" }] },
  thirdCard: { marginRight: 56, transform: [{ rotate: "-2deg" }] },
}));
