import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const BINARIES = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };
const HERMES = resolve('node_modules/hermes-engine-cli', BINARIES[process.platform]);

/** With packages resolved as Metro does for a phone, and the syntax lowered by the app's own Babel preset. */
async function bundle(contents: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    target: 'es2020',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  });
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    sourceType: 'script',
    configFile: false,
    compact: false,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  return code;
}

/**
 * Calls the `run` that a file exports, on the Hermes virtual machine, which has no JIT, files or Intl.
 * The input and the result travel as JSON. The time zone is this process's.
 */
export async function runOnHermes(entry: string, input: unknown = null): Promise<unknown> {
  const code = await bundle(`
    import './test/hermes/builtIns';
    import { run } from ${JSON.stringify(resolve(entry))};
    Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))})).then(run).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ failure: String(error?.stack ?? error) })),
    );`);
  const folder = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const file = join(folder, 'bundle.js');
    await writeFile(file, code);
    const { stdout } = await promisify(execFile)(HERMES, ['-w', '-O', file], { maxBuffer: Infinity });
    const { result, failure } = JSON.parse(stdout);
    if (failure) throw new Error(`On Hermes: ${failure}`);
    return result;
  } finally {
    await rm(folder, { recursive: true });
  }
}
