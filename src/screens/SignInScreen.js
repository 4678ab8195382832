import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText, Banner, Button, ErrorBanner, GradientScreen } from "../components";
import { selectUser, SignInHero, useSignIn } from "../features/auth";
import { selectUnsentCount } from "../features/sync";

const SignInScreen = () => {
  const { t } = useTranslation();
  const expiredUser = useSelector(selectUser);
  const unsentCount = useSelector(selectUnsentCount);
  const { mutate: signIn, isPending, error } = useSignIn();

  return (
    <GradientScreen header={<SignInHero />}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          {t("signIn.title")}
        </AppText>
        <AppText isSecondary>{t("signIn.body")}</AppText>
      </View>
      <ErrorBanner error={error} />
      {expiredUser && !error && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t("signIn.expiredTitle")}
          body={t(unsentCount > 0 ? "signIn.expiredWithUnsent" : "signIn.expiredBody", {
            email: expiredUser.email,
          })}
        />
      )}
      <Button
        icon="logo-google"
        label={t(error ? "common.tryAgain" : "signIn.button")}
        isLoading={isPending}
        onPress={signIn}
      />
      <AppText variant="caption" isCentered>
        {t("signIn.privacy")}
      </AppText>
    </GradientScreen>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: 10, padding: 8 },
});
