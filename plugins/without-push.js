const { withEntitlementsPlist } = require('expo/config-plugins');

/** Every notification is made on the device. List this before expo-notifications: the first listed runs last. */
module.exports = (config) =>
  withEntitlementsPlist(config, (built) => {
    delete built.modResults['aps-environment'];
    return built;
  });
