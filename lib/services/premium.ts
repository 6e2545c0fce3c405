import type { Sql } from '@/lib/db/database';
import { getEntitlement } from '@/lib/db/singletons';
import { clients } from '@/lib/db/tables';
import { hasPremium, mayAddClient } from '@/lib/rules/premium';
import { Refusal } from '@/lib/rules/refusal';
import { refresh } from './transaction';
import type { App } from './app';

export const isPremium = async (app: App, sql: Sql) => hasPremium(await getEntitlement(sql), app.now());

export async function requirePremium(app: App, sql: Sql): Promise<void> {
  if (!(await isPremium(app, sql))) throw new Refusal('premiumNeeded');
}

export const hasRoomForClient = async (app: App, sql: Sql, howMany = 1) =>
  mayAddClient((await clients.count(sql)) + howMany - 1, await isPremium(app, sql));

export const canAddClient = (app: App, howMany?: number) =>
  app.db.read((sql) => hasRoomForClient(app, sql, howMany));

export async function buyPremium(app: App, productId: string): Promise<void> {
  // A plan bought under a wrong date could run out the moment that the date is put right.
  await refresh(app);
  await app.billing.purchase(productId);
}
