import { useSelector } from "react-redux";
import { selectAreNotificationsEnabled, useAppLanguage } from "../features/settings";
import { useAutoSync, useDecisionNotifications, useDeviceStatus } from "../features/sync";
import { useJoinLinks } from "../features/workbooks";
import useNotificationTaps from "./useNotificationTaps";

/** Runs what outlives any screen. As a leaf component, its updates re-render no screen. */
const AppEffects = () => {
  useAppLanguage();
  useDeviceStatus();
  useDecisionNotifications(useSelector(selectAreNotificationsEnabled));
  useAutoSync();
  useJoinLinks();
  useNotificationTaps();
  return null;
};

export default AppEffects;
