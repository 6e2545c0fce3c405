import type { Sql } from '@/lib/db/database';
import {
  clientIdsMatching,
  clientsListed,
  countClients,
  EVERY_ROW,
  type ListedClient,
} from '@/lib/db/queries/clientRows';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { serviceTypes } from '@/lib/db/tables';
import type { ClientFilter } from '@/lib/rules/chargeLists';
import { addMonths, byDay, type Day, LAST_DAY } from '@/lib/rules/days';
import { byId, groupedBy } from '@/lib/rules/lists';
import { termsOn } from '@/lib/rules/scheduling/terms';
import type { ClientOrder } from '@/lib/rules/searching';
import { standingOf } from '@/lib/rules/standing';
import { type App, todayOf } from '../app';
import { findVisitsToCome } from '../catchUp';

const idsOf = (clients: readonly ListedClient[]) => clients.map(({ id }) => id);

/** A visit that is months off has no charge yet, so SQL alone cannot give this order. */
async function byNextVisit(sql: Sql, clients: readonly ListedClient[], today: Day): Promise<ListedClient[]> {
  const waiting = await schedulesOf(sql, idsOf(clients.filter(({ nextVisit }) => nextVisit === null)));
  const firsts = (await findVisitsToCome(sql, waiting, addMonths(today, 13)))
    .flatMap(([{ clientId }, [first]]): [string, Day][] => (first ? [[clientId, first.day]] : []))
    .sort(([, a], [, b]) => byDay(b, a));
  const toCome = new Map(firsts);
  return clients
    .map((client) => ({ ...client, nextVisit: client.nextVisit ?? toCome.get(client.id) ?? null }))
    .sort((a, b) => byDay(a.nextVisit ?? LAST_DAY, b.nextVisit ?? LAST_DAY));
}

export function readClients(app: App, filter: ClientFilter, limit: number, order: ClientOrder = 'name') {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const isByVisit = order === 'nextVisit';
    const [listed, types, counts] = await Promise.all([
      clientsListed(sql, filter, order, today, isByVisit ? EVERY_ROW : limit),
      serviceTypes.list(sql).then(byId),
      countClients(sql),
    ]);
    const page = isByVisit ? (await byNextVisit(sql, listed, today)).slice(0, limit) : listed;
    const schedules = groupedBy(await schedulesOf(sql, idsOf(page)), ({ clientId }) => clientId);
    const rows = page.map(({ balance, ...client }) => {
      const own = schedules.get(client.id) ?? [];
      const [only] = own.length === 1 ? own : [];
      const { unit, every } = only ? termsOn(only, today).rhythm : {};
      return {
        ...client,
        serviceName: [
          ...new Set(own.flatMap(({ serviceTypeId }) => types.get(serviceTypeId)?.name ?? [])),
        ].join(', '),
        serviceCount: own.length,
        unit,
        every,
        standing: standingOf(balance, own, today),
      };
    });
    return { rows, counts };
  });
}

export type ClientRow = Awaited<ReturnType<typeof readClients>>['rows'][number];

export const readClientIds = (app: App, filter: ClientFilter) =>
  app.db.read((sql) => clientIdsMatching(sql, filter));
