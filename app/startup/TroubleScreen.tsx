import { useEffect, useState } from 'react';
import { CopyRow } from '@/components/data/CopyRow';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Field';
import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { Frame, PageTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import {
  exportTroubled,
  recoverFromCopy,
  recoverFromFile,
  recoverReadable,
  shareTroubled,
  startAfresh,
} from '@/flows/recovering';
import { useLocale } from '@/hooks/useLocale';
import { type Copy, listCopies } from '@/lib/services/copies';
import { type Failure, failureText } from '@/stores/attempt';
import { launch } from '@/stores/lifecycle';
import { thisPhone } from '@/stores/phoneApp';
import type { Trouble } from '@/stores/session';

/** A file that is only busy, or short of room, is sound: nothing is offered that would replace it. */
const OFFERS: Record<Trouble, ('readable' | 'replace' | 'export' | 'share')[]> = {
  damaged: ['readable', 'replace', 'export', 'share'],
  updateFailed: ['readable', 'replace', 'export', 'share'],
  missing: ['replace'],
  newer: ['replace', 'share'],
  cannotOpen: ['export', 'share'],
  busy: [],
  otherTab: [],
};

/** Shown in place of the app when its database cannot be used. */
export function TroubleScreen({ trouble }: { trouble: Trouble }) {
  const { t } = useLocale();
  const offers = OFFERS[trouble];
  const [copies, setCopies] = useState<Copy[]>([]);
  const [showsAll, setShowsAll] = useState(false);
  const [cause, setCause] = useState<string | null>(null);

  // Again after a failure, which may have renamed one.
  useEffect(() => {
    listCopies(thisPhone()).then(setCopies, console.warn);
  }, [cause]);

  function trying(work: () => Promise<void>, failure: Failure = 'save') {
    return async () => {
      setCause(null);
      await work().catch((error) => {
        console.warn(error);
        setCause(failureText(error, failure));
      });
    };
  }
  const newest = copies.find(({ state, counts }) => state !== 'flawed' && counts.clients > 0) ?? copies[0];
  const shown = showsAll ? copies : copies.filter((copy) => copy === newest);

  const footer = trouble !== 'otherTab' && (
    <>
      {cause && <Problem text={cause} />}
      <Button
        kind={offers.includes('replace') ? 'second' : 'main'}
        label={t('common.retry')}
        onPress={launch}
      />
    </>
  );
  return (
    <Frame footer={footer}>
      <PageTitle caption={t('data.title')} title={t(`trouble.${trouble}`)} />
      <Text>{t(`trouble.${trouble}Hint`)}</Text>
      {offers.includes('replace') && (
        <>
          <Caption text={t('trouble.getBack')} />
          <RowGroup>
            {offers.includes('readable') && (
              <LinkRow
                testID="data-readable"
                icon="life-buoy"
                title={t('data.useReadable')}
                detail={t('trouble.readableHint')}
                onPress={trying(recoverReadable)}
              />
            )}
            {shown.map((copy) => (
              <CopyRow key={copy.file.name} copy={copy} onPress={trying(() => recoverFromCopy(copy))} />
            ))}
            {shown.length < copies.length && (
              <LinkRow
                testID="data-copies"
                icon="list"
                title={t('copies.title')}
                endIcon="chevron-down"
                onPress={() => setShowsAll(true)}
              />
            )}
            <LinkRow
              testID="data-restore"
              icon="download"
              title={t('data.restore')}
              detail={t('trouble.restoreHint')}
              onPress={trying(recoverFromFile)}
            />
            <LinkRow
              testID="data-afresh"
              icon="file"
              title={t('trouble.afresh')}
              onPress={trying(startAfresh)}
            />
          </RowGroup>
        </>
      )}
      {offers.includes('share') && (
        <>
          <Caption text={t('trouble.takeOut')} />
          <RowGroup>
            {offers.includes('export') && (
              <LinkRow
                testID="data-export"
                icon="archive"
                title={t('data.exportReadable')}
                endIcon="share"
                onPress={trying(exportTroubled, 'file')}
              />
            )}
            <LinkRow
              icon="database"
              title={t('trouble.share')}
              endIcon="share"
              onPress={trying(shareTroubled, 'file')}
            />
          </RowGroup>
        </>
      )}
    </Frame>
  );
}
