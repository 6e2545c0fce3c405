import { parseBalance, parseDueWords, parseTax } from '../importing/cells';
import { orderOf, parseDate } from '../importing/dates';
import { parseRhythmWords } from '../importing/rhythmWords';
import { tableOf } from '../importing/table';
import { orRefusal } from '../refusal';

const TODAY = '2027-01-06';
const each = (table) =>
  Object.entries(table).flatMap(([meaning, texts]) => texts.split('|').map((text) => [text, meaning]));

test.each(
  each({
    'day 1': 'Daily|every day|Diario|todos los días',
    'day 1 1,2,3,4,5': 'daily Mon-Fri|Diario: lun, mar, mié, jue y vie',
    'week 1': 'Weekly|SEMANAL|every week|once a week|1w|una vez a la semana|cada semana|7 days',
    'week 1 5': 'weekly - Fri',
    'week 1 1,3': 'Mon, Wed|Mondays & Wednesdays|lunes y miércoles|twice a week Mon/Wed|weekly mon wed',
    'week 1 1,2,3,4,5': 'weekdays|Mon–Fri|de lunes a viernes',
    'week 2':
      'Fortnightly|bi-weekly|Biweekly|every other week|2 weekly|every two weeks|cada 2 semanas|every second week|14 days|EOW',
    'week 2 2': 'every other Tuesday|quincenal martes|Every 2 weeks on Tuesday',
    'week 4': '4 weekly|4-weekly|4wk|4W|four weekly|every 4th week',
    'week 6': 'every 6 weeks|cada seis semanas',
    'month 1': 'Monthly|mensual|once a month|cada mes|una vez al mes',
    'month 1 5':
      'mensual 5|5th of the month|monthly on the 5th|5th monthly|cada día 5|el 5 de cada mes|día 5',
    'month 1 10,25': '10th and 25th|10 y 25|quincenal 10 y 25|twice a month 10, 25|10 and 25 monthly',
    'month 1 31': 'end of month|last day of the month|fin de mes|Cada mes, el último día',
    'month 1 15,31': 'Every month on the 15th and last day',
    'month 1 5 5th': 'last Friday|último viernes|mensual último viernes|last Friday of the month',
    'month 1 2 2th': 'second Tuesday|2nd Tue|segundo martes|2º martes de cada mes',
    'month 1 twice': 'twice a month|semi-monthly|Dos veces al mes|2x month',
    'month 2': 'every other month|bimestral|2 monthly',
    'month 3': 'quarterly|cada 3 meses|Trimestral|3m',
    'month 6': '6 monthly|twice a year|semestral',
    'month 12': 'yearly|Annually|anual|once a year|cada año',
    asks: 'now and then|quincenal|cada 15 días|bimonthly|every second Tuesday|1st and 3rd Monday|twice a week|monthly Tuesday|weekly 5|3 times a month|every 10 days|60 weeks|one off|once|weekly in summer|L-X-V|weekly W|M|Tue-Thu|2 years',
  }),
)('“%s” is %s', (text, meaning) => {
  const rhythm = parseRhythmWords(text);
  const { unit, every, days, nth, twice } = rhythm ?? {};
  expect(
    rhythm
      ? [unit, every, days.join(), nth && `${nth}th`, twice && 'twice'].filter(Boolean).join(' ')
      : 'asks',
  ).toBe(meaning);
});

test.each(
  each({
    '2027-02-03':
      '03/02/2027|3/2/27|3.2.2027|03-02-27|2027-02-03|2027/2/3|2027-02-03T00:00:00Z|20270203|3 Feb 2027|Feb 3, 2027|3rd February|Wed 3 Feb|3 de febrero de 2027|mié, 3 feb.|3-Feb-27|3/2|46421|03/02/2027 09:30',
    '2027-03-02': 'Mar 2|mar 2 mar|Mar 2, 2027|Mar 2 27',
    '2026-12-30': '30 Dec|30/12',
    unknownDate: '31/02/2027|soon|Feb|02/13/2027|1/2/3/4|15|Feb 2027|3/2/202',
  }),
)('with the day first, “%s” is %s', (text, day) => {
  const result = orRefusal(() => parseDate(text, 'dayFirst', TODAY));
  expect(result.code ?? result).toBe(day);
});

