export const TEXT_LIMITS = {
  name: 100,
  address: 200,
  phone: 40,
  email: 254,
  note: 500,
  reminder: 2000,
  label: 40,
  /** A tax name is typed as a label, but release 1.0.0 restored longer ones, and those must still open. */
  storedTaxName: 100,
} as const;

export const fitsIn = (text: string, max: number) => text.length <= max || [...text].length <= max;

/** One line as it is stored: composed accents, single spaces, no control characters. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f\u200b]+/g, ' ')
    .trim();
}

// Only on Latin and Greek letters: in other scripts a mark makes a different letter.
const ACCENTS = /([a-z\u03b1-\u03c9])[\u0300-\u036f]+/g;

const withoutAccents = (lowerCase: string) =>
  lowerCase.normalize('NFD').replace(ACCENTS, '$1').normalize('NFC');

/** What searching and sorting compare. */
export const searchKey = (text: string) => withoutAccents(tidyLine(text).toLowerCase());

/** What duplicate checks compare: like `searchKey`, but ñ is its own letter. */
export const duplicateKey = (text: string) =>
  tidyLine(text).toLowerCase().split('ñ').map(withoutAccents).join('ñ');

export function initialsOf(name: string): string {
  // A client can be named by an address.
  const words = name
    .replace(/^\d\S* (?=\D)/, '')
    .split(' ')
    .slice(0, 2);
  return words.map((word) => ([...word][0] ?? '').toUpperCase()).join('');
}

export const inNameOrder = <Named extends { name: string }>(items: readonly Named[]) =>
  [...items].sort((a, b) => (searchKey(a.name) < searchKey(b.name) ? -1 : 1));
