import { Select } from '@/components/sheets/Picker';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Columns } from '@/components/ui/Layout';
import { Line } from '@/components/ui/PriceLines';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { calendar, type Day } from '@/lib/rules/days';
import { parseLaterDay } from '@/lib/rules/inputs';
import { groupedBy } from '@/lib/rules/lists';
import { reviewed } from '@/lib/rules/review';
import { termsOn } from '@/lib/rules/scheduling/terms';
import { parseAmount, parseRisePercent } from '@/lib/rules/typedNumbers';
import { priceRiseEdit, type Services } from '@/lib/services/edits';
import type { EditPreview } from '@/lib/services/revising';
import { FormField } from '../ui/FormField';
import { saveWithUndo } from './ChangesSheet';

const PRICES_NAMED = 12;
const KINDS = ['percent', 'amount'] as const;
const STEPS = [1, 10, 50, 100, 500, 1000];

/** Each old price beside its new one, with the client who pays it or how many do. */
function NewPrices({ preview: { revisions, clients }, from }: { preview: EditPreview; from: Day }) {
  const { t, money, date } = useLocale();
  const rises = revisions.map(({ before, after }) => ({
    name: clients.get(after.clientId)?.name ?? '',
    old: termsOn(before ?? after, from).amount,
    amount: termsOn(after, from).amount,
  }));
  const groups = [...groupedBy(rises, ({ old }) => old)].sort(([a], [b]) => a - b);
  return (
    <Card testID="new-prices">
      <Text variant="caption">{t('rises.ofClients', { count: clients.size, date: date(from) })}</Text>
      {groups.slice(0, PRICES_NAMED).map(([old, same]) => (
        <Line
          key={old}
          label={
            same.length > 2
              ? t('counts.services', { count: same.length })
              : same.map(({ name }) => name).join(', ')
          }
          value={`${money(old)} → ${money(same[0]?.amount ?? old)}`}
        />
      ))}
      {groups.length > PRICES_NAMED && (
        <Text variant="small">{t('data.andMore', { count: groups.length - PRICES_NAMED })}</Text>
      )}
    </Card>
  );
}

function PriceRiseSheet({ services, close }: { services: Services; close: Close<boolean> }) {
  const { t, money, decimals } = useLocale();
  const today = useToday();
  const form = useReviewedForm(
    { kind: 'percent' as (typeof KINDS)[number], by: '', step: 1, from: calendar(today).next },
    (typed) =>
      reviewed(typed, {
        by: (text) =>
          typed.kind === 'percent'
            ? { percent: parseRisePercent(text) }
            : { amount: parseAmount(text, decimals) },
        from: (day) => parseLaterDay(day, today),
      }),
  );
  const { kind, step } = form.typed;
  return (
    <SheetBody title={t('rises.title')} onCancel={close}>
      <Chips
        label={t('rises.title')}
        testIDPrefix="rise"
        options={KINDS.map((value) => ({ value, label: t(`rises.${value}`) }))}
        {...form.bind('kind')}
      />
      <Columns>
        <FormField
          form={form}
          name="by"
          testID="rise-by"
          label={t(kind === 'percent' ? 'taxes.percent' : 'money.amount')}
          placeholder={kind === 'percent' ? '%' : money(0)}
          inputMode="decimal"
        />
        <Select
          testID="rise-step"
          title={t('rises.round')}
          options={STEPS.map((value) => ({ value, label: value === 1 ? t('rises.exact') : money(value) }))}
          {...form.bind('step')}
        />
      </Columns>
      <DateField testID="rise-from" label={t('rises.from')} {...form.bind('from')} />
      <Button
        testID="rise-continue"
        label={t('common.continue')}
        onPress={form.submit(async (app, { by, from }) => {
          const intro = (preview: EditPreview) => <NewPrices preview={preview} from={from} />;
          if (
            await saveWithUndo(app, priceRiseEdit(services, { by, step }, from), t('rises.saved'), { intro })
          )
            close(true);
        })}
      />
    </SheetBody>
  );
}

export const askToRaisePrices = (services: Services) =>
  showSheet<boolean>((close) => <PriceRiseSheet services={services} close={close} />, { holdsTyping: true });
