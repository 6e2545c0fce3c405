import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { leaveTopSheet } from '@/flows/leavingSheet';
import { useLocale } from '@/hooks/useLocale';

interface SheetBodyProps {
  title: string;
  message?: string;
  children: ReactNode;
  onCancel: () => void;
  cancelLabel?: string;
}

export function SheetBody({ title, message, children, onCancel, cancelLabel }: SheetBodyProps) {
  const { t } = useLocale();
  return (
    <Column role="dialog" aria-modal aria-label={title} onAccessibilityEscape={leaveTopSheet}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {!!message && <Text tone="muted">{message}</Text>}
      {children}
      <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={() => onCancel()} />
    </Column>
  );
}
