const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement; reminders are local and need none. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    const kept = Object.entries(mod.modResults).filter(([name]) => name !== 'aps-environment');
    return { ...mod, modResults: Object.fromEntries(kept) };
  });
