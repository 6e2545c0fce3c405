import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/hooks/useLocale';
import { useSession } from '@/stores/session';
import { reviewMisdated } from './MisdatedSheet';

export function DateBanner({ misdated }: { misdated: boolean }) {
  const { t, date } = useLocale();
  const doubtedSince = useSession((session) => session.doubtedSince);
  if (doubtedSince) {
    return (
      <Banner
        testID="clock-banner"
        icon="clock"
        text={t('clock.banner', { date: date(doubtedSince) })}
        onPress={() => useSession.setState({ asksAboutDate: true })}
      />
    );
  }
  return (
    misdated && (
      <Banner testID="misdated" icon="calendar" text={t('clock.misdatedBanner')} onPress={reviewMisdated} />
    )
  );
}
