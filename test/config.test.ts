import { ESLint } from 'eslint';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';

const run = (...args) => JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));

describe('the generated native configuration', () => {
  let config;
  let manifest;
  let ios;
  beforeAll(() => {
    config = run('scripts/expo.js', 'config', '--type', 'introspect', '--json');
    manifest = config._internal.modResults.android.manifest.manifest;
    ios = config._internal.modResults.ios;
  }, 120_000);

  it('keeps records out of Android backups and device transfers', () => {
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');
    const rules = readFileSync(
      `node_modules/expo-secure-store/android/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`,
      'utf8',
    );
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(route)[1].match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
    }
  });

  it('leaves only the Android permissions that the app uses, its libraries’ included', () => {
    const declared = manifest['uses-permission'].map(({ $ }) => $);
    const blocked = declared
      .filter((permission) => permission['tools:node'] === 'remove')
      .map((permission) => permission['android:name']);
    const fromLibraries = readdirSync('node_modules')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) =>
        [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(([, name]) => name),
      );
    const left = new Set(
      [...declared.map((permission) => permission['android:name']), ...fromLibraries].filter(
        (name) => !blocked.includes(name),
      ),
    );
    expect([...left].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has no push entitlement on iOS, and asks only for the camera', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });

  it('declares the scene that iOS needs to launch the app', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      { UISceneConfigurationName: 'Default Configuration', UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('links the module that keeps records out of iCloud', () => {
    const { modules } = run('node_modules/expo/bin/autolinking', 'resolve', '--platform', 'apple', '--json');
    expect(JSON.stringify(modules.find(({ packageName }) => packageName === 'no-cloud-backup'))).toContain(
      'NoCloudBackupModule',
    );
  });

  it('names no hosted service', () => {
    expect(config.updates).toEqual({ enabled: false });
    expect(config.extra?.eas).toBeUndefined();
  });
});

describe('lint', () => {
  const eslint = new ESLint();
  const complaints = async (filePath, code) =>
    (await eslint.lintText(code, { filePath }))[0].messages.filter(({ ruleId }) => ruleId?.startsWith('no-restricted'));

  it.each([
    `void fetch('x');`,
    `void globalThis.fetch('x');`,
    `new XMLHttpRequest();`,
    `navigator.sendBeacon('x');`,
    `import 'axios';`,
    `void import('axios');`,
  ])('forbids %s outside src/api', async (code) => {
    for (const file of ['src/services/x.ts', 'src/features/home/x.ts', 'src/native/x.ts', 'App.tsx'])
      expect(await complaints(file, code), file).not.toEqual([]);
    expect(await complaints('src/api/x.ts', code)).toEqual([]);
  });

  it.each([
    ['src/domain/x.ts', '../data/bills'],
    ['src/domain/x.ts', 'react'],
    ['src/features/home/x.ts', '../../data/bills'],
    ['src/services/x.ts', '../features/home/NextUp'],
  ])('forbids %s to import %s', async (file, path) => {
    expect(await complaints(file, `import '${path}';`)).toHaveLength(1);
  });
});
