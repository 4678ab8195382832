const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage holds 6 MB on Android by default, which two large workbooks can fill.
const STORAGE_SIZE_MB = "64";

module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });
