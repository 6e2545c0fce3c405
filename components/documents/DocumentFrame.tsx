import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Columns, layout } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import type { PrintedDocument } from '@/lib/device/ports';
import type { App } from '@/lib/services/app';
import { attempt } from '@/stores/attempt';
import { DocumentView } from './DocumentView';

interface DocumentFrameProps<Document> {
  title: string;
  /** It must be stable: a new one makes the document again. Null waits. */
  make: ((app: App) => Promise<Document>) | null;
  share: (app: App, document: Document) => Promise<void>;
  shareLabel?: string;
  /** Stands beside Share. */
  other?: (document: Document) => ReactNode;
}

/** Makes a document, shows it, and shares exactly what it shows. */
export function DocumentFrame<Document extends PrintedDocument>({
  title,
  make,
  share,
  shareLabel,
  other,
}: DocumentFrameProps<Document>) {
  const { t } = useLocale();
  const colors = useColors();
  const [made, setMade] = useState<{ by: typeof make; document: Document | null }>();
  const making = made?.by !== make || !make;

  useEffect(() => {
    if (!making || !make) return;
    let [document, isWanted]: [Document | null, boolean] = [null, true];
    void attempt(async (app) => (document = await make(app)), 'document').then(
      () => isWanted && setMade({ by: make, document }),
    );
    return () => void (isWanted = false);
  }, [making, make]);

  if (making)
    return (
      <Screen title={title}>
        <ActivityIndicator aria-label={t('documents.making')} color={colors.ink} />
      </Screen>
    );
  const { document } = made;
  if (!document) {
    return (
      <Screen title={title} footer={<Button label={t('common.retry')} onPress={() => setMade(undefined)} />}>
        <EmptyState icon="alert-triangle" title={t('documents.failed')} />
      </Screen>
    );
  }
  const footer = (
    <Columns>
      {other?.(document)}
      <Button
        testID="document-share"
        icon="share"
        label={shareLabel ?? t('common.share')}
        onPress={() => attempt((app) => share(app, document), 'file')}
      />
    </Columns>
  );
  return (
    <Screen holdsList title={title} footer={footer}>
      <View style={[layout.fill, styles.margins]}>
        <DocumentView name={document.name} html={document.html} pdf={document.pdf} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: SPACE.margin },
});
