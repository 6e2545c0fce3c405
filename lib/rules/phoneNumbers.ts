import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

interface PhoneNumber {
  /** As the user typed it. */
  text: string;
  digits: string;
}

/** Fewer digits are an extension or an area code. More are two numbers, unless they have a country code. */
const DIGITS = { fewest: 7, most: 12 };

const countDigits = (text: string) => text.replace(/\D/g, '').length;

/** Local and foreign numbers are valid in no region that we know, so these are parted by their shape. */
function partedByShape(run: string): string[] {
  const atSlashes = run.split(/\/| - /);
  if (atSlashes.every((part) => countDigits(part) >= DIGITS.fewest) && atSlashes.length > 1) return atSlashes;
  const total = countDigits(run);
  if (total <= DIGITS.most || /^\W*(\+|00|011)/.test(run)) return [run];
  const middle = [...run.matchAll(/[\s/]/g)].find(
    ({ index }) => 2 * countDigits(run.slice(0, index)) === total,
  );
  return middle ? [run.slice(0, middle.index), run.slice(middle.index + 1)] : [run];
}

function numbersInRun(run: string, region: string | null): string[] {
  const valid = findPhoneNumbersInText(run, region && isSupportedCountry(region) ? region : undefined);
  const found = valid.map(({ startsAt, endsAt }) => run.slice(startsAt, endsAt));
  // Only if no digit is left over: the tail of a foreign number can be a valid one here.
  if (found.length > 1 && countDigits(found.join('')) === countDigits(run)) return found;
  const parts = partedByShape(run);
  // "600 111 222/23" goes on to another line's last digits.
  const [only] = valid;
  const endsInAlternative = only?.startsAt === 0 && /^\s*\/\s*\d{1,4}$/.test(run.slice(only.endsAt));
  return parts.length === 1 && endsInAlternative ? [run.slice(0, only.endsAt)] : parts;
}

/** With no country code a number is dialled as typed: the network knows where it is better than the phone's region does. */
function digitsOf(text: string): string {
  const typed = parseIncompletePhoneNumber(text);
  return typed.startsWith('+') ? (parsePhoneNumberFromString(text)?.number ?? typed) : typed;
}

/** The numbers in a client's phone field. Words, commas and a second plus sign part them. */
export function phoneNumbersIn(field: string, region: string | null): PhoneNumber[] {
  const plain = field
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '');
  const runs = plain.match(/\(?(?:\+\s*)?\d(?:[\d\s()./-]*\d)?/g) ?? [];
  const texts = runs.flatMap((run) => numbersInRun(run, region)).map((text) => text.trim());
  const whole = texts.filter((text) => countDigits(text) >= DIGITS.fewest - 1);
  const numbers = (whole.length > 0 ? whole : texts.slice(0, 1)).map((text) => ({
    text,
    digits: digitsOf(text),
  }));
  return numbers.filter(
    ({ digits }, index) => numbers.findIndex((other) => other.digits === digits) === index,
  );
}

/** A spreadsheet that takes 07700900101 for a number drops its zero. Only where the region's numbers begin with one. */
export function withLostZero(phone: string, region: string | null): string {
  if (!/^[1-9]\d{7,9}$/.test(phone) || !region || !isSupportedCountry(region)) return phone;
  const national = parsePhoneNumberFromString(phone, region)?.formatNational().replace(/\D/g, '');
  return national === `0${phone}` ? national : phone;
}

/** WhatsApp needs the country code. Null for a number that cannot be one in the phone's region. */
export function internationalDigits(digits: string, region: string | null): string | null {
  const number = parsePhoneNumberFromString(
    digits,
    region && isSupportedCountry(region) ? region : undefined,
  );
  return number?.isValid() || digits.startsWith('+') ? (number?.number ?? digits).slice(1) : null;
}
