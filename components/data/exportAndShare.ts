import { exportAll } from '@/lib/services/exporting';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { withProgress } from '@/lib/feedback/progress';

export function exportAndShare(): Promise<boolean> {
  const label = useSession.getState().locale.t('data.exporting');
  return attempt(
    async (app) => app.files.share(await withProgress(label, (onProgress) => exportAll(app, onProgress))),
    'file',
  );
}
