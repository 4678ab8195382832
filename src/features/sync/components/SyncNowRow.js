import { ActivityIndicator } from "react-native";
import { useSelector } from "react-redux";
import { IconTile, ListRow, showToast } from "../../../components";
import useLocalization from "../../../i18n/useLocalization";
import { useColors } from "../../../theme";
import { selectActiveWorkbook } from "../../workbooks";
import useManualSync from "../hooks/useManualSync";
import { selectNow } from "../store/syncSlice";

const SyncNowRow = () => {
  const { t, formatElapsedTime } = useLocalization();
  const colors = useColors();
  const lastSyncAt = useSelector((state) => selectActiveWorkbook(state)?.lastSyncAt);
  const now = useSelector(selectNow);
  const { isSyncing, syncNow } = useManualSync();

  const handlePress = async () => {
    const isSynced = await syncNow();
    showToast(t(isSynced ? "sync.done" : "sync.failing"), { isError: !isSynced });
  };

  return (
    <ListRow
      leading={<IconTile icon="sync-outline" tone="info" />}
      title={t("sync.now")}
      subtitle={lastSyncAt && t("sync.lastSynced", { time: formatElapsedTime(lastSyncAt, now) })}
      trailing={<ActivityIndicator aria-hidden animating={isSyncing} color={colors.primary} />}
      onPress={handlePress}
    />
  );
};

export default SyncNowRow;
