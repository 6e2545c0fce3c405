import type en from '@/locales/en.json';
import type { Day } from './days';
import type { Flaw } from './flaws';

export type RefusalCode = keyof (typeof en)['refusals'];

export interface RefusalDetails {
  /** Minor units. */
  amount?: number;
  max?: number;
  name?: string;
  day?: Day;
  flaw?: Flaw;
}

/** An action that the rules do not allow. Its code names the sentence that tells the user why. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/** Runs a rule and hands back its refusal as a value, for forms that show it at a field. */
export function orRefusal<T>(rule: () => T): T | Refusal {
  try {
    return rule();
  } catch (error) {
    return keepRefusal(error);
  }
}

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refusal('gone');
  return record;
}
