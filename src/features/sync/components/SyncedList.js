import { RefreshControl } from "react-native";
import { SectionedList } from "../../../components";
import { useColors } from "../../../theme";
import useManualSync from "../hooks/useManualSync";
import SyncBanners from "./SyncBanners";

// On Android the scroll view hands its content to the refresh control, hence the props.
const SyncRefreshControl = (controlProps) => {
  const colors = useColors();
  const { isSyncing, syncNow } = useManualSync();
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};

/** A SectionedList of sheet data: it has pull-to-refresh, and the sync banners below `summary`. */
const SyncedList = ({ summary, header, ...listProps }) => (
  <SectionedList
    {...listProps}
    refreshControl={<SyncRefreshControl />}
    header={
      <>
        {summary}
        <SyncBanners />
        {header}
      </>
    }
  />
);

export default SyncedList;
