import { useTranslation } from "react-i18next";
import { Screen, TopBar } from "../components";
import { SyncGate } from "../features/sync";
import { TeamOverview } from "../features/team";

const TeamScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TopBar isTab title={t("team.title")} />}>
      <SyncGate>
        <TeamOverview />
      </SyncGate>
    </Screen>
  );
};

export default TeamScreen;
