import { ask, confirm } from '@/lib/feedback/sheets';
import { chooseFolder } from '@/lib/services/outsideFolder';
import { attempt } from '@/stores/attempt';
import { keepCopiesSoon } from '@/stores/copyKeeper';
import { useSession } from '@/stores/session';
import { exportAndShare } from './exporting';

export function changeFolder(current: string | null): Promise<boolean> {
  const { t } = useSession.getState().locale;
  return attempt(async (app) => {
    const answer = await ask({
      title: t('folder.title'),
      message: t('folder.hint'),
      answers: [
        { value: 'pick', label: t(current ? 'folder.pickAgain' : 'folder.pick') },
        ...(current ? [{ value: 'stop', label: t('folder.stop') }] : []),
      ],
    });
    if (answer === 'stop') await chooseFolder(app, null);
    const folder = answer === 'pick' && (await app.outside?.pick());
    if (!folder) return;
    await chooseFolder(app, folder);
    keepCopiesSoon({ atOnce: true });
  }, 'file');
}

export async function explainFilesApp(): Promise<void> {
  const { t } = useSession.getState().locale;
  if (
    await confirm({ title: t('folder.filesApp'), message: t('folder.filesAppHint'), label: t('data.export') })
  )
    await exportAndShare();
}
