import { queued } from '@/lib/db/database';
import { openDatabase } from '@/lib/db/open';
import { setEntitlement } from '@/lib/db/singletons';
import { charges, clients } from '@/lib/db/tables';
import { localBilling } from '@/lib/device/localBilling';
import { dayOf } from '@/lib/rules/days';
import { refresh } from '@/lib/services/action';
import { readCopy, readPickedFile } from '@/lib/services/backupSources';
import { saveClient } from '@/lib/services/clients';
import { confirmDate } from '@/lib/services/clock';
import { listCopies } from '@/lib/services/copies';
import { exportAll } from '@/lib/services/exporting';
import { completeOnboarding } from '@/lib/services/profile';
import { readDataSummary } from '@/lib/services/reads/yourData';
import { restore } from '@/lib/services/restoring';
import { copyBeforeUpdate } from '@/lib/services/updating';
import { fileOf, memoryFiles } from './files';
import { connect } from './sqlite';

function memoryDevices(world) {
  let scheduledCount = 0;
  return {
    files: memoryFiles(world.files),
    outside: null,
    async withDatabaseFile(bytes, work) {
      const connection = await connect(bytes);
      return work(queued(connection)).finally(() => connection.raw.close());
    },
    showProgress: (_, run) => run(() => undefined),
    printer: { print: async (name, html) => ({ name, html, pdf: null }) },
    notifier: {
      permission: async () => world.permission,
      nameChannels: async () => undefined,
      async schedule(chargeId, kind, fireAt, text) {
        const id = `notification-${(scheduledCount += 1)}`;
        world.scheduled.set(id, { chargeId, kind, fireAt, ...text });
        return id;
      },
      cancel: async (id) => void world.scheduled.delete(id),
      cancelAll: async () => world.scheduled.clear(),
    },
  };
}

const localTime = (when) => new Date(when.includes('T') ? when : `${when}T10:00`);

let worldCount = 0;

/** The services on real SQLite, with a clock to set and devices in memory. Times are local. */
export async function makeWorld({
  today = '2027-01-06',
  premium = true,
  setUp = true,
  bytes,
  region = 'US',
  newId,
  files = new Map(),
  ...profile
} = {}) {
  const connection = await connect(bytes);
  const db = queued(connection);
  const prefix = (worldCount += 1);
  let idCount = 0;
  const world = {
    connection,
    now: localTime(today),
    files,
    scheduled: new Map(),
    permission: 'granted',
    storeFailure: null,
    today: () => dayOf(world.now),
    setClock: (when) => void (world.now = localTime(when)),
    /** Opens the app at another time, and says that the date is right if it asks. */
    async openOn(when) {
      world.setClock(when);
      await refresh(world.app).catch((error) => {
        if (error.code !== 'dateInDoubt') throw error;
        return confirmDate(world.app, world.today());
      });
    },
    add(fields = {}, choices) {
      const blank = {
        name: 'Ana Ruiz',
        address: '',
        phone: '',
        email: '',
        serviceTypeId: null,
        taxRateId: null,
        active: true,
      };
      const terms = {
        amount: 4000,
        frequency: 'weekly',
        collectionDay: 1,
        workDays: [1, 2, 3, 4, 5, 6, 7],
        startDate: world.today(),
      };
      return saveClient(world.app, null, { ...blank, ...terms, ...fields }, choices);
    },
    client: ({ id }) => db.read((sql) => clients.get(sql, id)),
    edit: async (client, fields, choices) =>
      saveClient(world.app, client.id, { ...(await world.client(client)), ...fields }, choices),
    charges: (client) =>
      db.read((sql) =>
        charges.where(sql, '?1 IS NULL OR clientId = ?1 ORDER BY dueDate, rowid', [client?.id ?? null]),
      ),
    on: async (dueDate, client) => (await world.charges(client)).find((charge) => charge.dueDate === dueDate),
    dates: async (status) =>
      (await world.charges())
        .filter((charge) => !status || charge.status === status)
        .map((charge) => charge.dueDate),
    exportText: async () => world.textOf((await exportAll(world.app)).backup),
    textOf: ({ folder, name }) => world.files.get(`${folder}/${name}`).toString(),
    restoreText: async (text) => restore(world.app, await readPickedFile(world.app, fileOf(text)), 'file'),
    copies: () => listCopies(world.app),
    restoreCopy: async (copy, step) => restore(world.app, await readCopy(world.app, copy), copy.reason, step),
    async undoRestore() {
      const { copy, step } = (await readDataSummary(world.app)).undo;
      await world.restoreCopy(copy, step);
    },
  };
  const now = () => world.now;
  const billing = localBilling({
    db,
    now,
    delayMs: 0,
    failure: () => world.storeFailure,
    describe: ({ id }) => ({ title: id, price: '' }),
  });
  world.app = {
    db,
    now,
    region,
    billing,
    newId: newId ?? (() => `id-${prefix}-${(idCount += 1)}`),
    ...memoryDevices(world),
  };
  await openDatabase(db, { beforeMigrating: (sql, version) => copyBeforeUpdate(world.app, sql, version) });

  if (setUp)
    await completeOnboarding(world.app, { name: '', language: 'en', currency: 'USD', tax: null, ...profile });
  if (premium)
    await db.write((sql) =>
      setEntitlement(sql, {
        isPremium: true,
        productId: 'yearly',
        expiresAt: null,
        checkedAt: now().toISOString(),
      }),
    );
  return world;
}
