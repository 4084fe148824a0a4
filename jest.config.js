// One zone, with daylight saving, on every machine.
process.env.TZ = 'America/Los_Angeles';

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

function project({ watchPlugins: _, ...preset }) {
  const [script, [transformer, options]] = Object.entries(preset.transform).find(([pattern]) =>
    pattern.includes('[jt]sx'),
  );
  return {
    ...preset,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    transform: { ...preset.transform, [script]: [transformer, { ...options, plugins: ['dynamic-import-node'] }] },
    // FlashList and @exodus/bytes are published as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify|@exodus|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  };
}

module.exports = { projects: [project(getIOSPreset()), project(getAndroidPreset())], testTimeout: 120_000 };
