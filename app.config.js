const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for the push entitlement, which local reminders do not need.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = ({ config }) => {
  // Only a development build needs the network, to reach Metro.
  const offline = process.env.DEVELOPMENT_BUILD ? [] : ['android.permission.INTERNET'];
  const blockedPermissions = [...config.android.blockedPermissions, ...offline];
  return withoutPush({ ...config, android: { ...config.android, blockedPermissions } });
};
