import { useTranslation } from "react-i18next";
import { IconButton, TopBar } from "../components";
import { RequestForm } from "../features/leave";
import { useNotificationSetting } from "../features/settings";
import { SyncGate } from "../features/sync";

const RequestFormScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { requestPermissionIfEnabled } = useNotificationSetting();

  const handleSaved = () => {
    navigation.goBack();
    // Asked now, when the user has a decision to wait for.
    requestPermissionIfEnabled();
  };

  const header = (
    <TopBar
      title={t("form.title")}
      leading={<IconButton icon="close" label={t("common.close")} onPress={navigation.goBack} />}
    />
  );

  return (
    <SyncGate fallbackHeader={header}>
      <RequestForm header={header} onSaved={handleSaved} />
    </SyncGate>
  );
};

export default RequestFormScreen;
