import { exportAll } from '@/lib/services/exporting';
import { attempt } from '@/stores/attempt';

export const exportAndShare = () => attempt(async (app) => app.files.share(await exportAll(app)), 'file');
