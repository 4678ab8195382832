import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../../services/ServicesContext";
import { notificationsToggled, selectAreNotificationsEnabled } from "../store/settingsSlice";

const useNotificationSetting = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { appState, notifications } = useServices();
  const isEnabled = useSelector(selectAreNotificationsEnabled);
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
  });

  // The user may come back from changing the permission in system settings.
  useEffect(() => appState.subscribe(() => refetch()), [appState, refetch]);

  const requestPermission = async () => {
    if (permission !== "undetermined") return;
    await notifications.requestPermission(t("notifications.channel"));
    await refetch();
  };

  return {
    isOn: isEnabled && permission === "granted",
    isBlocked: isEnabled && permission === "denied",
    requestPermissionIfEnabled: () => isEnabled && requestPermission(),
    toggleNotifications(shouldEnable) {
      dispatch(notificationsToggled(shouldEnable));
      if (shouldEnable) requestPermission();
    },
  };
};

export default useNotificationSetting;
