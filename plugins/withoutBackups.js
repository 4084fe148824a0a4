const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const NAME = 'no_data_extraction';
const PLACES = ['root', 'file', 'database', 'sharedpref'];
const EVERYTHING = [...PLACES, ...PLACES.map((place) => `device_${place}`), 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${NAME}.xml`), RULES);
  return mod;
}

/** From Android 12, a transfer to a new phone ignores allowBackup and follows these rules instead. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] = `@xml/${NAME}`;
    return mod;
  });
