import { test as base, expect } from '@playwright/test';
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeOffline } from '../scripts/offline';
import { serve } from '../scripts/serve';
import { Driver } from './driver';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A copy of the build on a server of its own, to update, break and take away. */
  async site({ context: _ }, use, testInfo) {
    const folder = testInfo.outputPath('site');
    cpSync('dist', folder, { recursive: true });
    const server = await serve(0, folder);
    const fileLike = (pattern) =>
      join(
        folder,
        readdirSync(folder, { recursive: true }).find((name) => pattern.test(name)),
      );
    await use({ ...server, folder, fileLike });
    server.close();
    rmSync(folder, { recursive: true });
  },
});

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function install(page, site) {
  await page.goto(site.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
}

/** Resolves to the state that the new worker ends in. */
const lookForUpdate = (page) =>
  page.evaluate(async () => {
    const { installing, waiting } = await (await navigator.serviceWorker.ready).update();
    const worker = installing ?? waiting;
    while (worker?.state === 'installing') await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker?.state ?? 'redundant';
  });

test('it can be installed, and after one visit works with the server gone', async ({ page, context, site }) => {
  await install(page, site);
  const { installabilityErrors } = await (await context.newCDPSession(page)).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  site.close();
  await page.reload();
  await new Driver(page).addBill({ title: 'Window cleaner', amount: '120', due: '2027-01-16' });
  await page.goto(site.url);
  await page.getByRole('tab', { name: 'Bills' }).click();
  await expect(page.getByRole('button', { name: /^Window cleaner/ }).first()).toBeVisible();
});

test('an update waits until the app is closed, and a damaged one is not taken', async ({ page, context, site }) => {
  await install(page, site);
  const index = site.fileLike(/^index\.html$/);
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-version="next">'));
  await makeOffline(site.folder);
  const whole = readFileSync(index);
  writeFileSync(index, whole.subarray(0, 1000));
  expect(await lookForUpdate(page)).toBe('redundant');

  writeFileSync(index, whole);
  const started = context.waitForEvent('serviceworker');
  expect(await lookForUpdate(page)).toBe('installed');
  await page.reload();
  await expect(page.locator('body')).not.toHaveAttribute('data-version');

  await page.close();
  const worker = await started;
  await expect.poll(() => worker.evaluate(() => globalThis.registration.waiting === null)).toBe(true);
  const reopened = await context.newPage();
  await reopened.goto(site.url);
  await expect(reopened.locator('body')).toHaveAttribute('data-version', 'next');
  await reopened.getByRole('tab', { name: 'Settings' }).click();
  await expect(heading(reopened, 'Reminders')).toBeVisible();
});

for (const [name, pattern] of Object.entries({
  script: /js.web.index-/,
  'script of screens': /js.web.App-/,
  worker: /js.web.worker-/,
  'wasm file': /\.wasm$/,
  chunk: /laterScreens/,
})) {
  test(`a missing ${name} is named as that, and trying again works once it is back`, async ({ page, site }) => {
    const file = site.fileLike(pattern);
    const settings = page.getByRole('tab', { name: 'Settings' });
    renameSync(file, `${file}.away`);
    await page.goto(site.url);
    if (name === 'chunk') await settings.click();
    await expect(heading(page, 'Part of the app did not load')).toBeVisible();

    renameSync(`${file}.away`, file);
    await page.getByRole('button', { name: 'Try again' }).click();
    await settings.click();
    await expect(heading(page, 'Reminders')).toBeVisible();
  });
}
