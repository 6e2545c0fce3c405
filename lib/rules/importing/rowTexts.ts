import { withLostZero } from '../phoneNumbers';
import { fitsIn, searchKey, TEXT_LIMITS, tidyLine } from '../text';
import type { Field } from './columns';
import type { Table } from './table';
import { saysNothing } from './words';

/** A row's fields once the parts of names and addresses are put together, in the order of the sheet that fixes them. */
export const ROW_FIELDS = [
  'name',
  'address',
  'phone',
  'email',
  'service',
  'label',
  'price',
  'tax',
  'frequency',
  'day',
  'due',
  'start',
  'next',
  'last',
  'balance',
  'method',
  'taxNumber',
  'status',
  'notes',
] as const satisfies readonly Field[];

export type RowField = (typeof ROW_FIELDS)[number];
export type RowText = Record<RowField, string> & {
  number: number;
  /** It has more cells than the header, as when an unquoted comma has pushed the rest along. */
  overflows: boolean;
};

/** Leaves out a part that the text already has, as a whole address has its town. */
const withParts = (parts: readonly (string | undefined)[], separator: string) =>
  parts.reduce<string>((text, part) => {
    const has = (whole: string) =>
      ` ${searchKey(whole).replace(/,/g, '')} `.includes(` ${searchKey(part ?? '')} `);
    return !part || (text && has(text)) ? text : text ? text + separator + part : part;
  }, '');

/** A cell that has no field of its own left, such as a third phone, goes to the notes. */
export function rowTextsOf(
  { header, rows }: Table,
  fields: readonly (Field | null)[],
  region: string | null,
): RowText[] {
  const columnsOf = new Map<Field | null, number[]>();
  fields.forEach((field, index) => columnsOf.set(field, [...(columnsOf.get(field) ?? []), index]));
  const isPercent = columnsOf.get('tax')?.some((index) => header?.[index]?.includes('%'));
  const countsWeeks = columnsOf
    .get('frequency')
    ?.some((index) => /weeks|wks|semanas/i.test(header?.[index] ?? ''));

  return rows.map(({ number, cells }) => {
    const all = (field: Field) =>
      (columnsOf.get(field) ?? []).map((index) => cells[index] ?? '').filter(Boolean);
    const said = (field: Field) => all(field).filter((cell) => !saysNothing(cell));
    const first = (field: Field) => all(field)[0] ?? '';
    const firstSaid = (field: Field) => said(field)[0] ?? '';

    const street = withParts([firstSaid('houseNumber'), first('address').replace(/\s*\n\s*/g, ', ')], ' ');
    const places = (['city', 'region', 'postcode', 'country'] as const).map(firstSaid);
    const address = withParts([street, ...said('address2'), ...places], ', ');
    const [whole = '', ...otherNames] = all('name');
    const person =
      whole && first('firstName')
        ? whole
        : withParts([whole || first('firstName'), all('lastName').join(' ')], ' ');
    const phones = [...new Set(said('phone').flatMap((cell) => cell.split(' ::: ')))].map((phone) =>
      withLostZero(phone, region),
    );
    const phoneCount = fitsIn(phones.slice(0, 2).join(' / '), TEXT_LIMITS.phone) ? 2 : 1;
    const [email = '', ...otherEmails] = said('email').flatMap((cell) =>
      cell.split(/\s*(?::::|[,;/])\s*(?=\S+@)(?<=@.*)/),
    );
    const company = first('company');
    const notes = [
      ...all('notes'),
      ...otherNames,
      person && company !== person ? company : '',
      ...phones.slice(phoneCount),
      ...otherEmails,
      ...all('address')
        .slice(1)
        .filter((other) => withParts([address, other], ' ') !== address),
    ];
    const [tax, frequency] = [first('tax'), firstSaid('frequency')];

    return {
      number,
      overflows: header !== null && cells.slice(header.length).some(Boolean),
      name: person || company || tidyLine(address),
      address,
      phone: phones.slice(0, phoneCount).join(' / '),
      email,
      service: first('service'),
      label: first('label'),
      price: firstSaid('price'),
      tax: isPercent && /\d$/.test(tax) ? `${tax}%` : tax,
      frequency: countsWeeks && /^\d+$/.test(frequency) ? `${frequency} weeks` : frequency,
      day: firstSaid('day'),
      due: firstSaid('due'),
      start: firstSaid('start'),
      next: firstSaid('next'),
      last: firstSaid('last'),
      balance: firstSaid('balance'),
      method: first('method'),
      taxNumber: first('taxNumber'),
      status: first('status'),
      notes: notes.filter(Boolean).join('\n'),
    };
  });
}
