import { NEW_YEAR, periodAround } from '@/lib/rules/periods';
import { collect } from '@/lib/services/collecting';
import { readReports } from '@/lib/services/reads/reports';
import { previewEdit } from '@/lib/services/revising';
import { makeWorld } from './world';

export const monthly = (collectionDay, startDate) => ({
  frequency: 'monthly',
  collectionDay,
  ...(startDate && { startDate }),
});
export const rhythmOf = (unit, every, days, nth = null) => ({ rhythm: { unit, every, days, nth } });

/** "removed 02-01 4000", for each line but those of charges that stay. */
export const changesIn = ({ lines }) =>
  lines
    .filter(({ kind }) => kind !== 'stays')
    .map(({ kind, visitDate, total }) => `${kind} ${visitDate.slice(5)} ${total}`);

/** One client, added on `madeOn`, and then the app opened on `today`. Days in what it gives have no year. */
export async function clientOn(madeOn, terms, today = madeOn) {
  const world = await makeWorld({ today: madeOn });
  const client = await world.add(terms);
  await world.openOn(today);
  const live = async () =>
    (await world.charges()).filter(({ status, kind }) => status !== 'cancelled' && kind !== 'credit');
  return {
    world,
    app: world.app,
    client,
    service: { scheduleIds: [client.scheduleId] },
    pay: async (...days) =>
      collect(world.app, await Promise.all(days.map(async (day) => (await world.on(day)).id))),
    edit: (fields, answers) => world.edit(client, fields, answers),
    preview: async (fields, answers) => previewEdit(world.app, await world.editing(client, fields), answers),
    next: async (count = 1) => (await world.dates('pending')).slice(0, count),
    /** The days of the visits that are billed, from this day on. */
    days: async (from = '') =>
      (await live()).filter(({ visitDate }) => visitDate >= from).map(({ visitDate }) => visitDate.slice(5)),
    amounts: async (from = '') =>
      (await live())
        .filter(({ visitDate }) => visitDate >= from)
        .map(({ visitDate, total }) => `${visitDate.slice(5)} ${total}`),
  };
}

/** This month's, unless a period is given. */
export const reportOf = (world, period = periodAround(world.today(), 'month'), more) =>
  readReports(world.app, { period, yearStart: NEW_YEAR, breakdown: 'method', ...more }, 10_000);

/** What a document says, without its markup. */
export const wordsOf = (html) => html.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
