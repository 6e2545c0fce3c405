import { dayOf, type Day } from '@/lib/rules/days';
import type { Charge, Client, Profile } from '@/lib/rules/entities';
import { groupedBy } from '@/lib/rules/lists';
import { totalOf } from '@/lib/rules/money';
import { messageFrom, type MessageFacts } from '@/lib/rules/wording';
import { partPaidText } from './chargeText';
import type { Locale } from './locale';

const DATES_IN_A_MESSAGE = 6;

/** A day's visits are one line, however many services they are for. */
function dayLines(locale: Locale, charges: readonly Charge[]): string[] {
  const { t, money, date } = locale;
  const days = [...groupedBy(charges, ({ dueDate }) => dueDate)];
  const lines = days.slice(0, DATES_IN_A_MESSAGE).map(([day, due]) => {
    const [total, whole] = [totalOf(due), totalOf(due.map((charge) => charge.price ?? charge))];
    return `${date(day)}: ${money(total)}${total < whole ? ` (${partPaidText(locale, whole - total, whole)})` : ''}`;
  });
  const others = days.slice(DATES_IN_A_MESSAGE).flatMap(([, due]) => due);
  if (others.length > 0)
    lines.push(t('remind.others', { count: others.length, amount: money(totalOf(others)) }));
  return lines;
}

/** What there is to tell a client. */
export interface Debt {
  client: Client;
  /** Overdue, or due today. */
  owed: Charge[];
  /** What is due on the day of the charge that the message is sent from, if that is still ahead. */
  coming: Charge[];
  credit: number;
}

const GAPS = Object.fromEntries(
  ['name', 'amount', 'charges', 'howToPay', 'business'].map((fact) => [fact, `%{${fact}}`]),
);

/** It asks only for what is owed. With nothing owed, it gives notice of what is coming. Null when credit covers that. */
export function draftMessage(locale: Locale, profile: Profile, { client, owed, coming, credit }: Debt) {
  const { t, money } = locale;
  const [kind, asked, later] =
    owed.length > 0 ? (['owedWording', owed, coming] as const) : (['comingWording', coming, []] as const);
  if (totalOf(asked) <= credit) return null;
  const lines = [
    ...dayLines(locale, asked),
    ...(credit > 0 ? [t('remind.lessCredit', { amount: money(-credit) })] : []),
    ...dayLines(locale, later).map((line) => t('remind.notYetDue', { line })),
  ];
  const facts: MessageFacts = {
    name: client.name,
    amount: money(totalOf(asked) - credit),
    charges: lines.join('\n'),
    howToPay: profile.howToPay,
    business: profile.name,
  };
  const standard = messageFrom(t(`remind.${kind}`, GAPS), facts);
  return { kind, facts, standard, text: profile[kind] === '' ? standard : messageFrom(profile[kind], facts) };
}

export type MessageDraft = NonNullable<ReturnType<typeof draftMessage>>;

/** "Reminded Jan 4". A reminder from before `since` was about an earlier debt. */
export function remindedText(
  { t, nearDate }: Locale,
  remindedAt: string | null,
  since: Day,
  today: Day,
): string {
  const day = remindedAt && dayOf(new Date(remindedAt));
  if (!day || day < since) return '';
  return day === today ? t('remind.today') : t('remind.on', { date: nearDate(day, today) });
}
