import type { Locale } from '@/lib/i18n/locale';
import type { ClientFilter, Group } from '@/lib/rules/chargeLists';
import type { Day } from '@/lib/rules/days';
import type { Filled } from '@/lib/services/reads/chargeGroups';
import { readGroupMembers } from '@/lib/services/reads/chargeList';
import { attempt } from '@/stores/attempt';
import type { ShownGroup } from './ChargeGroups';
import { groupTitle } from './rowText';
import type { Selection } from './useSelection';

interface Showing {
  locale: Locale;
  today: Day;
  selection: Selection;
  filter?: ClientFilter;
}

/** Titles the groups of a list in which open charges can be selected. */
export function shownGroups(
  groups: readonly Filled<Group>[],
  { locale, today, selection, filter = {} }: Showing,
): ShownGroup[] {
  return groups.map((group) => ({
    ...group,
    title: groupTitle(group, locale, today),
    context: group.title === 'day' ? 'byDay' : 'dated',
    onSelectAll:
      group.status === 'collected'
        ? undefined
        : () =>
            attempt(async (app) => selection.toggleAll(await readGroupMembers(app, group, filter)), 'read'),
  }));
}
