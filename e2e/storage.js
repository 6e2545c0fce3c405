import { expect } from '@playwright/test';

// expo-sqlite keeps each database in a pool file, after a header of this size.
const HEADER = 4096;

async function leaveApp({ page, url }) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(`${url}/blank`);
}

/** What a killed app was in the middle of: a transaction leaves its journal, and a copy its draft. */
export async function halfWritten(phone) {
  await leaveApp(phone);
  const journal = await phone.page.evaluate(async (header) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      const file = await handle.getFile();
      if (file.size > header && (await file.slice(0, 512).text()).includes('-journal\0')) return true;
    }
    return false;
  }, HEADER);
  return { journal, draft: (await filesIn(phone.page, 'drafts')).length > 0 };
}

/** Changes the stored database from a page where the app is not running. `change` is `{ position, bytes }` or `{ size }`. */
export async function spoil({ page, url }, change) {
  await leaveApp({ page, url });
  const write = async ({ position, bytes, size, header }) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if (!(await (await handle.getFile()).slice(0, 512).text()).includes('payments.db\0')) continue;
      const stream = await handle.createWritable({ keepExistingData: true });
      if (bytes)
        await stream.write({ type: 'write', position: header + position, data: new Uint8Array(bytes) });
      if (size !== undefined) await stream.truncate(header + size);
      await stream.close();
    }
  };
  await expect(() => page.evaluate(write, { ...change, header: HEADER })).toPass();
}

/** The names of the files in one of the app's folders. */
export const filesIn = (page, folder) =>
  page.evaluate(async (name) => {
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle(name, { create: true });
    return Array.fromAsync(directory.keys());
  }, folder);

/** The day's copy is taken once the user has paused. */
export const untilCopied = ({ page }) =>
  expect
    .poll(() => filesIn(page, 'copies'), { timeout: 60_000 })
    .toContainEqual(expect.stringContaining('_daily_whole_'));
