import { lateClients } from '@/lib/db/queries/clientRows';
import { countClientsIn, pendingDueDate } from '@/lib/db/queries/slices';
import { clientDrafts, clients } from '@/lib/db/tables';
import { slicesOf, upcomingGroups, upcomingSlice } from '@/lib/rules/chargeLists';
import { type App, todayOf } from '../app';
import { draftKey } from '../drafts';
import { readGroups } from './chargeGroups';
import { readFigures, readProjection } from './figures';
import { readDataNotices } from './yourData';

const NAMES_ON_CARD = 3;

export function readDashboard(app: App, limit: number) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const figures = await readFigures(app, sql, today);
    const upcoming = await readGroups(sql, [upcomingSlice(today)], upcomingGroups(today), {}, limit);
    const late = figures.overdue.count > 0 ? await lateClients(sql, {}, NAMES_ON_CARD) : [];
    const hasClients = figures.pending.count > 0 || (await clients.count(sql)) > 0;
    return {
      today,
      figures,
      upcoming,
      hasClients,
      lateNames: late.map((client) => client.name),
      lateCount:
        late.length < NAMES_ON_CARD ? late.length : await countClientsIn(sql, slicesOf('overdue', today), {}),
      projection: figures.month ? await readProjection(sql, today) : 0,
      nextDue: upcoming.length === 0 ? await pendingDueDate(sql, 'min') : null,
      notices: hasClients ? await readDataNotices(sql, today) : null,
      hasDraft: (await clientDrafts.get(sql, draftKey(null))) !== null,
    };
  });
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;
