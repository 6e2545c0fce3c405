import { useState } from 'react';
import { Chips } from '@/components/ui/Chips';
import { Column, layout } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import type { PrintedDocument } from '@/lib/device/ports';
import { Paper } from './Paper';
import PhonePreview from './PhonePreview';

const VIEWS = ['text', 'page'] as const;

export function DocumentView({ name, html, pdf }: PrintedDocument) {
  const { t } = useLocale();
  const [view, setView] = useState<(typeof VIEWS)[number]>('text');
  if (!pdf) return null;
  const texts = {
    failure: t('documents.noPreview'),
    zoomIn: t('documents.zoomIn'),
    zoomOut: t('documents.zoomOut'),
  };
  return (
    <Column gap={6} style={layout.fill}>
      <Chips
        label={t('documents.show')}
        options={VIEWS.map((value) => ({ value, label: t(`documents.${value}View`) }))}
        value={view}
        onChange={setView}
      />
      <Paper>
        <PhonePreview
          view={view}
          html={html}
          pdf={pdf}
          title={name}
          texts={texts}
          dom={{ style: layout.fill }}
        />
      </Paper>
    </Column>
  );
}
