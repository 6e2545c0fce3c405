import { groupedBy } from './lists';

export const MAX_AMOUNT = 99_999_999;
/** One payment can cover many charges. */
export const MAX_PAYMENT = 999_999_999_999;

export interface Tax {
  name: string;
  percent: number;
  inclusive: boolean;
}

export interface Amounts {
  subtotal: number;
  taxAmount: number;
  total: number;
}

export interface Price extends Amounts {
  taxName: string;
  taxPercent: number;
  taxInclusive: boolean;
}

const HUNDRED_PERCENT = 100_000;

/** round(value × part ÷ whole), halves up. BigInt, because the product can pass 2^53. */
export function share(value: number, part: number, whole: number): number {
  return Number((2n * BigInt(value) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

export function priceOf(amount: number, tax: Tax | null): Price {
  const { name = '', percent = 0, inclusive = false } = tax ?? {};
  const rate = Math.round(percent * 1000);
  const subtotal = inclusive ? share(amount, HUNDRED_PERCENT, HUNDRED_PERCENT + rate) : amount;
  const total = inclusive ? amount : amount + share(amount, rate, HUNDRED_PERCENT);
  return {
    subtotal,
    taxAmount: total - subtotal,
    total,
    taxName: name,
    taxPercent: percent,
    taxInclusive: inclusive,
  };
}

/** The price that comes to this total, whichever way its rate is quoted. */
export const priceOfTotal = (total: number, tax: Tax | null): Price => ({
  ...priceOf(total, tax && { ...tax, inclusive: true }),
  taxInclusive: tax?.inclusive ?? false,
});

export function taxOf(price: Price): Tax | null {
  if (!price.taxName && price.taxAmount === 0) return null;
  return { name: price.taxName, percent: price.taxPercent, inclusive: price.taxInclusive };
}

/** The figure that the user typed to get this price. */
export const agreedAmountOf = (price: Price) => (price.taxInclusive ? price.total : price.subtotal);

export function sameTax(a: Tax | null, b: Tax | null): boolean {
  return a?.name === b?.name && a?.percent === b?.percent && a?.inclusive === b?.inclusive;
}

/** Equal for two prices that are taxed alike, however the rate is quoted. */
export const rateKeyOf = ({ taxName, taxPercent }: Pick<Price, 'taxName' | 'taxPercent'>) =>
  `${taxPercent} ${taxName}`;

export const samePrice = (a: Price, b: Price) =>
  a.total === b.total &&
  a.taxAmount === b.taxAmount &&
  a.taxName === b.taxName &&
  a.taxPercent === b.taxPercent &&
  a.taxInclusive === b.taxInclusive;

export function onlyPrice({ subtotal, taxAmount, total, taxName, taxPercent, taxInclusive }: Price): Price {
  return { subtotal, taxAmount, total, taxName, taxPercent, taxInclusive };
}

export function sumByRate(prices: readonly Price[]): Price[] {
  return [...groupedBy(prices, rateKeyOf).values()].map((group) =>
    group.map(onlyPrice).reduce((sum, price) => ({ ...sum, ...combineAmounts(sum, price) })),
  );
}

export function splitAmounts(whole: Amounts, paid: number): { part: Amounts; rest: Amounts } {
  const taxAmount = paid === whole.total ? whole.taxAmount : share(whole.taxAmount, paid, whole.total);
  const part = { subtotal: paid - taxAmount, taxAmount, total: paid };
  return { part, rest: combineAmounts(whole, part, -1) };
}

export function combineAmounts(a: Amounts, b: Amounts, sign: 1 | -1 = 1): Amounts {
  return {
    subtotal: a.subtotal + sign * b.subtotal,
    taxAmount: a.taxAmount + sign * b.taxAmount,
    total: a.total + sign * b.total,
  };
}

export interface Tally {
  count: number;
  total: number;
}

export const totalOf = (items: readonly { total: number }[]) =>
  items.reduce((sum, item) => sum + item.total, 0);

export const tallyOf = (items: readonly { total: number }[]): Tally => ({
  count: items.length,
  total: totalOf(items),
});

export function sumTallies(tallies: readonly Tally[]): Tally {
  return { count: tallies.reduce((sum, tally) => sum + tally.count, 0), total: totalOf(tallies) };
}

/** Major units with no grouping, as a field or a spreadsheet wants them. */
export function plainAmount(minor: number, decimals: number, decimalMark: string): string {
  if (decimals === 0) return String(minor);
  const digits = String(minor).padStart(decimals + 1, '0');
  return digits.slice(0, -decimals) + decimalMark + digits.slice(-decimals);
}
