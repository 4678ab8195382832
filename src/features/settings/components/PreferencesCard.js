import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "react-native";
import { Banner, Card, IconTile, ListRow } from "../../../components";
import { LANGUAGE_NAMES } from "../../../i18n";
import { useServices } from "../../../services/ServicesContext";
import { useColors } from "../../../theme";
import useNotificationSetting from "../hooks/useNotificationSetting";
import LanguageSheet from "./LanguageSheet";

const PreferencesCard = () => {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const { links } = useServices();
  const { isOn, isBlocked, toggleNotifications } = useNotificationSetting();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <Card hasRows>
        <ListRow
          leading={<IconTile icon="language" tone="violet" />}
          title={t("settings.language")}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <ListRow
          leading={<IconTile icon="notifications-outline" tone="warning" />}
          title={t("settings.notifications")}
          subtitle={t("settings.notificationsHint")}
          trailing={
            <Switch
              aria-label={t("settings.notifications")}
              value={isOn}
              onValueChange={toggleNotifications}
              thumbColor={colors.switchThumb}
              trackColor={{ true: colors.primary, false: colors.ring.taken }}
            />
          }
        />
      </Card>
      {isBlocked && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t("settings.notificationsBlocked")}
          body={t("settings.openSystemSettings")}
          onPress={links.openSystemSettings}
        />
      )}
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </>
  );
};

export default PreferencesCard;
