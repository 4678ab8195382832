const VISIBLE_DURATION_MS = 8_000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; padding: 14px; border: 0; border-radius: 16px;
  background: #333; color: #fff; font: 15px system-ui; text-align: left; white-space: pre-line`;

const tapListeners = new Set();

// Draws a notification as a banner at the top of the page.
const browserNotifications = {
  getPermission: async () => localStorage.getItem("notificationPermission") ?? "granted",
  requestPermission: async () => {},

  async show({ title, body, data }) {
    const banner = document.createElement("button");
    Object.assign(banner, {
      className: "notification",
      textContent: `${title}\n${body}`,
      style: BANNER_STYLE,
    });
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((onTap) => onTap(data));
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
  },

  async dismissAll() {
    document.querySelectorAll(".notification").forEach((banner) => banner.remove());
  },

  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};

export default browserNotifications;
