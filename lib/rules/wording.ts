// The user's own words for a reminder, with a gap such as `%{name}` where each client's facts go.
import { searchKey } from './text';

/** As the message spells them. */
export interface MessageFacts {
  name: string;
  amount: string;
  /** A line for each day. */
  charges: string;
  howToPay: string;
  business: string;
}

const NOT_A_NAME =
  /^(?:mrs?|ms|mx|miss|dra?|sra?|srta|don|doña|señora?|the|and|el|la|l[oa]s|del?|family|familia|\S*\d\S*)\.?$/i;
const AN_AMOUNT =
  /\d[.,]\d\d(?![.,]?\d)|[$£¥\u20a0-\u20c0]\s?\d|\d\s?(?:[$£¥\u20a0-\u20c0]|euros|pesos|pounds|dollars|dólares)/i;

/** "Hi Mrs" greets nobody, so such a client keeps their whole name. */
function firstNameOf(name: string): string {
  const [first = name] = name.split(' ');
  return NOT_A_NAME.test(first) ? name : first;
}

/** Finds a text where it is not part of a longer word or number. */
function standingAlone(text: string, flags = 'g'): RegExp {
  const literal = text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`(?<![\\p{L}\\p{N}{])${literal}(?![\\p{L}\\p{N}])`, `u${flags}`);
}

/** A line that holds only a fact which is empty is left out. */
export function messageFrom(wording: string, facts: MessageFacts): string {
  const values = new Map(Object.entries({ ...facts, firstName: firstNameOf(facts.name) }));
  return wording
    .split('\n')
    .flatMap((line) => {
      const filled = line.replace(/%\{(\w+)\}/g, (gap, fact: string) => values.get(fact) ?? gap);
      return filled === '' && line !== '' ? [] : filled;
    })
    .join('\n');
}

/** Null when the message says something of this client that no gap stands for, which must not reach another. */
export function wordingOf(message: string, facts: MessageFacts): string | null {
  let wording = message.trim();
  for (const [fact, text] of Object.entries<string>({ ...facts }).sort(([, a], [, b]) => b.length - a.length))
    if (text !== '') wording = wording.replace(standingAlone(text), `%{${fact}}`);
  if (!wording.includes('%{name}'))
    wording = wording.replace(standingAlone(firstNameOf(facts.name), 'i'), '%{firstName}');

  const words = searchKey(facts.name)
    .split(' ')
    .filter((word) => word.length > 2 && !NOT_A_NAME.test(word));
  const figures = [facts.amount, ...facts.charges.split(/\n|: /)].map((text) =>
    searchKey(text).replace(/,? \d{4}$/, ''),
  );
  const wholeAmount = /\d+/.exec(facts.amount)?.[0] ?? '';
  const isPersonal = [...words, ...figures, wholeAmount].some(
    (text) => text !== '' && standingAlone(text).test(searchKey(wording)),
  );
  if (isPersonal || AN_AMOUNT.test(wording)) return null;

  // What the user has yet to fill in gets its place now.
  const unfilled = (['howToPay', 'business'] as const).filter((fact) => facts[fact] === '');
  return [wording, ...unfilled.map((fact) => `%{${fact}}`)].join('\n');
}
