import type { Day } from '@/lib/rules/days';
import type { Flaw } from '@/lib/rules/flaws';
import en from '@/locales/en.json';
import type { Translate } from './translator';

const isNamed = (field: string): field is keyof typeof en.flaws.fields =>
  Object.hasOwn(en.flaws.fields, field);

/** "Charge 5 (Ana Ruiz, Jan 4, 2027): the amount is missing or not valid." */
export function flawText(t: Translate, date: (day: Day) => string, { problem, record, field = '' }: Flaw) {
  const whose = [record.name, record.day && date(record.day)].filter(Boolean).join(', ');
  const title = [t(`flaws.records.${record.kind}`), record.number, whose && `(${whose})`];
  return t(`flaws.problems.${problem}`, {
    record: title.filter(Boolean).join(' '),
    field: t(`flaws.fields.${isNamed(field) ? field : 'detail'}`),
  });
}
