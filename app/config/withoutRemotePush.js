const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Notifications are raised on the phone, so the build needs no push certificate.
 * List it before expo-notifications: plugins make their changes last to first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modified) => {
    delete modified.modResults['aps-environment'];
    return modified;
  });
