import { Screen } from "../components";
import { LeaveHeader, LeaveOverview } from "../features/leave";
import { SyncGate } from "../features/sync";
import { OwnerBanners } from "../features/workbookAdmin";

const LeaveScreen = () => (
  <Screen isTab statusBarStyle="light" header={<LeaveHeader />}>
    <SyncGate>
      <LeaveOverview banners={<OwnerBanners />} />
    </SyncGate>
  </Screen>
);

export default LeaveScreen;
