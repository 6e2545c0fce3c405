import { buildIncoming, troubledFile } from '@/lib/device/storage';
import { confirm } from '@/lib/feedback/sheets';
import { salvageDatabase, shareDatabaseFile } from '@/lib/services/backupSources';
import type { Copy } from '@/lib/services/copies';
import { recover } from '@/lib/services/recovery';
import { launch } from '@/stores/lifecycle';
import { phoneApp, thisPhone } from '@/stores/phoneApp';
import { currentApp, useSession } from '@/stores/session';
import { exportReadable } from './exporting';
import { announceRestored, chooseCopy, chooseFile, type Chosen, confirmRestore } from './restoring';

// The ways out of the trouble screen. Until one has wholly worked, the file that would not open is as it was.

async function beginWith(chosen: Chosen | null): Promise<void> {
  const { db: old } = await troubledFile();
  await buildIncoming((db) => recover(phoneApp(db), old, chosen));
  await launch();
  if (chosen && !useSession.getState().trouble) await announceRestored(currentApp(), chosen);
}

const readTroubled = async () => salvageDatabase(thisPhone(), (await troubledFile()).db);

export async function recoverReadable(): Promise<void> {
  const chosen = await confirmRestore(await readTroubled(), 'salvage', null);
  if (chosen) await beginWith(chosen);
}

export async function recoverFromCopy(copy: Copy): Promise<void> {
  const chosen = await chooseCopy(thisPhone(), copy, null);
  if (chosen && chosen !== 'deleted') await beginWith(chosen);
}

export async function recoverFromFile(): Promise<void> {
  const chosen = await chooseFile(thisPhone(), null);
  if (chosen) await beginWith(chosen);
}

export async function startAfresh(): Promise<void> {
  const { t } = useSession.getState().locale;
  const label = t('trouble.afresh');
  if (await confirm({ title: label, message: t('trouble.afreshHint'), label, destructive: true }))
    await beginWith(null);
}

export const exportTroubled = async () => exportReadable(thisPhone(), await readTroubled());

export async function shareTroubled(): Promise<void> {
  const { name, bytes } = await troubledFile();
  await shareDatabaseFile(thisPhone(), await bytes(), name);
}
