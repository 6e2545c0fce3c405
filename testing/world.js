import { queued } from '@/lib/db/database';
import { openDatabase } from '@/lib/db/open';
import { setEntitlement } from '@/lib/db/singletons';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { charges, clients, payments } from '@/lib/db/tables';
import { localBilling } from '@/lib/device/localBilling';
import { NO_CONTACT } from '@/lib/rules/clientForm';
import { serviceInputOf } from '@/lib/rules/clientInput';
import { dayOf } from '@/lib/rules/days';
import { EVERY_WEEKDAY, nearestFrequency, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { isActive } from '@/lib/rules/scheduling/terms';
import { refresh } from '@/lib/services/transaction';
import { readCopy, readPickedFile } from '@/lib/services/backupSources';
import { clientEdit } from '@/lib/services/clients';
import { confirmDate } from '@/lib/services/clock';
import { listCopies } from '@/lib/services/copies';
import { exportAll } from '@/lib/services/exporting';
import { completeOnboarding } from '@/lib/services/profile';
import { readDataSummary } from '@/lib/services/reads/yourData';
import { restore } from '@/lib/services/restoring';
import { saveEdit } from '@/lib/services/revising';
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
    printer: { print: async (name, html) => ({ name, html, pdf: null }), share: async () => undefined },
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

/** A test may give one of the four frequencies, and its day or days worked, in place of a rhythm. */
function rhythmFrom({ rhythm, frequency, collectionDay, workDays }, current) {
  if (rhythm || !(frequency ?? collectionDay ?? workDays)) return rhythm ?? current;
  const base = RHYTHMS[frequency ?? nearestFrequency(current)];
  const daily = workDays ?? (current.unit === 'day' ? current.days : EVERY_WEEKDAY);
  return { ...base, days: base.unit === 'day' ? daily : [collectionDay ?? current.days[0]] };
}

const BLANK_SERVICE = {
  serviceTypeId: null,
  label: '',
  amount: 4000,
  taxRateId: null,
  due: 0,
  rhythm: { ...RHYTHMS.weekly, days: [1] },
};

function formEdit(target, current, fields) {
  const values = { ...current, ...fields, rhythm: rhythmFrom(fields, current.rhythm) };
  return clientEdit(
    target,
    'scheduleId' in target
      ? { service: values }
      : { contact: values, service: values, active: values.active },
  );
}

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
    /** 40.00 each Monday from today, unless the fields say otherwise. */
    adding: (fields = {}) =>
      formEdit(
        { clientId: null },
        { ...NO_CONTACT, ...BLANK_SERVICE, name: 'Ana Ruiz', startDate: world.today(), active: true },
        fields,
      ),
    async add(fields, answers) {
      const { schedules } = await saveEdit(world.app, world.adding(fields), answers);
      return world.client({ id: schedules[0].clientId });
    },
    async addService(client, fields, answers) {
      const edit = formEdit(
        { clientId: client.id, scheduleId: null },
        { ...BLANK_SERVICE, startDate: world.today() },
        fields,
      );
      return (await saveEdit(world.app, edit, answers)).schedules[0];
    },
    schedules: ({ id }) => db.read((sql) => schedulesOf(sql, [id])),
    /** As its form would hold it, with the terms of its first service or of the one given. */
    async client({ id }, scheduleId) {
      const all = await world.schedules({ id });
      const schedule = all.find((own) => own.id === (scheduleId ?? own.id));
      return (
        schedule && {
          ...(await db.read((sql) => clients.get(sql, id))),
          ...serviceInputOf(schedule, world.today()),
          scheduleId: schedule.id,
          active: all.some((own) => isActive(own, world.today())),
        }
      );
    },
    editing: async ({ id }, { scheduleId, ...fields }) =>
      formEdit(
        { clientId: id, ...(scheduleId && { scheduleId }) },
        await world.client({ id }, scheduleId),
        fields,
      ),
    async edit(client, fields, answers) {
      await saveEdit(world.app, await world.editing(client, fields), answers);
      return world.client(client);
    },
    payments: () => db.read(payments.list),
    charges: (client) =>
      db.read((sql) =>
        charges.where(sql, '?1 IS NULL OR clientId = ?1 ORDER BY dueDate, visitDate, rowid', [
          client?.id ?? null,
        ]),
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
