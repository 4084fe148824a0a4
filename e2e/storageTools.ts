import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './fixtures';

export async function expectAccessible(page) {
  const grave = async () =>
    (await new AxeBuilder({ page }).analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  await expect.poll(grave, { timeout: 30_000 }).toEqual([]);
}

/** Resolves to a function that sets the site's quota in bytes, or lifts it. */
export async function quotaOf(page, origin) {
  const session = await page.context().newCDPSession(page);
  return (quotaSize) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

/** Leaves the app, and writes rubbish where `find` says in the database file. */
export async function damageDatabase(page, find) {
  await page.goto('/metadata.json');
  const file = await page.evaluateHandle(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values())
      if ((await (await handle.getFile()).slice(0, 64).text()).includes('bills.db\0')) return handle;
  });
  const bytes = await file.evaluate(
    async (handle) => new Uint8Array(await (await handle.getFile()).slice(4096).arrayBuffer()),
  );
  const position = 4096 + (await find(bytes));
  // The app's worker lets go of the file a moment after its page has gone.
  await expect(() =>
    file.evaluate(async (handle, at) => {
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: at, data: 'not a database any more' });
      await stream.close();
    }, position),
  ).toPass();
  await page.goto('/');
}
