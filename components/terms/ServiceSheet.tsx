import { askForDay } from '@/components/sheets/DaySheet';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Card';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { showSheet } from '@/lib/feedback/sheets';
import { joined } from '@/lib/i18n/phrases';
import { comingText, dueSaid, priceText, rhythmText, serviceTitle } from '@/lib/i18n/termsText';
import type { Day } from '@/lib/rules/days';
import { currentPause } from '@/lib/rules/standing';
import { endEdit, removeServiceEdit, repriceEdit, resumeEdit, withdrawEdit } from '@/lib/services/edits';
import type { ClientDetail, ClientService } from '@/lib/services/reads/clients';
import type { Edit } from '@/lib/services/revising';
import { attempt } from '@/stores/attempt';
import { saveWithUndo } from './ChangesSheet';
import { askToPause } from './PauseSheet';

interface ServiceRequest {
  service: ClientService;
  detail: ClientDetail;
  onEdit: () => void;
  onShowDropped: () => void;
}

function ServiceSheet({
  service,
  detail,
  onEdit,
  onShowDropped,
  close,
}: ServiceRequest & { close: () => void }) {
  const locale = useLocale();
  const { t, date, nearDate } = locale;
  const today = useToday();
  const { schedule, terms, nextDates, withOldTax } = service;
  const { id, startDate } = schedule;
  const only = { scheduleIds: [id] };
  const pause = currentPause(schedule, today);
  const coming = comingText(locale, schedule, detail.rates, today);

  const then = (step: () => unknown) => () => {
    close();
    return step();
  };
  const saving = (edit: Edit, text: string) => then(() => attempt((app) => saveWithUndo(app, edit, text)));
  const askFor = (step: 'resume' | 'end', edit: (day: Day) => Edit) =>
    then(() =>
      askForDay({
        title: t(`pauses.${step}`),
        message: t(`pauses.${step}Hint`),
        label: t(`pauses.${step}Day`),
        initial: today,
        action: t('common.continue'),
        save: (app, day) => saveWithUndo(app, edit(day), t(`pauses.${step}Saved`)),
      }),
    );

  return (
    <SheetBody title={serviceTitle(locale, service)} onCancel={close} cancelLabel={t('common.close')}>
      <Block testID="service-summary">
        <Text>{joined(priceText(locale, service.price), rhythmText(locale, terms.rhythm))}</Text>
        <Text variant="small">
          {joined(
            terms.due !== 0 && dueSaid(locale, terms.due),
            t(startDate > today ? 'clients.starts' : 'clients.since', { date: date(startDate) }),
          )}
        </Text>
        <Text variant="caption">
          {nextDates.length > 0
            ? t('form.next', { dates: nextDates.map((day) => nearDate(day, today)).join(' · ') })
            : t('form.noNext')}
        </Text>
      </Block>
      {withOldTax > 0 && (
        <Banner
          testID="old-tax"
          icon="percent"
          text={t('taxes.stillOld', { count: withOldTax })}
          onPress={saving(repriceEdit(only), t('taxes.applied'))}
        />
      )}
      <RowGroup>
        <LinkRow testID="service-terms" icon="edit-2" title={t('terms.change')} onPress={then(onEdit)} />
        {pause && (
          <LinkRow
            testID="service-resume"
            icon="play"
            title={t('pauses.resume')}
            onPress={askFor('resume', (day) => resumeEdit(id, day))}
          />
        )}
        {!pause?.ends && (
          <LinkRow
            testID="service-pause"
            icon="pause"
            title={t('pauses.pause')}
            onPress={then(() => askToPause(only))}
          />
        )}
        {!pause?.ends && (
          <LinkRow
            testID="service-end"
            icon="square"
            title={t('pauses.end')}
            onPress={askFor('end', (day) => endEdit(only, day))}
          />
        )}
        {detail.tallies.dropped.count > 0 && (
          <LinkRow
            testID="service-dropped"
            icon="archive"
            title={t('groups.dropped')}
            detail={t('terms.droppedHint')}
            onPress={then(onShowDropped)}
          />
        )}
        {detail.services.length > 1 && (
          <LinkRow
            testID="service-remove"
            icon="trash-2"
            title={t('terms.remove')}
            detail={t('terms.removeHint')}
            onPress={saving(removeServiceEdit(id), t('terms.removed'))}
          />
        )}
      </RowGroup>
      {coming.length > 0 && (
        <>
          <Caption text={t('terms.coming')} />
          <RowGroup>
            {coming.map(({ list, from, text }) => (
              <LinkRow
                key={list + from}
                testID="terms-coming"
                title={text}
                detail={t('terms.withdraw')}
                endIcon="x"
                onPress={saving(withdrawEdit(id, list, from), t('terms.withdrawn'))}
              />
            ))}
          </RowGroup>
        </>
      )}
    </SheetBody>
  );
}

export const showService = (request: ServiceRequest) =>
  showSheet((close) => <ServiceSheet {...request} close={close} />);
