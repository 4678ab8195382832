import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SegmentedControl, TopBar } from "../components";
import { AbsenceList, WallChart } from "../features/absences";
import { SyncGate } from "../features/sync";

const VIEWS = ["list", "calendar"];

const AbsencesScreen = () => {
  const { t } = useTranslation();
  const [view, setView] = useState("list");
  const options = VIEWS.map((value) => ({ value, label: t(`absences.views.${value}`) }));

  const header = (
    <TopBar isTab title={t("absences.title")}>
      <SegmentedControl options={options} value={view} onChange={setView} />
    </TopBar>
  );

  return (
    <Screen isTab header={header}>
      <SyncGate>{view === "list" ? <AbsenceList /> : <WallChart />}</SyncGate>
    </Screen>
  );
};

export default AbsencesScreen;
