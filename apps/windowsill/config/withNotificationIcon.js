const { copyFile, mkdir } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** notifee finds its small icon by resource name, and has no plugin to put it there. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(
        mod.modRequest.platformProjectRoot,
        "app/src/main/res/drawable-xxxhdpi",
      );
      await mkdir(folder, { recursive: true });
      await copyFile(
        path.join(__dirname, "../assets/notification-icon.png"),
        path.join(folder, "notification_icon.png"),
      );
      return mod;
    },
  ]);
};
