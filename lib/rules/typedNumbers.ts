import { CURRENCIES } from './currencies';
import { MAX_AMOUNT } from './money';
import { Refusal } from './refusal';

const SYMBOL = `(?:[a-z]{0,3}[$¢£¥\u20a0-\u20c0]|S/\\.?|Bs\\.?|Gs\\.?|kr\\.?|zł|[QLR]|euros?|pesos?|${CURRENCIES.join('|')})`;
const CURRENCY_AT_EITHER_END = new RegExp(`^(?:${SYMBOL}\\s*){1,2}|(?:\\s*${SYMBOL}){1,2}$`, 'gi');
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const GROUPED_IN_LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const LONGEST_NUMBER = 40;

const isGrouped = (digits: string) => GROUPED.test(digits) || GROUPED_IN_LAKHS.test(digits);

/** Splits at the decimal mark, which is the last `.` or `,` unless the whole text reads as thousands. */
function splitAtDecimalMark(text: string, decimals: number): { whole: string; fraction: string } {
  const threeDecimals = decimals === 3 && /^\d+[.,]\d{3}$/.test(text);
  if (!threeDecimals && isGrouped(text)) return { whole: text, fraction: '' };
  const [, whole = text, mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const wellFormed = /^\d*$/.test(whole) || (isGrouped(whole) && !whole.includes(mark));
  if (!wellFormed || whole + fraction === '') throw new Refusal('amountNotANumber');
  return { whole, fraction };
}

function scaled(whole: string, fraction: string, decimals: number): number {
  const significant = fraction.replace(/0+$/, '');
  if (significant.length > decimals) {
    throw new Refusal(decimals === 0 ? 'noDecimals' : 'tooManyDecimals', { max: decimals });
  }
  return Number(whole.replace(/\D/g, '') + significant.padEnd(decimals, '0'));
}

export function checkAmount(amount: number, max = MAX_AMOUNT): number {
  if (amount > max) throw new Refusal('amountTooLarge', { amount: max });
  if (!Number.isInteger(amount)) throw new Refusal('amountNotANumber');
  if (amount <= 0) throw new Refusal('amountNotPositive');
  return amount;
}

/** Reads an amount into minor units, the same in every language: the keypad follows the phone's region. */
export function parseAmount(typed: string, decimals: number, max = MAX_AMOUNT): number {
  const spaced = typed.normalize('NFKC').replace(/\s+/g, ' ').replace(/’/g, "'").trim();
  if (spaced === '') throw new Refusal('amountMissing');
  if (spaced.length > LONGEST_NUMBER) throw new Refusal('amountNotANumber');
  const text = spaced.replace(CURRENCY_AT_EITHER_END, '');
  if (/^[-−–]/.test(text)) throw new Refusal('amountNotPositive');
  const { whole, fraction } = splitAtDecimalMark(text, decimals);
  return checkAmount(scaled(whole, fraction, decimals), max);
}

export function parsePercent(typed: string): number {
  const [, whole = '', fraction = ''] =
    /^(\d*)(?:[.,](\d*))?\s*%?$/.exec(typed.normalize('NFKC').trim()) ?? [];
  if (whole + fraction === '') throw new Refusal('percentOutOfRange');
  const percent = scaled(whole, fraction, 3) / 1000;
  if (percent > 100) throw new Refusal('percentOutOfRange');
  return percent;
}

export function parseRisePercent(typed: string): number {
  const percent = parsePercent(typed.replace(/^\s*\+/, ''));
  if (percent === 0) throw new Refusal('amountNotPositive');
  return percent;
}

/** A whole number, or NaN for the rule of its field to refuse. */
export const parseCount = (typed: string) => Number(/^\d+$/.exec(typed.normalize('NFKC').trim())?.[0]);
