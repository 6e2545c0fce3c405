import type { Sql } from '@/lib/db/database';
import { voidReceiptsOfClient } from '@/lib/db/queries/paymentRows';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { clientDrafts, clients, serviceTypes, taxRates } from '@/lib/db/tables';
import { type ContactInput, reviewContact, reviewService, type ServiceInput } from '@/lib/rules/clientInput';
import { calendar, type Day, earlier } from '@/lib/rules/days';
import type { Client, Schedule } from '@/lib/rules/entities';
import { accepted } from '@/lib/rules/review';
import { duplicateKey, searchKey } from '@/lib/rules/text';
import { FREE_CLIENT_LIMIT } from '@/lib/rules/premium';
import { found, Refusal } from '@/lib/rules/refusal';
import { isYoung, openingOf, untilYesterday, withTerms } from '@/lib/rules/scheduling/newTerms';
import { switchedTo } from '@/lib/rules/scheduling/pausing';
import type { Revision } from '@/lib/rules/scheduling/revision';
import { isActive } from '@/lib/rules/scheduling/terms';
import { act } from './transaction';
import type { App } from './app';
import { copyBefore } from './copies';
import { draftKey, type FormTarget } from './drafts';
import { hasRoomForClient } from './premium';
import type { Edit, Proposal } from './revising';

/** What a form holds: a client, one of their services, or both. */
export interface ClientInput {
  contact?: ContactInput;
  service?: ServiceInput;
  active?: boolean;
}

export function newSchedule(app: App, clientId: string, input: ServiceInput, today: Day): Revision {
  const { serviceTypeId, label, startDate } = input;
  const after: Schedule = {
    ...{ id: app.newId(), clientId, serviceTypeId, label, createdAt: app.now().toISOString() },
    ...openingOf(input),
    filledThrough: calendar(earlier(startDate, today)).previous,
    pauses: [],
    cuts: {},
  };
  return { before: null, after, past: untilYesterday(earlier(startDate, today), today, false) };
}

async function checkedService(sql: Sql, typed: ServiceInput, saved: Schedule | null, today: Day) {
  const input = accepted(reviewService(typed, today, saved));
  if (input.serviceTypeId !== null && input.serviceTypeId !== saved?.serviceTypeId)
    found(await serviceTypes.get(sql, input.serviceTypeId));
  if (input.taxRateId !== null) found(await taxRates.get(sql, input.taxRateId));
  return input;
}

/** Adds or edits what the target names. A client's own form holds their service while they have only one. */
export function clientEdit(target: FormTarget, { contact, service, active }: ClientInput): Edit {
  return async (app, sql, today): Promise<Proposal> => {
    const saved = target.clientId === null ? null : found(await clients.get(sql, target.clientId));
    const now = app.now().toISOString();
    const client: Client = {
      ...found(contact ? accepted(reviewContact(contact)) : saved),
      id: saved?.id ?? app.newId(),
      createdAt: saved?.createdAt ?? now,
      updatedAt: now,
      remindedAt: saved?.remindedAt ?? null,
    };
    const schedules = saved ? await schedulesOf(sql, [saved.id]) : [];
    const isNewService = !saved || target.scheduleId === null;
    const edited =
      service && !isNewService ? found(schedules.find(({ id }) => id === (target.scheduleId ?? id))) : null;
    const input = service && (await checkedService(sql, service, edited, today));

    const switchesOn = active && !schedules.some((schedule) => isActive(schedule, today));
    const looksBack =
      switchesOn || (edited && (isYoung(edited, today) || input?.startDate !== edited.startDate));
    const starts = [input?.startDate ?? today, ...schedules.map(({ startDate }) => startDate)];
    return {
      schedules,
      reach: looksBack ? starts.reduce(earlier) : undefined,
      method: client.method,
      revise(situationOf) {
        const others = schedules
          .filter((other) => other !== edited)
          .map((before) => ({ before, after: before }));
        const own: Revision[] = [];
        if (input && edited) {
          const { after, ...revision } = withTerms(edited, input, situationOf(edited));
          own.push({
            ...revision,
            after: { ...after, serviceTypeId: input.serviceTypeId, label: input.label },
          });
        } else if (input) own.push(newSchedule(app, client.id, input, today));
        return active === undefined ? own : switchedTo(active, [...own, ...others], today);
      },
      async storeFirst() {
        if (!saved && !(await hasRoomForClient(app, sql)))
          throw new Refusal('clientLimit', { max: FREE_CLIENT_LIMIT });
        await clients.save(sql, [client]);
        await clientDrafts.remove(sql, [draftKey(target)]);
      },
    };
  };
}

/** Another client with this name, whatever its case, accents and spaces. */
export function findTwin(app: App, name: string, ownId: string | null): Promise<Client | undefined> {
  return app.db.read(async (sql) =>
    (await clients.where(sql, 'searchKey = ?', [searchKey(name)])).find(
      (client) => client.id !== ownId && duplicateKey(client.name) === duplicateKey(name),
    ),
  );
}

/** The database deletes the client's services, charges and payments with it. Their receipts stay, void. */
export function deleteClient(app: App, clientId: string): Promise<void> {
  return act(app, async (sql) => {
    if (await clients.get(sql, clientId)) await copyBefore(app, sql, 'delete');
    const services = [undefined, null, ...(await schedulesOf(sql, [clientId])).map(({ id }) => id)];
    await voidReceiptsOfClient(sql, clientId, app.now().toISOString());
    await clients.remove(sql, [clientId]);
    await clientDrafts.remove(
      sql,
      services.map((scheduleId) => draftKey({ clientId, scheduleId })),
    );
  });
}
