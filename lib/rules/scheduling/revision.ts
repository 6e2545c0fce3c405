import { calendar, type Day, type DayRange } from '../days';
import type { Schedule } from '../entities';
import { cadenceOf } from './rhythm';
import { type Cut, type TermsChange, termsOn } from './terms';

/** What an edit does to one schedule, before anything is known of its charges. */
export interface Revision {
  /** Null for a new one. */
  before: Schedule | null;
  after: Schedule;
  /** The schedule goes, with its charges. */
  removes?: boolean;
  /** It is made again, so its unpaid past charges follow the new terms too. */
  remakes?: boolean;
  /** It could be, if the user says so. */
  mayRemake?: boolean;
  /** Future charges take their tax rate as it now stands: whichever that is, or only the one with this id. */
  reprices?: true | string;
  /** The day that the new terms begin, and the first that the user may pick for it. */
  begins?: { day: Day; earliest: Day };
  /** Past days that it can bill. With `asks`, it does so only if the user says so. */
  past?: DayRange & { asks: boolean };
  /** One visit moves to this day, and the later ones with it. */
  shift?: { billId: string; day: Day };
  defaultCut?: Cut;
  /** Changes that were still to come, and that this one does away with. */
  dropped?: TermsChange[];
}

/** What the user can choose on the list of changes. */
export interface Answers {
  from?: Day;
  cut?: Cut;
  addPast?: boolean;
  /** The charges that the edit adds are collected up to this day. */
  paidUpTo?: Day | null;
  /** Unpaid charges before a later start date go. */
  removeEarlier?: boolean;
  /** Visits paid under a rhythm that is replaced go, and their money pays the new ones. */
  useMoney?: boolean;
  /** Charges for work that may be done are due today instead of going. */
  keepCurrent?: boolean;
  remake?: boolean;
}

/** The rhythm that ends and the one that begins, where the edit brings a new one. */
export function rhythmsSwitched({ after, begins }: Revision) {
  if (!begins) return null;
  const lastDay = calendar(begins.day).previous;
  const [old, next] = [termsOn(after, lastDay).rhythm, termsOn(after, begins.day).rhythm];
  return cadenceOf(old) === cadenceOf(next) ? null : { old, lastDay, next };
}
