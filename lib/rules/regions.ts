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
