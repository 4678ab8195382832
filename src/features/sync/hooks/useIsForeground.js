import { useSyncExternalStore } from "react";
import { useServices } from "../../../services/ServicesContext";

const useIsForeground = () => {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
};

export default useIsForeground;
