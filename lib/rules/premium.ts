import type { Entitlement } from './entities';

export const FREE_CLIENT_LIMIT = 2;

export function hasPremium(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPremium) return false;
  return entitlement.expiresAt === null || entitlement.expiresAt > now.toISOString();
}

/** Inactive clients count too. */
export const mayAddClient = (clientCount: number, premium: boolean) =>
  premium || clientCount < FREE_CLIENT_LIMIT;
