import type { Sql } from '@/lib/db/database';
import { incomeBy } from '@/lib/db/queries/income';
import { entriesByRate, voidReceiptsIn } from '@/lib/db/queries/incomeRows';
import { getLogo, getProfile } from '@/lib/db/singletons';
import type { PrintedDocument, StoredFile } from '@/lib/device/ports';
import { accountantCsv } from '@/lib/documents/accountantCsv';
import { fileName } from '@/lib/documents/fileNames';
import { summaryHtml } from '@/lib/documents/summaryHtml';
import type { Period } from '@/lib/rules/periods';
import { found } from '@/lib/rules/refusal';
import { localeOf, todayOf, type App } from './app';
import { requirePremium } from './premium';
import { figuresOf } from './reads/reports';

async function openPeriod(app: App, sql: Sql, period: Period) {
  await requirePremium(app, sql);
  const profile = found(await getProfile(sql));
  return { profile, locale: localeOf(app, profile), voidReceipts: await voidReceiptsIn(sql, period) };
}

export async function makeSummaryPdf(app: App, period: Period): Promise<PrintedDocument> {
  const { locale, ...summary } = await app.db.read(async (sql) => {
    const { profile, ...opened } = await openPeriod(app, sql, period);
    return {
      ...opened,
      ...(await figuresOf(sql, period, profile.yearStart)),
      business: profile,
      logo: await getLogo(sql),
      today: todayOf(app),
      methods: await incomeBy(sql, 'method', period),
      services: await incomeBy(sql, 'service', period),
    };
  });
  const name = fileName([locale.t('accountant.title'), period.from, period.to], 'pdf');
  return app.printer.print(name, summaryHtml(locale, summary));
}

export function makeAccountantCsv(app: App, period: Period): Promise<StoredFile> {
  return app.showProgress('exporting', async (onProgress) => {
    const { locale, voidReceipts, entries } = await app.db.read(async (sql) => ({
      ...(await openPeriod(app, sql, period)),
      entries: await entriesByRate(sql, period),
    }));
    const name = fileName([locale.t('data.payments'), period.from, period.to], 'csv');
    const file = { folder: 'documents', name } as const;
    await app.files.write(file, accountantCsv(entries, voidReceipts, locale, onProgress));
    return file;
  });
}
