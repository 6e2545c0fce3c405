import { parseLabel } from '../clientInput';
import { parseDue } from '../inputs';
import type { Tax } from '../money';
import { Refusal } from '../refusal';
import type { Due } from '../scheduling/terms';
import { duplicateKey } from '../text';
import { parseAmount, parsePercent } from '../typedNumbers';
import { anyOf, saysNothing, wordsOf } from './words';

// The cells that a form has no typed field for.

const IN_CREDIT = /^\((.*)\)$|^(\D*?)[-−–]\s*(.*)$|^(.*?)\s*(?:[-−–]|cr|credit|in credit|a favor)$/i;

/** What the client owes. Credit is negative. */
export function parseBalance(text: string, decimals: number): number {
  if (!/[1-9]/.test(text) && (/0/.test(text) || /^(?:\W*|no|paid|ok|pagado|al d[ií]a)$/i.test(text)))
    return 0;
  const credit = IN_CREDIT.exec(text)?.slice(1).join('');
  return credit === undefined ? parseAmount(text, decimals) : -parseAmount(credit, decimals);
}

const INCLUDED = /\(?\b(?:inc|incl|included|inclusive|incluid[oa])\b\.?\)?/i;
const ADDED = /\(?\b(?:added|on top|excl?|exclusive|aparte|no incluid[oa])\b\.?\)?|^\+/i;

export interface KnownTaxes {
  /** The default is first. */
  rates: readonly Tax[];
  /** For a percent that the file gives no name. */
  usualName: string;
}

/** A number with no percent sign could be an amount of tax, so it is taken only where the book has that rate. */
export function parseTax(text: string, { rates, usualName }: KnownTaxes): Tax | null {
  if (
    saysNothing(text) ||
    /^(?:no|n|false|0(?: 0+)?|no tax|exempt|exent[oa]|sin (?:iva|impuesto))$/.test(wordsOf(text))
  )
    return null;
  const inclusive = ADDED.test(text) ? false : INCLUDED.test(text) ? true : undefined;
  const bare = text.replace(ADDED, '').replace(INCLUDED, '').trim();
  const [, before = bare, digits, sign, after = ''] = /^(.*?)\s*([\d.,]*\d)\s*(%|$)([^%]*)$/.exec(bare) ?? [];
  const isYes = /^(?:yes|y|si|true|x)$/.test(wordsOf(bare));
  const name = isYes ? '' : parseLabel(before + after);
  const typed = digits === undefined ? undefined : parsePercent(digits);
  // A spreadsheet keeps 21% as 0.21.
  const percent = typed && !sign && typed < 1 ? Math.round(typed * 100_000) / 1000 : typed;
  const known = rates.find(
    (rate) =>
      rate.percent === (percent ?? rate.percent) &&
      rate.inclusive === (inclusive ?? rate.inclusive) &&
      (name === '' || duplicateKey(rate.name) === duplicateKey(name)),
  );
  if (known) return known;
  if (percent === undefined || !sign) throw new Refusal('unknownTax', { name: text });
  return { name: name || usualName, percent, inclusive: inclusive ?? false };
}

export function parseDueWords(text: string): Due {
  const words = wordsOf(text);
  if (words === '' || anyOf('on the day|same day|receipt|immediate(?:ly)?|mismo dia|contado').test(words))
    return 0;
  const [, count, weeks] =
    /^(?:net )?(\d+)(?: days?| dias?|( weeks?| semanas?))?(?: later| despues)?$/.exec(words) ?? [];
  if (count) return parseDue(Number(count) * (weeks ? 7 : 1));
  if (/^\D*\b(?:week|semana)\b\D*$/.test(words)) return 'week';
  if (/^\D*\b(?:month|mes|eom)\b\D*$/.test(words)) return 'month';
  throw new Refusal('unknownDue', { name: text });
}

export type Stopped = 'paused' | 'ended';

export function parseStopped(text: string): Stopped | null {
  const words = wordsOf(text);
  if (anyOf('paused|on hold|pausa|pausad[oa]').test(words)) return 'paused';
  const ended = '^(?:no|n|false|0)$|inactive|ended|left|cancell?ed|archived|inactiv[oa]|baja|finalizad[oa]';
  return anyOf(ended).test(words) ? 'ended' : null;
}
