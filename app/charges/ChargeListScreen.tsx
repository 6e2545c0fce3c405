import { useCallback, useMemo, useState } from 'react';
import { ChargeGroups } from '@/components/charges/ChargeGroups';
import { ListSummary } from '@/components/charges/ListSummary';
import { SelectButton } from '@/components/charges/SelectButton';
import { SelectionBar } from '@/components/charges/SelectionBar';
import { shownGroups } from '@/components/charges/shownGroups';
import { useSelection } from '@/components/charges/useSelection';
import { RemindAllButton } from '@/components/chasing/ReminderSheet';
import { PaidAsBanner, PaidAsButton, usePaidAs } from '@/components/payments/PaidAs';
import { Select } from '@/components/sheets/Picker';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Columns } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { usePagedRead } from '@/hooks/useRead';
import { useServiceFilter } from '@/hooks/useServiceFilter';
import { LIST_KINDS, type ListKind } from '@/lib/rules/chargeLists';
import { calendar, type Day, isWithin } from '@/lib/rules/days';
import { searchFor } from '@/lib/rules/searching';
import { readChargeList } from '@/lib/services/reads/chargeList';
import { useSession } from '@/stores/session';

export function ChargeListScreen({ route: { params }, navigation }: ScreenProps<'Charges'>) {
  const locale = useLocale();
  const { t, date, nearDate, decimals } = locale;
  const today = useToday();
  const premium = useSession((session) => session.premium);
  const [view, setView] = useState<{ kind: ListKind; day?: Day }>({ kind: params.kind });
  const [search, setSearch] = useState('');
  const [wantsByClient, setByClient] = useState(false);
  const { serviceTypeId, choose, options } = useServiceFilter(params.serviceTypeId);

  // Premium can lapse while the month is open.
  const kind = view.kind === 'month' && !premium ? 'pending' : view.kind;
  const day = view.day ?? today;
  const byClient = kind === 'overdue' && wantsByClient;
  const query = useMemo(
    () => ({ kind, day, byClient, filter: { ...searchFor(search, decimals), serviceTypeId } }),
    [kind, day, byClient, search, decimals, serviceTypeId],
  );
  const { data, loadMore } = usePagedRead(
    useCallback((app, limit) => readChargeList(app, query, limit), [query]),
  );
  // Not the search: a statement is ticked off one name at a time.
  const selection = useSelection([kind, day, byClient, serviceTypeId === undefined, serviceTypeId].join());
  const paidAs = usePaidAs();
  const periodOf = (of: Day) => calendar(of)[kind === 'week' ? 'week' : 'month'];
  const { from, to } = periodOf(day);
  const isCurrent = isWithin(today, { from, to });
  const otherTitle =
    kind === 'week' ? `${nearDate(from, today)} – ${nearDate(to, today)}` : date(from, 'month');
  const title = isCurrent ? t(`cards.${kind}`) : otherTitle;
  if (!data) return <Screen title={title} />;

  const header = (
    <>
      {/* Stepping back to the present follows it again, past midnight too. */}
      <ListSummary
        data={data}
        onStep={(stepped) => setView({ kind, day: isWithin(today, periodOf(stepped)) ? undefined : stepped })}
      />
      <Chips
        label={t('lists.show')}
        testIDPrefix="list"
        options={LIST_KINDS.map((value) => ({
          value,
          label: t(`chips.${value}`),
          icon: value === 'month' && !premium ? 'lock' : undefined,
        }))}
        value={kind}
        onChange={(next) =>
          next === 'month' && !premium ? navigation.navigate('Paywall') : setView({ kind: next })
        }
      />
      <Columns>
        <SearchField label={t('lists.search')} value={search} onChangeText={setSearch} />
        {options.length > 0 && (
          <Select
            bare
            testID="service-filter"
            title={t('form.serviceType')}
            options={options}
            value={serviceTypeId}
            onChange={choose}
          />
        )}
      </Columns>
      {kind === 'overdue' && (
        <SwitchRow label={t('lists.byClient')} value={byClient} onChange={setByClient} />
      )}
      {kind !== 'week' && data.count > 0 && (
        <Columns>
          {data.query.kind === 'overdue' && (
            <RemindAllButton filter={data.query.filter} count={data.clientCount} />
          )}
          {!paidAs.value && <PaidAsButton {...paidAs} />}
        </Columns>
      )}
    </>
  );
  const groups = shownGroups(data.groups, { locale, today, selection, filter: data.query.filter });
  const narrowed = data.query.filter.search?.trim() || data.query.filter.serviceTypeId !== undefined;
  const empty = narrowed ? (
    <EmptyState icon="search" title={t('common.noMatch')} hint={t('lists.noMatchHint')} />
  ) : (
    <EmptyState
      icon="inbox"
      title={t(isCurrent ? `empty.${data.query.kind}` : 'empty.otherPeriod')}
      hint={t(`empty.${data.query.kind}Hint`)}
    />
  );
  const selectable = !byClient && groups.some((group) => group.onSelectAll);

  return (
    <Screen
      holdsList
      title={title}
      action={<SelectButton selection={selection} selectable={selectable} />}
      footer={
        (paidAs.value || selection.chosen) && (
          <>
            <PaidAsBanner {...paidAs} />
            {selection.chosen && (
              <SelectionBar chosen={selection.chosen} paidAs={paidAs.value} onDone={selection.stop} />
            )}
          </>
        )
      }
    >
      <ChargeGroups
        header={header}
        groups={groups}
        clients={data.lateClients}
        empty={empty}
        loadMore={loadMore}
        selection={selection}
        paidAs={paidAs.value}
        serviceTypeId={serviceTypeId}
      />
    </Screen>
  );
}
