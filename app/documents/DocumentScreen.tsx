import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DocumentView } from '@/components/documents/DocumentView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import type { ScreenProps } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import type { PrintedDocument } from '@/lib/device/ports';
import { makeHistoryPdf, makeReceipt } from '@/lib/services/documents';
import { attempt } from '@/stores/attempt';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { kind, id } = route.params;
  const { t } = useLocale();
  const colors = useColors();
  const [document, setDocument] = useState<PrintedDocument | 'making' | 'failed'>('making');
  const making = document === 'making';

  useEffect(() => {
    if (!making) return;
    const make = kind === 'receipt' ? makeReceipt : makeHistoryPdf;
    void attempt((app) => make(app, id).then(setDocument), 'document').then(
      (made) => made || setDocument('failed'),
    );
  }, [making, kind, id]);

  const title = t(`documents.${kind}`);
  if (making)
    return (
      <Screen title={title}>
        <ActivityIndicator aria-label={t('documents.making')} color={colors.ink} />
      </Screen>
    );
  if (document === 'failed') {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.retry')} onPress={() => setDocument('making')} />}
      >
        <EmptyState icon="alert-triangle" title={t('documents.failed')} />
      </Screen>
    );
  }
  const share = (
    <Button
      testID="document-share"
      icon="share"
      label={t('common.share')}
      onPress={() => attempt((app) => app.printer.share(document), 'file')}
    />
  );
  return (
    <Screen holdsList title={title} footer={share}>
      <View style={[layout.fill, styles.margins]}>
        <DocumentView {...document} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: SPACE.margin },
});
