const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications claims the right to remote push, and our notices are local.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
