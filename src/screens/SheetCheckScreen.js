import { useTranslation } from "react-i18next";
import { Screen, TopBar } from "../components";
import { SyncGate } from "../features/sync";
import { SheetCheck } from "../features/workbookAdmin";

const SheetCheckScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t("sheetCheck.title")} />}>
      <SyncGate>
        <SheetCheck heading={t("sheetCheck.cells")} />
      </SyncGate>
    </Screen>
  );
};

export default SheetCheckScreen;
