import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import appConfig from "../../app.json";
import {
  AppText,
  Avatar,
  Badge,
  Button,
  Card,
  IconTile,
  ListRow,
  Screen,
  ScrollBody,
  SectionHeading,
  TopBar,
} from "../components";
import { selectUser, SignOutSheet } from "../features/auth";
import { PreferencesCard } from "../features/settings";
import { selectUnsentCount, SyncNowRow } from "../features/sync";
import { selectActiveWorkbook, WorkbookSwitcher } from "../features/workbooks";

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const role = useSelector((state) => selectActiveWorkbook(state)?.role);
  const unsentCount = useSelector(selectUnsentCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<TopBar title={t("settings.title")} />}>
      <ScrollBody>
        <Card>
          <ListRow
            isFlush
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={user.email}
            minTextWidth={160}
            badge={<Badge tone="brand" label={t(`roles.${role}`)} />}
          />
        </Card>

        <SectionHeading isMinor title={t("settings.workbook")} />
        <Card hasRows>
          <WorkbookSwitcher />
          <SyncNowRow />
          {role === "owner" && (
            <ListRow
              leading={<IconTile icon="construct-outline" tone="brand" />}
              title={t("manage.title")}
              onPress={() => navigation.navigate("ManageWorkbook")}
            />
          )}
          <ListRow
            leading={<IconTile icon="albums-outline" tone="neutral" />}
            title={t("settings.addOrRemove")}
            onPress={() => navigation.navigate("Workbooks")}
          />
        </Card>

        <SectionHeading isMinor title={t("settings.preferences")} />
        <PreferencesCard />

        <Button
          tone="danger"
          icon="log-out-outline"
          label={t("signOut.button")}
          onPress={() => setIsSigningOut(true)}
        />
        <AppText variant="caption" isCentered>
          {t("common.appName")} {appConfig.expo.version}
        </AppText>
      </ScrollBody>
      {isSigningOut && (
        <SignOutSheet unsentCount={unsentCount} onClose={() => setIsSigningOut(false)} />
      )}
    </Screen>
  );
};

export default SettingsScreen;
