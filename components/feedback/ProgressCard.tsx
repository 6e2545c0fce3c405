import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useProgress } from '@/lib/feedback/progress';
import { filled } from '../ui/looks';

/** Covers the screen, so that nobody acts on a book that is being replaced. */
export function ProgressCard() {
  const work = useProgress(({ tasks }) => tasks.at(-1));
  const { t } = useLocale();
  const colors = useColors();
  if (!work) return null;
  const label = t(`progress.${work.task}`);
  return (
    <View
      aria-modal
      role="dialog"
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.cover, filled(colors.scrim)]}
    >
      <Card>
        <Text aria-live="polite">{label}</Text>
        <Meter label={label} fraction={work.fraction} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', padding: 40 },
});
