import { layout } from '@/components/ui/Layout';
import { useLocale } from '@/hooks/useLocale';
import type { PrintedDocument } from '@/lib/device/ports';
import PdfPages from './PdfPages';

export function DocumentView({ name, pdf }: PrintedDocument) {
  const { t } = useLocale();
  return (
    pdf && (
      <PdfPages pdf={pdf} title={name} failureText={t('documents.noPreview')} dom={{ style: layout.fill }} />
    )
  );
}
