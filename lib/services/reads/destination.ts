import { methodsInUse } from '@/lib/db/queries/paymentRows';
import { getProfile } from '@/lib/db/singletons';
import { clients, serviceTypes, taxRates } from '@/lib/db/tables';
import { suggestedMethods } from '@/lib/i18n/chargeText';
import type { Destination } from '@/lib/rules/importing/preview';
import { found } from '@/lib/rules/refusal';
import { standardTax } from '@/lib/rules/regions';
import { type App, localeOf, todayOf } from '../app';

export function readDestination(app: App): Promise<Destination> {
  return app.db.read(async (sql) => {
    const profile = found(await getProfile(sql));
    const locale = localeOf(app, profile);
    const rates = await taxRates.list(sql);
    const defaultTax = rates.find(({ id }) => id === profile.defaultTaxId) ?? null;
    return {
      today: todayOf(app),
      region: app.region,
      decimals: locale.decimals,
      methods: [...(await methodsInUse(sql)), ...suggestedMethods(locale)],
      clients: await clients.list(sql),
      serviceTypes: await serviceTypes.list(sql),
      rates: [...new Set([defaultTax ?? [], rates].flat())],
      defaultTax,
      usualName: defaultTax?.name ?? standardTax(app.region)?.name ?? locale.t('columns.tax'),
    };
  });
}
