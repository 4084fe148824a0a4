import { ESLint } from 'eslint';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import withoutBackups from '../plugins/withoutBackups';
import { MAVEN_PERMISSIONS, MAVEN_WITHOUT_PERMISSIONS } from './support/mavenPermissions';

const run = (...args) => JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
const read = (path) => readFileSync(path, 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

const documented = (platform) =>
  found(
    read('docs/permissions.md')
      .split('\n## ')
      .find((section) => section.startsWith(platform)),
    /^\| `([\w.]+)`/gm,
  );

function linkedAndroidFolders() {
  const linking = (command) => run('node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json');
  return [
    ...linking('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(linking('react-native-config').dependencies).map(({ platforms }) => platforms.android),
    { sourceDir: 'node_modules/react-native/ReactAndroid/src' },
  ].map(({ sourceDir }) => sourceDir);
}

describe('the generated native configuration', () => {
  let config;
  let manifest;
  let ios;
  beforeAll(() => {
    config = run('scripts/expo.js', 'config', '--type', 'introspect', '--json');
    manifest = config._internal.modResults.android.manifest.manifest;
    ios = config._internal.modResults.ios;
  }, 120_000);

  it('keeps everything out of Android backups and device transfers, shared preferences included', async () => {
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');

    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'android-'));
    onTestFinished(() => rmSync(platformProjectRoot, { recursive: true }));
    const { mods } = withoutBackups({});
    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });
    const rules = read(
      `${platformProjectRoot}/app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`,
    );
    expect(rules).not.toContain('<include');
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(found(rules.split(route)[1], /<exclude domain="(\w+)" path="\."/g)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
      );
    }
  });

  it('leaves exactly the Android permissions that the docs list, with every linked library merged in', () => {
    const files = linkedAndroidFolders().flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
    );
    const inFiles = (name, pattern) =>
      files.filter((file) => name.test(file)).flatMap((file) => found(read(file), pattern));
    const fromSources = inFiles(
      /(main|release).AndroidManifest\w*\.xml$/,
      /<uses-permission[^>]*?android:name="([^"]+)"/g,
    );
    const fetched = inFiles(/build\.gradle(\.kts)?$/, /^\s*(?:implementation|api)[ (]+['"]([\w.-]+:[\w.-]+)/gm);
    expect(fromSources).toContain('android.permission.CAMERA');
    expect(new Set(fetched.filter((name) => !MAVEN_WITHOUT_PERMISSIONS.some((known) => known.test(name))))).toEqual(
      new Set(Object.keys(MAVEN_PERMISSIONS)),
    );

    const own = manifest['uses-permission'].map(({ $ }) => $);
    const merged = new Set([
      ...own.map(($) => $['android:name']),
      ...fromSources,
      ...Object.values(MAVEN_PERMISSIONS).flat(),
    ]);
    for (const $ of own) if ($['tools:node'] === 'remove') merged.delete($['android:name']);
    expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual(documented('Android'));
  });

  it('has no push entitlement on iOS, and gives its own reason for exactly what the docs list', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(documented('iOS'));
    expect(keys).toContain('NSPhotoLibraryAddUsageDescription');
    for (const key of keys) expect(ios.infoPlist[key]).not.toContain('PRODUCT_NAME');
  });

  it.each(['de', 'es'])('gives every iOS reason in %s too', (language) => {
    expect(ios.infoPlist.CFBundleLocalizations).toContain(language);
    expect(Object.keys(JSON.parse(read(config.locales[language])).ios).sort()).toEqual(documented('iOS'));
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
    '[].toSorted();',
    'Object.groupBy([], String);',
    'new Intl.ListFormat();',
    'new Intl.NumberFormat().formatToParts(1);',
  ])('forbids %s, which Hermes lacks', async (code) => {
    for (const file of ['src/domain/x.ts', 'src/api/x.ts', 'src/features/home/x.ts'])
      expect(await complaints(file, code), file).toHaveLength(1);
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
