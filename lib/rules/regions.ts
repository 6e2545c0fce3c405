import { NEW_YEAR, type YearStart } from './periods';

const REGIONS_BY_CURRENCY = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  ARS: 'AR',
  AUD: 'AU',
  BOB: 'BO',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH',
  CLP: 'CL',
  COP: 'CO',
  CRC: 'CR',
  CUP: 'CU',
  DOP: 'DO',
  GBP: 'GB',
  GTQ: 'GT',
  HNL: 'HN',
  INR: 'IN',
  JPY: 'JP',
  MXN: 'MX',
  NIO: 'NI',
  NZD: 'NZ',
  PEN: 'PE',
  PHP: 'PH',
  PYG: 'PY',
  UYU: 'UY',
  VES: 'VE',
  ZAR: 'ZA',
};

/** For devices that report a region but no currency. */
export function usualCurrency(region: string | null): string {
  const match = Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) =>
    regions.split(' ').includes(region ?? ''),
  );
  return match?.[0] ?? 'USD';
}

const STANDARD_TAXES: Record<string, [name: string, percent: number]> = {
  AR: ['IVA', 21],
  AU: ['GST', 10],
  CA: ['GST', 5],
  CL: ['IVA', 19],
  CO: ['IVA', 19],
  ES: ['IVA', 21],
  GB: ['VAT', 20],
  IE: ['VAT', 23],
  MX: ['IVA', 16],
  NZ: ['GST', 15],
  PE: ['IGV', 18],
  UY: ['IVA', 22],
};

/** A starting point for the tax fields, which the user sees and can change. */
export function standardTax(region: string | null): { name: string; percent: number } | null {
  const tax = STANDARD_TAXES[region ?? ''];
  return tax ? { name: tax[0], percent: tax[1] } : null;
}

// From CLDR, for each region's main language. Intl would answer for the app's language instead.
const DECIMAL_COMMA = `
  AD AL AM AO AR AT AW AX AZ BA BE BF BG BI BJ BL BN BO BR BY CD CF CG CI CL CM CO CR CV CY CZ DE DJ DK
  DZ EA EC EE ES FI FO FR GA GE GF GL GN GP GQ GR GW HR HU IC ID IS IT KG KZ LA LB LT LU LV LY MA MC MD
  ME MF MK MQ MR MU MZ NA NC NL NO PF PL PM PT RE RO RS RU RW SC SE SI SJ SK SM SN SR ST TF TG TJ TL TM
  TN TR UA UY UZ VA VE VN WF XK YT ZA`;

/** What a spreadsheet in this region reads as a decimal mark. */
export const regionalDecimalMark = (region: string) => (DECIMAL_COMMA.includes(` ${region}`) ? ',' : '.');

const LOCAL_METHODS: Record<string, string[]> = {
  AR: ['Mercado Pago'],
  AU: ['PayID'],
  BR: ['Pix'],
  CA: ['Interac'],
  CO: ['Nequi'],
  ES: ['Bizum'],
  IN: ['UPI'],
  PE: ['Yape'],
  US: ['Zelle', 'Venmo'],
};

/** Ways to pay that are common in a region, beside cash, transfer and card. */
export const regionalMethods = (region: string | null) => LOCAL_METHODS[region ?? ''] ?? [];

const TAX_YEAR_STARTS: Record<string, YearStart> = {
  AU: '07-01',
  GB: '04-06',
  IN: '04-01',
  NZ: '04-01',
  ZA: '03-01',
};

export const usualYearStart = (region: string | null) => TAX_YEAR_STARTS[region ?? ''] ?? NEW_YEAR;
