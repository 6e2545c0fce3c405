import { visitsDueLater } from '@/lib/db/queries/chargeRows';
import { clientsRunningOut, lateClients } from '@/lib/db/queries/clientRows';
import { chargesInSlice, countClientsIn, pendingDueDate } from '@/lib/db/queries/slices';
import { clientDrafts, clients } from '@/lib/db/tables';
import { slicesOf, upcomingGroups, upcomingSlice } from '@/lib/rules/chargeLists';
import { type App, todayOf } from '../app';
import { draftKey } from '../drafts';
import { withRows } from './chargeGroups';
import { readFigures, readProjection } from './figures';
import { readDataNotices } from './yourData';

const NAMES_ON_CARD = 3;

export function readDashboard(app: App, limit: number) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const { figures, more: days } = await readFigures(app, sql, today, upcomingGroups(today));
    const week = upcomingSlice(today);
    const upcoming = withRows(days, await chargesInSlice(sql, week, {}, limit));
    const late = figures.overdue.count > 0 ? await lateClients(sql, {}, NAMES_ON_CARD) : [];
    const hasClients = figures.pending.count > 0 || (await clients.count(sql)) > 0;
    return {
      today,
      figures,
      upcoming,
      dueLater: await visitsDueLater(sql, today),
      runningOut: await clientsRunningOut(sql, today, week.to),
      hasClients,
      lateNames: late.map((client) => client.name),
      lateCount:
        late.length < NAMES_ON_CARD ? late.length : await countClientsIn(sql, slicesOf('overdue', today), {}),
      projection: figures.month ? await readProjection(sql, today) : 0,
      nextDue: upcoming.length === 0 ? await pendingDueDate(sql, 'min') : null,
      notices: hasClients ? await readDataNotices(sql, today) : null,
      hasDraft: (await clientDrafts.get(sql, draftKey({ clientId: null }))) !== null,
    };
  });
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;
