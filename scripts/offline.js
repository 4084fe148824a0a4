// Adds a service worker to the exported dist/, so that the app opens offline after one visit.
const { createHash } = require('node:crypto');
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { generateSW } = require('workbox-build');

// It waits, so that filling the cache never competes with the launch.
const REGISTRATION = `<script>
  addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('sw.js').catch(console.warn), 2000));
</script>`;

/**
 * An update is cached whole beside the running version, and takes over once the app has been closed.
 * Every file is checked against its hash, so a server that is part-way through an upload changes nothing.
 */
async function makeOffline(folder) {
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8');
  if (!html.includes(REGISTRATION)) writeFileSync(page, html.replace('</body>', `${REGISTRATION}</body>`));

  const hashOf = (url) =>
    createHash('sha256')
      .update(readFileSync(join(folder, url)))
      .digest('base64');
  const { warnings, count, size } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    manifestTransforms: [
      (entries) => ({ manifest: entries.map((entry) => ({ ...entry, integrity: `sha256-${hashOf(entry.url)}` })) }),
    ],
    ignoreURLParametersMatching: [/./],
    swDest: join(folder, 'sw.js'),
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return { count, size };
}

exports.makeOffline = makeOffline;

if (require.main === module)
  makeOffline('dist').then(({ count, size }) => console.log(`Offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`));
