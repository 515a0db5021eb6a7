const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement unasked; local notifications do not need it.
 * Plugins run last to first, so this one must be listed before expo-notifications.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
