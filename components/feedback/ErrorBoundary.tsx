import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Frame } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { dismissSheets } from '@/lib/feedback/sheets';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocale();
  return (
    <Frame footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState icon="alert-triangle" title={t('crash.title')} hint={t('crash.hint')} />
    </Frame>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    dismissSheets();
  }

  render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
