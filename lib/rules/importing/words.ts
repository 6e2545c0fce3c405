import { searchKey } from '../text';

/** Lower case, with no accents or punctuation, and with digits parted from letters: "8W." is "8 w". */
export const wordsOf = (text: string) =>
  (searchKey(text.normalize('NFKC')).match(/[a-z]+|\d+/g) ?? []).join(' ');

/** A pattern for any of these whole words or phrases. */
export const anyOf = (alternatives: string, flags?: string) => new RegExp(`\\b(?:${alternatives})\\b`, flags);

/** What people put in a cell that they have nothing for. */
export const saysNothing = (text: string) =>
  /^(?:[-–—?.\s]*|n\/?[ad]|none|nil|tb[acd]|ningun[oa])$/i.test(text);
