import { useTranslation } from "react-i18next";
import { Screen, TopBar } from "../components";
import { SyncGate } from "../features/sync";
import { NewYearBanner, SetupChecklist, SheetCheck } from "../features/workbookAdmin";

const ManageWorkbookScreen = () => {
  const { t } = useTranslation();
  const tools = (
    <>
      <NewYearBanner />
      <SetupChecklist />
    </>
  );

  return (
    <Screen header={<TopBar title={t("manage.title")} />}>
      <SyncGate>
        <SheetCheck heading={t("sheetCheck.title")} header={tools} />
      </SyncGate>
    </Screen>
  );
};

export default ManageWorkbookScreen;
