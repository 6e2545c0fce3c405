import type { Sql } from '@/lib/db/database';
import { visitsDueLater } from '@/lib/db/queries/chargeRows';
import { clientsRunningOut, lateClients } from '@/lib/db/queries/clientRows';
import { chargesInSlice, countClientsIn, pendingDueDate, tallySlices } from '@/lib/db/queries/slices';
import { clientDrafts, clients } from '@/lib/db/tables';
import { slicesOf, upcomingGroups, upcomingSlice } from '@/lib/rules/chargeLists';
import type { Day } from '@/lib/rules/days';
import { type App, todayOf } from '../app';
import { draftKey } from '../drafts';
import { isPremium } from '../premium';
import { withRows } from './chargeGroups';
import { readProjection } from './figures';
import { readDataNotices } from './yourData';

const NAMES_ON_CARD = 3;

async function readLate(sql: Sql, today: Day) {
  const late = await lateClients(sql, {}, NAMES_ON_CARD);
  return {
    lateNames: late.map((client) => client.name),
    lateCount:
      late.length < NAMES_ON_CARD ? late.length : await countClientsIn(sql, slicesOf('overdue', today), {}),
  };
}

/** All but the cards' figures. */
export function readDashboard(app: App, limit: number) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const week = upcomingSlice(today);
    // Asked together: each round trip to SQLite costs more than its query.
    const [days, projection, rows, late, dueLater, runningOut, notices, draft] = await Promise.all([
      tallySlices(sql, upcomingGroups(today)),
      isPremium(app, sql).then((premium) => (premium ? readProjection(sql, today) : 0)),
      chargesInSlice(sql, week, {}, limit),
      readLate(sql, today),
      visitsDueLater(sql, today),
      clientsRunningOut(sql, today, week.to),
      readDataNotices(sql, today),
      clientDrafts.get(sql, draftKey({ clientId: null })),
    ]);
    const upcoming = withRows(days, rows);
    const hasClients = rows.length > 0 || (await clients.count(sql)) > 0;
    return {
      today,
      projection,
      upcoming,
      dueLater,
      runningOut,
      hasClients,
      ...late,
      nextDue: upcoming.length === 0 ? await pendingDueDate(sql, 'min') : null,
      notices: hasClients ? notices : null,
      hasDraft: draft !== null,
    };
  });
}

export type Dashboard = Awaited<ReturnType<typeof readDashboard>>;
