import type { ClientFilter } from './chargeLists';
import type { Client } from './entities';
import { orRefusal, Refusal } from './refusal';
import { searchKey } from './text';
import { parseAmount } from './typedNumbers';

export const CLIENT_ORDERS = ['name', 'owed', 'nextVisit', 'address'] as const;
export type ClientOrder = (typeof CLIENT_ORDERS)[number];

/** Fewer digits are in almost everyone's phone number. */
const FEWEST_PHONE_DIGITS = 4;

/** Each word is a part of the query, and a paste can hold hundreds. */
const MOST_WORDS = 12;

const withNumbersApart = (text: string) => searchKey(text.replace(/\d+/g, ' $& ').replace(/[’‘]/g, "'"));
const digitsOf = (text: string) => text.replace(/\D/g, '');

/** What is stored beside a client for searching and sorting. */
export const CLIENT_KEYS = {
  wordsKey: ({ name, address, email, notes }: Client) =>
    ` ${withNumbersApart(`${name} ${address} ${email} ${notes}`)} `,
  phoneKey: ({ phone }: Client) => digitsOf(phone),
  /** By street and then by number, so that 9 Oak Road comes just before 11 Oak Road. */
  addressKey({ address }: Client) {
    const key = searchKey(address);
    const [, number = '', street = key] = /^(\d+)\S*,? (.*)$/.exec(key) ?? [];
    return `${street} ${number}`.trim().replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  },
};

/** What is typed in a search field, and the amount that it may be. */
export function searchFor(search: string, decimals: number): ClientFilter {
  const amount = orRefusal(() => parseAmount(search, decimals));
  return amount instanceof Refusal ? { search } : { search, amount };
}

/** Each word must be somewhere. A short number alone must be whole: 18 is not in 4418. */
export function termsOf(search: string): { words: string[]; phone: string | null } {
  const text = withNumbersApart(search.replace(/,/g, ' '));
  const isPhone = /^[\d\s()+.\-–]+$/.test(search) && digitsOf(search).length >= FEWEST_PHONE_DIGITS;
  return {
    words: /^\d{1,3}$/.test(text) ? [` ${text} `] : text.split(' ').filter(Boolean).slice(0, MOST_WORDS),
    // Without its first zero, a number is found in its international form too.
    phone: isPhone ? digitsOf(search).replace(/^0(?=\d{4})/, '') : null,
  };
}
