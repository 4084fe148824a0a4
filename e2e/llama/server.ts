import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { GOOD_KEY } from '../../test/support/provider';
import { tinyModel } from './tinyModel';

const PROGRAM = process.env.LLAMA_SERVER ?? 'llama-server';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A real llama-server on loopback. Its address holds across restarts, so one set-up of the app serves a whole test. */
export async function llamaServer() {
  const folder = mkdtempSync(join(tmpdir(), 'llama-'));
  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const [model, pipe] = [join(folder, 'tiny.gguf'), join(folder, 'endless.gguf')];
  writeFileSync(model, tinyModel());
  execFileSync('mkfifo', [pipe]);
  let child;

  async function stop() {
    if (child?.pid && child.kill('SIGKILL')) await once(child, 'exit');
    child = undefined;
  }

  /** A grammar forces `reply`. With `loading`, the model is a pipe that nobody writes to, and so never loads. */
  async function start({ reply = 'OK', contextSize = 16_384, mostTokens = -1, loading = false } = {}) {
    await stop();
    const options = {
      '--model': loading ? pipe : model,
      '--host': '127.0.0.1',
      '--port': port,
      '--api-key': GOOD_KEY,
      '--threads': 1,
      '--parallel': 1,
      '--ctx-size': contextSize,
      '--predict': mostTokens,
      '--grammar': `root ::= ${JSON.stringify(reply)}`,
    };
    child = spawn(PROGRAM, ['--offline', ...Object.entries(options).flat().map(String)], {
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await once(child, 'spawn').catch((cause) => {
      throw new Error('These tests need llama-server: put it on PATH, or set LLAMA_SERVER.', { cause });
    });
    let log = '';
    child.stderr.on('data', (text) => (log += text));
    const health = () =>
      fetch(`${origin}/health`).then(
        ({ status }) => status,
        () => log,
      );
    await expect.poll(health, { timeout: 30_000, intervals: [100] }).toBe(loading ? 503 : 200);
  }

  return { url: `${origin}/v1`, start, stop, close: () => stop().then(() => rmSync(folder, { recursive: true })) };
}
