const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, and the `fetch` background mode that
 * expo-task-manager adds. Mods run in reverse order, so list this plugin before theirs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  return withInfoPlist(configWithoutPush, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
