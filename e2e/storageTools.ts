import { expect } from './fixtures';

/** Resolves to a function that sets the site's quota in bytes, or lifts it. */
export async function quotaOf(page, origin) {
  const session = await page.context().newCDPSession(page);
  return (quotaSize) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

/** Leaves the app, and writes `data` where `find` says in the database file. */
export async function damageDatabase(page, find, data = 'not a database any more') {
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
    file.evaluate(
      async (handle, change) => {
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', ...change });
        await stream.close();
      },
      { position, data },
    ),
  ).toPass();
  await page.goto('/');
}
