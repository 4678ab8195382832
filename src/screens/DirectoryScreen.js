import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SearchField, TopBar } from "../components";
import { StaffList } from "../features/directory";
import { SyncGate } from "../features/sync";

const DirectoryScreen = () => {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  const header = (
    <TopBar isTab title={t("directory.title")}>
      <SearchField
        placeholder={t("directory.searchPlaceholder")}
        value={query}
        onChange={setQuery}
      />
    </TopBar>
  );

  return (
    <Screen isTab header={header}>
      <SyncGate>
        <StaffList query={query} />
      </SyncGate>
    </Screen>
  );
};

export default DirectoryScreen;
