const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement. Every notification here is local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
