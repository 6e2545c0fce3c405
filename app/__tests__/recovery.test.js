import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { gardenRound } from '@/testing/books';
import { filesIn, launchApp, relaunch, settle, tap, tapText, untilCopied } from '@/testing/phone/app';
import { BOOK, device, HOME, RELEASED } from '@/testing/phone/device';
import { connectionsTo } from '@/testing/phone/sqlite';
import { connect } from '@/testing/sqlite';

const fixture = (name) => readFileSync(`testing/fixtures/${name}`);
const GARBAGE = Buffer.from('This is not a database. '.repeat(400));
const copies = (reason) => filesIn(`${HOME}/copies`).filter((name) => name.includes(`_${reason}_`));
const rawCopies = () => copies('oldFile').map((name) => device.files.get(`${HOME}/copies/${name}`));
const owes = async (amount) =>
  expect(await screen.findByTestId('card-overdue')).toHaveTextContent(amount, { exact: false });
const showsGarden = () => owes('$315.00');
const showsFixture = () => owes('$299.99');

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

/** Closes the app, changes its file, and opens it again. */
async function relaunchWith(change) {
  screen.unmount();
  await settle();
  const bytes = change(device.files.get(BOOK));
  device.databases.delete(BOOK);
  device.files.set(BOOK, bytes);
  await launchApp();
  return bytes;
}

async function launchCopied() {
  await launchApp(await gardenRound());
  await untilCopied();
}

function spoilIndex(bytes) {
  const [{ rootpage }] = device.databases
    .get(BOOK)
    .all(`SELECT rootpage FROM sqlite_schema WHERE name = 'payments_by_date'`);
  return bytes.fill(7, (rootpage - 1) * 4096, rootpage * 4096);
}

async function restoreFile(content = fixture('backup-v1.json')) {
  device.pickedFile = content;
  await tap('data-restore');
  await tap('confirm');
}

test('with an index page damaged, everything can be exported, and the app carries on with it', async () => {
  await launchApp(await gardenRound());
  const damaged = await relaunchWith(spoilIndex);
  await screen.findByText('Your records cannot be read');
  await tap('data-export');
  expect(JSON.parse(device.shared[0].text).charges).toHaveLength(102);

  await tap('data-readable');
  expect(screen.getByText(/6 clients, 102 charges.*No record was found damaged/s)).toBeTruthy();
  await tap('confirm');
  await showsGarden();
  expect(useSession.getState().premium).toBe(true);
  expect(rawCopies().map((copy) => copy.equals(damaged))).toEqual([true]);
});

test('a restore from the trouble screen keeps Premium, and the old file stays in reach', async () => {
  await launchCopied();
  await relaunchWith(() => GARBAGE);
  await tapText('Share the file');
  await restoreFile();
  await relaunch();
  expect([useSession.getState().premium, filesIn(HOME)]).toEqual([true, ['payments.db']]);

  await tap('tab-settings');
  await tap('settings-data');
  await tap('data-copies');
  await tapText(/The file that was replaced/);
  await tapText('Share');
  expect(device.shared.map(({ text }) => text)).toEqual([GARBAGE.toString(), GARBAGE.toString()]);
});

test('when that restore cannot be written, the trouble screen says why and the real file is still the one in use', async () => {
  await launchCopied();
  const healthy = device.files.get(BOOK);
  await relaunchWith((bytes) => (bytes.writeUInt32BE(99, 60), bytes));
  device.onStatement = (_, source) => {
    if (source.includes('INSERT INTO charges')) throw new Error('database or disk is full');
  };
  await restoreFile();
  expect(screen.getByText('Update the app')).toBeTruthy();
  expect(screen.getByText(/There is no space left/)).toBeTruthy();

  device.onStatement = null;
  await relaunchWith(() => healthy);
  await showsGarden();
});

