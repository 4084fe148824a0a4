// Runs test/kill/run.ts with the phone's own storage adapters, over real files in place of Expo's native modules.
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';

const BUNDLE = 'node_modules/.cache/kill-test/run.js';

buildSync({
  entryPoints: ['test/kill/run.ts'],
  bundle: true,
  platform: 'node',
  outfile: BUNDLE,
  external: ['node-sqlite3-wasm', 'sql.js'],
  alias: { expo: './test/kill/os.ts', 'expo-file-system': './test/kill/os.ts', 'expo-sqlite': './test/kill/os.ts' },
});
execFileSync(process.execPath, [BUNDLE, ...process.argv.slice(2)], { stdio: 'inherit' });
