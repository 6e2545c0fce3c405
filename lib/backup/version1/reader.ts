import * as z from 'zod/mini';
import { dayOf } from '@/lib/rules/days';
import { BLANK_DETAILS } from '@/lib/rules/entities';
import { type Checker, idsOrNone, isRepeat, type Loose, loosely, type Report } from '../checking';
import type { Backup } from '../format';
import { STAND_IN_CLIENT, STAND_IN_TERMS } from '../standIns';
import { fromVersion1 } from './convert';
import { withDefaults } from './defaults';
import { type FileCharge, fileCharge, type FileClient, fileClient, fileServiceType } from './format';

const HARMLESS_TO_MEND = ['serviceTypeId', ...Object.keys(STAND_IN_CLIENT)];

export async function parseVersion1(json: Loose, checker: Checker): Promise<Backup> {
  const { clientNames, listReader } = checker;
  const businessProfile = { ...loosely(json.businessProfile), ...BLANK_DETAILS };
  const { exportedAt, settings } = await checker.parseSettings({ ...json, businessProfile });
  const serviceTypes = await listReader('serviceType', fileServiceType)(json.serviceTypes);
  const [serviceTypeIds, taxRateIds] = [idsOrNone(serviceTypes), idsOrNone(settings.taxRates)];

  // Nobody is billed on a guess, so a client whose terms are damaged is inactive.
  function clientFits(client: FileClient, report: Report, mended: string[] = []): boolean {
    const { frequency, collectionDay } = client;
    if (mended.some((field) => !HARMLESS_TO_MEND.includes(field))) client.active = false;
    if (!serviceTypeIds.has(client.serviceTypeId)) {
      report('missingLink', 'serviceTypeId');
      client.serviceTypeId = null;
    }
    if (!taxRateIds.has(client.taxRateId)) {
      report('missingLink', 'taxRateId');
      Object.assign(client, { taxRateId: null, active: false });
    }
    if (frequency !== 'daily' && (collectionDay < 1 || (frequency !== 'monthly' && collectionDay > 7))) {
      report('badField', 'collectionDay');
      Object.assign(client, { collectionDay: 1, active: false });
    }
    clientNames.set(client.id, client.name);
    return true;
  }
  const clients = await listReader('client', fileClient, clientFits)(json.clients);

  const receiptNumbers = new Set<number>();
  function chargeFits(charge: FileCharge, report: Report): boolean {
    const addsUp = charge.subtotal + charge.taxAmount === charge.total;
    if (!addsUp || (charge.status === 'collected') !== (charge.collectedAt !== null)) {
      report(addsUp ? 'badField' : 'badTotal', 'collectedAt');
      return false;
    }
    if (!clientNames.has(charge.clientId)) {
      report('missingLink', 'clientId');
      clients.push({ ...STAND_IN_CLIENT, ...STAND_IN_TERMS, id: charge.clientId });
      clientNames.set(charge.clientId, STAND_IN_CLIENT.name);
    }
    if (charge.receiptNumber !== null && isRepeat(receiptNumbers, charge.receiptNumber)) {
      report('receiptTwice');
      Object.assign(charge, { receiptNumber: null, receipt: null });
    }
    return true;
  }
  const charges = await listReader('charge', z.compile(fileCharge), chargeFits)(json.charges);

  const exportedOn = dayOf(new Date(exportedAt));
  const complete = await withDefaults({ clients, charges, taxRates: settings.taxRates }, exportedOn, checker);
  return { exportedAt, book: fromVersion1({ ...settings, serviceTypes, ...complete }, exportedOn) };
}
