import type { Sql } from '@/lib/db/database';
import { getAppState, getProfile } from '@/lib/db/singletons';
import { clients, serviceTypes, taxRates } from '@/lib/db/tables';
import { batchesOf, pacer } from '@/lib/pace';
import { checkBacklog } from '@/lib/rules/catchUpLimit';
import type { Day } from '@/lib/rules/days';
import type { ServiceType, TaxRate } from '@/lib/rules/entities';
import { withBalance } from '@/lib/rules/importing/openingBalance';
import type { ImportedClient } from '@/lib/rules/importing/plan';
import type { ImportedService } from '@/lib/rules/importing/reading';
import { indexOfClients } from '@/lib/rules/importing/sameClient';
import { parsePaidDay } from '@/lib/rules/inputs';
import { accountOf } from '@/lib/rules/ledger/account';
import { byId } from '@/lib/rules/lists';
import { sameTax, type Tax } from '@/lib/rules/money';
import { FREE_CLIENT_LIMIT } from '@/lib/rules/premium';
import { found, Refusal } from '@/lib/rules/refusal';
import { planAccount } from '@/lib/rules/scheduling/accountPlan';
import { horizonsOf } from '@/lib/rules/scheduling/filling';
import { duplicateKey } from '@/lib/rules/text';
import { act } from './transaction';
import { type App, localeOf } from './app';
import { newSchedule } from './clients';
import { instantPaid } from './collecting';
import { copyBefore } from './copies';
import { openLedger } from './ledger';
import { hasRoomForClient } from './premium';

const CLIENTS_PER_BATCH = 100;

/** Stores the service types and tax rates that the book lacks, and gives the ids for a service. */
async function storeKinds(app: App, sql: Sql, services: readonly ImportedService[]) {
  const types = new Map((await serviceTypes.list(sql)).map((type) => [duplicateKey(type.name), type]));
  const rates = await taxRates.list(sql);
  const rateFor = (tax: Tax | null) => rates.find((rate) => sameTax(rate, tax));
  const made = { types: [] as ServiceType[], rates: [] as TaxRate[] };
  for (const { typeName: name, tax } of services) {
    if (name !== '' && !types.has(duplicateKey(name))) {
      const type = {
        id: app.newId(),
        name,
        createdAt: app.now().toISOString(),
        usualAmount: null,
        usualRhythm: null,
      };
      types.set(duplicateKey(name), type);
      made.types.push(type);
    }
    if (tax && !rateFor(tax)) {
      const rate = { ...tax, id: app.newId() };
      rates.push(rate);
      made.rates.push(rate);
    }
  }
  await serviceTypes.save(sql, made.types);
  await taxRates.save(sql, made.rates);
  const idsFor = ({ typeName, tax }: ImportedService) => ({
    serviceTypeId: types.get(duplicateKey(typeName))?.id ?? null,
    taxRateId: rateFor(tax)?.id ?? null,
  });
  return { made, rates: byId(rates), idsFor };
}

export interface Imported {
  clientIds: string[];
  typeIds: string[];
  rateIds: string[];
  revision: number;
}

/** One transaction, after a copy. Clients that the book has by now are passed over, so saving twice adds nobody. */
export function importClients(
  app: App,
  wanted: readonly ImportedClient[],
  balanceDay: Day,
): Promise<Imported> {
  return app.showProgress('importing', (onProgress) =>
    act(app, async (sql, today) => {
      const inBook = indexOfClients(await clients.list(sql));
      const added = wanted.filter(({ contact }) => !inBook.find(contact));
      if (!(await hasRoomForClient(app, sql, added.length)))
        throw new Refusal('clientLimit', { max: FREE_CLIENT_LIMIT });

      const note = localeOf(app, found(await getProfile(sql))).t('importing.openingBalance');
      const opening = {
        day: parsePaidDay(balanceDay, today),
        paidAt: instantPaid(app, balanceDay, today),
        today,
        note,
      };
      await copyBefore(app, sql, 'import');
      const { made, rates, idsFor } = await storeKinds(
        app,
        sql,
        added.flatMap(({ services }) => services),
      );

      const [now, pause] = [app.now(), pacer()];
      const planning = {
        today,
        held: new Set<string>(),
        answers: {},
        rates,
        horizons: horizonsOf(today),
        newId: app.newId,
      };
      const entries = added.map((entry) => {
        const client = {
          ...entry.contact,
          id: app.newId(),
          createdAt: now.toISOString(),
          updatedAt: now.toISOString(),
          remindedAt: null,
        };
        const revisions = entry.services.map((service) => {
          const revision = newSchedule(app, client.id, { ...service, ...idsFor(service) }, today);
          const stop = { from: today, through: null, ends: service.stopped === 'ended', setOn: today };
          return { ...revision, after: { ...revision.after, pauses: service.stopped ? [stop] : [] } };
        });
        return { ...entry, client, revisions };
      });
      const asWanted = entries.flatMap(({ revisions }) => revisions.map(({ after }) => after));
      checkBacklog({ schedules: asWanted, clients: entries.map(({ client }) => client) }, today);

      const ledger = await openLedger(app, sql, today, {});
      let done = 0;
      for (const batch of batchesOf(entries, CLIENTS_PER_BATCH)) {
        const plans = batch.map(({ client, revisions, balance, services }) => {
          const { method } = client;
          const { account, schedules } = planAccount(accountOf(client.id, []), revisions, planning, {
            now,
            method,
          });
          const first = { schedule: found(schedules[0]), tax: services[0]?.tax ?? null };
          return {
            schedules,
            ...withBalance(account, { ...opening, ...first, id: app.newId(), balance, method }),
          };
        });
        await clients.save(
          sql,
          batch.map(({ client }) => client),
        );
        await ledger.store(
          plans.map(({ account }) => account),
          {
            before: {},
            after: {
              schedules: plans.flatMap((plan) => plan.schedules),
              payments: plans.flatMap((plan) => plan.payments),
            },
          },
        );
        onProgress((done += batch.length) / entries.length);
        await pause();
      }
      const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id);
      return {
        clientIds: entries.map(({ client }) => client.id),
        typeIds: idsOf(made.types),
        rateIds: idsOf(made.rates),
        revision: (await getAppState(sql)).revision,
      };
    }),
  );
}

/** Only while nothing else has been saved since. After that, the copy from before the import is the way back. */
export function undoImport(app: App, { clientIds, typeIds, rateIds, revision }: Imported): Promise<void> {
  return act(app, async (sql) => {
    if ((await getAppState(sql)).revision !== revision + 1) throw new Refusal('changedSince');
    await clients.remove(sql, clientIds);
    await serviceTypes.remove(sql, typeIds);
    await taxRates.remove(sql, rateIds);
  });
}
