import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "decisions";

// Without a handler, a notification raised while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createChannel = async (name) => {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const notifications = {
  /** Resolves with "granted", "undetermined", or "denied" when only system settings can grant it. */
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission(channelName) {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync();
  },

  async show({ title, body, data, channelName }) {
    if ((await notifications.getPermission()) !== "granted") return;
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Reports the `data` of each tapped notification, including one that launched the app. */
  subscribeToTaps(onTap) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export default notifications;