test('the order of dates comes from the column, else from the region', () => {
  expect(orderOf(['13/01/2027', '03/02/2027'], 'US')).toEqual({ order: 'dayFirst', example: '03/02/2027' });
  expect(orderOf(['1/1/27', '12/30/26'], 'GB').order).toBe('monthFirst');
  expect(['US', 'GB', null].map((region) => orderOf(['03/02/2027'], region).order)).toEqual([
    'monthFirst',
    'dayFirst',
    'dayFirst',
  ]);
  expect(orderOf(['2027-02-03', '3 Feb', ''], 'US')).toBeNull();
});

test.each(
  each({
    2000: '20|£20.00|20,00 €',
    '-2000': '-20|-£20|£-20.00|(20.00)|20 CR|20-|−20,00 €',
    0: '|0|£0.00|£ -|paid',
    amountNotANumber: 'two visits|20-30',
  }),
)('a balance of “%s” is %s', (text, balance) => {
  const result = orRefusal(() => parseBalance(text, 2));
  expect(String(result.code ?? result)).toBe(balance);
});

test.each(
  each({
    'VAT 20 true': '20%|20|0.2|vat|yes|VAT 20% (included)',
    'VAT 20 false': 'VAT 20% (added)',
    'Tax 10 false': '10%|10,0 %|+10%',
    'IVA 21 true': 'IVA 21% incluido|21% IVA incl.',
    none: 'no|0|0%|0.00|-|No tax|exento',
    unknownTax: '3.20|maybe',
  }),
)('a tax of “%s” is %s', (text, tax) => {
  const result = orRefusal(() =>
    parseTax(text, { rates: [{ name: 'VAT', percent: 20, inclusive: true }], usualName: 'Tax' }),
  );
  expect(result ? (result.code ?? Object.values(result).join(' ')) : 'none').toBe(tax);
});

test.each(
  each({
    0: '|Due on receipt',
    30: 'Net 30|30 días',
    14: '2 weeks',
    week: 'end of week',
    month: 'A fin de mes|EOM',
  }),
)('terms of “%s” are %s', (text, due) => expect(String(parseDueWords(text))).toBe(due));

test.each([
  [
    'Google Contacts',
    'First Name:firstName|Middle Name:lastName|Last Name:lastName|Phonetic First Name:|Name Prefix:|Nickname:|File As:|Organization Name:company|Organization Title:|Birthday:|Notes:notes|Labels:|E-mail 1 - Label:|E-mail 1 - Value:email|Phone 1 - Label:|Phone 1 - Value:phone|Address 1 - Label:|Address 1 - Formatted:address|Address 1 - City:city|Address 1 - PO Box:|Address 1 - Postal Code:postcode|Address 2 - Street:',
  ],
  [
    'Outlook',
    'Title:|First Name:firstName|Last Name:lastName|Company:company|Job Title:|Home Street:address|Home Street 2:address2|Home State:region|Business Fax:|Mobile Phone:phone|E-mail Address:email|E-mail Type:|E-mail Display Name:|Web Page:',
  ],
  [
    'Xero',
    '*ContactName:name|AccountNumber:|EmailAddress:email|FirstName:firstName|POAddressLine1:address|POAddressLine2:address2|POCity:city|POPostalCode:postcode|MobileNumber:phone|TaxNumber:taxNumber|BankAccountName:|DueDateBillDay:|DueDateSalesTerm:',
  ],
  [
    'QuickBooks',
    'Customer:name|Company name:company|Street Address:address|ZIP:postcode|Customer type:|Open balance:balance',
  ],
  [
    'a Spanish list',
    'Nº:|Nombre:name|Apellidos:lastName|Calle:address|Número:address2|C.P.:postcode|Móvil:phone|Correo electrónico:email|NIF:taxNumber|Cuota (€):price|IVA %:tax|Día de cobro:day|Próxima visita:next|Última visita:last|Debe:balance|Observaciones:notes',
  ],
  [
    'a round',
    'Name:name|House no:houseNumber|Road:address|Price inc VAT:price|Price per day:price|Monthly fee:price|Amount due:balance|Last paid:|Last cleaned:last|Payment method:method|Frequency (weeks):frequency',
  ],
])('the columns of %s', (_, columns) => {
  const pairs = columns.split('|').map((column) => column.split(':'));
  const header = pairs.map(([text]) => text);
  const { fields } = tableOf({ name: '', rows: [header, ['Ana']] });
  expect(header.map((text, index) => [text, fields[index] ?? ''])).toEqual(pairs);
});
