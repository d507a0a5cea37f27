const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the push entitlement. The app's reminders are local, and need none.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
