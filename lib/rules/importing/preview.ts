import type { Client } from '../entities';
import type { Tax } from '../money';
import { orRefusal, Refusal } from '../refusal';
import { type Rhythm, RHYTHMS } from '../scheduling/rhythm';
import { parseAmount } from '../typedNumbers';
import type { KnownTaxes } from './cells';
import type { Field } from './columns';
import { type DateOrder, orderOf } from './dates';
import { type Fixes, planImport } from './plan';
import type { Reading } from './reading';
import type { RowText } from './rowTexts';
import type { Meanings } from './timing';

/** What Import needs to know of the book and the phone. */
export interface Destination
  extends KnownTaxes, Pick<Reading, 'today' | 'decimals' | 'serviceTypes' | 'methods'> {
  region: string | null;
  clients: readonly Pick<Client, 'name' | 'address' | 'phone'>[];
  defaultTax: Tax | null;
}

/** What the user has answered. Whatever is missing takes its default. */
export interface Choices {
  /** As typed. */
  amount?: string;
  rhythm?: Rhythm;
  tax?: Tax | null;
  order?: DateOrder;
  billsPast?: boolean;
  meanings?: Meanings;
  fixes?: Fixes;
}

export function previewImport(
  texts: readonly RowText[],
  fields: readonly (Field | null)[],
  choices: Choices,
  destination: Destination,
) {
  const { amount: typed = '', tax = destination.defaultTax, meanings = {}, fixes = {} } = choices;
  const dates = orderOf(
    [...new Set(texts.flatMap(({ start, next, last }) => [start, next, last]))],
    destination.region,
  );
  const amount = typed.trim() === '' ? null : orRefusal(() => parseAmount(typed, destination.decimals));
  const reading: Reading = {
    ...destination,
    // A date typed into a row of a file that has none follows the region too.
    order: choices.order ?? (dates ?? orderOf(['1/2'], destination.region))?.order ?? 'dayFirst',
    meanings,
    amount: amount instanceof Refusal ? null : amount,
    rhythm: choices.rhythm ?? RHYTHMS.weekly,
    tax: fields.includes('tax') ? undefined : tax,
    billsPast: choices.billsPast,
  };
  return {
    ...planImport(texts, fixes, reading, destination.clients),
    reading,
    dateExample: dates?.example,
    amountProblem: amount instanceof Refusal ? amount : null,
  };
}

export type ImportPreview = ReturnType<typeof previewImport>;