test('cut off at any step, a recovery leaves the old file in use or the new book whole, and never loses the old file', async () => {
  await launchCopied();
  await relaunchWith(() => GARBAGE);
  const disk = [...device.files.keys()].map((uri) => [uri, device.files.get(uri)]);
  const outcomes = new Set();
  for (let lastStep = 0, reachedEnd = false; !reachedEnd; lastStep += 1) {
    let steps = 0;
    // From the kill on, nothing reaches the disk, not even tidying up.
    device.onStatement = (_, source) => {
      if (/^(COMMIT|delete|backup)$/.test(source)) steps += 1;
      if (steps > lastStep && source !== 'ROLLBACK') throw new Error('Killed');
    };
    await restoreFile();
    reachedEnd = steps <= lastStep;
    device.onStatement = null;
    await relaunch();

    const { trouble } = useSession.getState();
    outcomes.add(trouble);
    if (trouble) expect(device.files.get(BOOK).equals(GARBAGE)).toBe(true);
    else
      expect([device.databases.get(BOOK).dump().charges.length, rawCopies()[0].equals(GARBAGE)]).toEqual([
        109,
        true,
      ]);

    screen.unmount();
    await settle();
    device.databases.clear();
    device.files.clear();
    for (const [uri, bytes] of disk) device.files.set(uri, bytes);
    await launchApp();
  }
  expect([...outcomes]).toEqual(['damaged', null]);
});

test('a locked database is offered Retry alone, on the same connection', async () => {
  await launchCopied();
  device.onStatement = () => {
    throw new Error('Error code 5: database is locked');
  };
  await relaunch();
  expect(screen.getByText('Your records are busy')).toBeTruthy();
  expect(screen.queryByTestId('data-restore')).toBeNull();
  device.onStatement = null;
  await tapText('Try again');
  await showsGarden();
  expect(connectionsTo(BOOK)).toBe(1);
});

test('a database cut to nothing offers the newest copy', async () => {
  await launchCopied();
  await relaunchWith(() => Buffer.alloc(0));
  expect(screen.getByText('Your records are missing')).toBeTruthy();
  await relaunch();
  expect(screen.getByTestId('copy-row')).toHaveTextContent(/6 clients/);
  await tap('copy-row');
  await tap('confirm');
  await showsGarden();
  expect(useSession.getState().premium).toBe(true);
});

test('a fresh start keeps the file and the last copy', async () => {
  await launchCopied();
  await relaunchWith(() => GARBAGE);
  await tap('data-afresh');
  await tap('confirm');
  await relaunch();
  await tap('onboarding-finish');
  expect([rawCopies().length, copies('lastGood').length, useSession.getState().premium]).toEqual([
    1,
    1,
    true,
  ]);
});

describe('after release 1.0.0', () => {
  const install = (name, bytes) => device.files.set(`${RELEASED}/${name}`, bytes);

  test.each([false, true])(
    'the book moves out of sight of the Files app, after a copy (Expo Go: %s)',
    async (expoGo) => {
      device.expoGo = expoGo;
      install('payments.db', fixture('database-v1.db'));
      await launchApp();
      await showsFixture();
      await relaunch();
      await showsFixture();
      expect([filesIn(RELEASED), filesIn(HOME), copies('update').length, rawCopies()]).toEqual([
        [],
        ['payments.db'],
        1,
        [],
      ]);
    },
  );

  test('a book in payments-2.db is kept, and the file before it becomes a copy', async () => {
    install('payments.db', GARBAGE);
    install('payments-2.db', fixture('database-v1.db'));
    await launchApp();
    await showsFixture();
    expect([filesIn(RELEASED), rawCopies()]).toEqual([[], [GARBAGE]]);
  });

  test('a payments-2.db that a failed restore left empty no longer hides the real book', async () => {
    const empty = await connect(fixture('database-v1.db'));
    await empty.execAsync(
      'DELETE FROM charges; DELETE FROM business_profile; UPDATE app_state SET savedAt = NULL',
    );
    install('payments.db', fixture('database-v1.db'));
    install('payments-2.db', Buffer.from(empty.bytes()));
    await launchApp();
    await showsFixture();
  });

  test('a damaged payments-2.db is not passed over for the older book', async () => {
    install('payments.db', fixture('database-v1.db'));
    install('payments-2.db', GARBAGE);
    await launchApp();
    await tapText('Share the file');
    expect(device.shared).toEqual([{ name: 'payments-2.db', text: GARBAGE.toString() }]);
    await restoreFile();
    await showsFixture();
    expect(rawCopies()).toHaveLength(2);
  });
});

test('in Expo Go the trouble screen shares the file and restores', async () => {
  device.expoGo = true;
  await launchCopied();
  await relaunchWith(() => GARBAGE);
  await tapText('Share the file');
  expect(device.shared).toEqual([{ name: 'payments.db', text: GARBAGE.toString() }]);
  await restoreFile();
  await relaunch();
  await showsFixture();
});
