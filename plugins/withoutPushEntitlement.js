const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications adds this entitlement, but the app raises only local notifications.
// Plugins apply in reverse order, so in app.json this one precedes expo-notifications.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
