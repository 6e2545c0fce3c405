import { parseDate } from './dates';
import { parseRhythmWords } from './rhythmWords';
import { orRefusal, Refusal } from '../refusal';
import { anyOf, wordsOf } from './words';

/** In the order in which a header is tried: "Email address" is an email, and "Service address" an address. */
const HEADERS = {
  email: 'e ?mails?|correos?|mail',
  phone:
    '(?:tele|cell ?)?phones?|tel|tl?fn?o?|telf|telefonos?|mobile|mob|cell|movil|celular|whats ?app|contact (?:no|number)',
  taxNumber: '(?:tax|vat|gst) (?:no|number|id|reg)|nif|cif|dni|nie|rfc|cuit|rut|abn|numero fiscal',
  postcode: 'post ?(?:al )?code|zip|codigo postal|c ?p',
  city: 'city|town|village|suburb|ciudad|localidad|poblacion|municipio',
  region: 'state|county|region|province|provincia',
  country: 'country|pais',
  houseNumber: 'house(?: no| number)?$|door (?:no|number)',
  address2:
    '(?:address|street|line|direccion) [2-4]$|extended address|apt|apartment|flat|unit$|piso|puerta|portal|^numero$',
  address: 'address|addr|street|road|location|property|direccion|domicilio|calle',
  firstName: 'first ?name|given name|forename|^first$|nombre de pila',
  lastName: '(?:last|family|middle|additional) ?name|surname|^last$|apellidos?|segundo nombre',
  balance:
    'balance|owe[sd]?|owing|outstanding|arrears|debt|unpaid|(?:amount|total) due|saldo|debe|deuda|pendiente|adeudado',
  method:
    'method|pa(?:ys?|id) by|(?:payment|pay) (?:type|by)|(?:forma|metodo|medio|modo) de (?:pago|cobro)|pagar? por',
  due: '(?:payment )?terms|pago vence|plazo|condiciones',
  last: 'last|previous|ultim[oa]|anterior',
  next: 'next|due date|date due|proxim[oa]|siguiente|vencimiento',
  start: 'start(?:s|ed|ing)?|since|first|from|inicio|comienzo|alta|desde|primer[oa]?',
  frequency:
    'freq|frequency|how often|every|interval|schedule|cycle|repeats?|recurrence|frecuencia|periodicidad|cada',
  day: '(?<!per |por |al )(?:days?|weekday|dias?)(?! rate)',
  tax: '^(?:sales )?(?:tax|vat|gst|iva|igv|impuestos?)(?: rate)?$|tipo de iva',
  price: 'price|rate|cost|amount|fee|charge|precio|importe|tarifa|cuota|monto|coste|costo|mensualidad',
  notes: 'notes?|comments?|remarks?|memo|instructions|details|notas?|observaciones|comentarios?',
  label: 'it is for|^for$|para quien',
  service:
    'services?|jobs?|work|lessons?|subject|class|description|^type$|servicios?|trabajo|clases?|asignatura|materia|concepto|actividad|^tipo$',
  status: 'status|active|estado|activ[oa]',
  company: 'company|business|organi[sz]ation|empresa|razon social',
  name: 'names?|customers?|clients?|contact|student|pupil|patient|parent|nombres?|clientes?|contacto|alumn[oa]s?|paciente',
};

export type Field = keyof typeof HEADERS;
export const FIELDS = Object.keys(HEADERS) as Field[];

const PATTERNS = FIELDS.map((field) => [field, anyOf(HEADERS[field])] as const);

/** What contacts and invoicing apps put beside the columns that matter. */
const BESIDE = anyOf(
  '\\d (?:label|type)|phonetic|yomi|nick ?name|prefix|suffix|fax|web|website|(?<!tax |vat )id|ref|(?:customer|client) (?:no|number|type|code)|' +
    'title|department|account|bank|created|modified|updated|birthday|po box|address [2-9] [a-z]+|file as|mail (?:type|display)|due date (?:bill|sales)|last payment|paid(?! by)|pagado|cobrado|ultimo pago',
);

/** The field that a header names. */
function fieldOf(header: string): Field | null {
  const words = wordsOf(header.replace(/\(.*?\)/g, '').replace(/([a-z]|\b[A-Z]{2})([A-Z][a-z])/g, '$1 $2'));
  // A cell that starts with a number, or runs on, is a client's and not a header.
  if (/^\d|(?: \w+){5}/.test(words) || header.includes('@')) return null;
  const field = PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
  return BESIDE.test(words) ? null : field;
}

const ANY_DAY = '2000-01-01';

/** What cells are by their look alone, in the order in which it is asked. */
const LOOKS: [Field, (cell: string) => boolean][] = [
  ['email', (cell) => /^\S+@\S+$/.test(cell)],
  ['price', (cell) => /^\W{0,3}\d{1,4}(?:[.,]\d{3})?(?:[.,]\d\d?)?\W{0,2}$/.test(cell)],
  [
    'next',
    (cell) =>
      !(orRefusal(() => parseDate(cell, 'dayFirst', ANY_DAY)) instanceof Refusal) ||
      /^\d\d?\/\d\d?\/\d+$/.test(cell),
  ],
  ['phone', (cell) => /^\W*(?:\d\W{0,2}){7,}$/.test(cell)],
  ['frequency', (cell) => parseRhythmWords(cell) !== null],
  ['address', (cell) => /\d/.test(cell)],
];

const CELLS_LOOKED_AT = 30;

function lookOf(cells: readonly string[]): Field | undefined {
  const filled = cells.filter(Boolean).slice(0, CELLS_LOOKED_AT);
  return LOOKS.find(([, looks]) => filled.filter(looks).length > filled.length / 2)?.[0];
}

/** Headers that mean what their cells show: "Due" is a date, a sum or a term. */
const BY_CELLS: [RegExp, Partial<Record<Field | 'other', Field>>][] = [
  [/^(?:payment )?due$/, { next: 'next', price: 'balance', other: 'due' }],
  [/^(?:payment|pays|pago|paga|cobro)$/, { price: 'price', frequency: 'frequency', other: 'method' }],
  [/^(?:date|fecha)(?: de (?:pago|cobro))?$|^(?:day|dia)$/, { next: 'start', other: 'day' }],
  [/^estado$/, { other: 'status' }],
];

function fieldOfColumn(header: string, cells: readonly string[]): Field | null {
  const meanings = BY_CELLS.find(([pattern]) => pattern.test(wordsOf(header)))?.[1];
  return meanings ? (meanings[lookOf(cells) ?? 'other'] ?? meanings.other ?? null) : fieldOf(header);
}

/** The fields that a row would name, were it the header. */
export const fieldsNamedBy = (row: readonly string[]) => new Set(row.flatMap((cell) => fieldOf(cell) ?? []));

const ONE_COLUMN: Field[] = [
  'service',
  'label',
  'price',
  'tax',
  'frequency',
  'day',
  'due',
  'start',
  'next',
  'last',
  'balance',
  'method',
  'status',
];

/** With no header, the first column of plain words is the name, and the second the service. Any other is notes. */
export function recognise(header: readonly string[] | null, columns: readonly string[][]): (Field | null)[] {
  const wordy: Field[] = header ? [] : ['name', 'service'];
  const fields = columns.map((cells, index) => {
    if (header?.[index]) return fieldOfColumn(header[index], cells);
    return cells.some(Boolean) ? ((header ? null : lookOf(cells)) ?? wordy.shift() ?? 'notes') : null;
  });
  // A second price would be passed over with no word, were it shown as recognised.
  const isSpare = (field: Field, index: number) =>
    ONE_COLUMN.includes(field) &&
    fields.slice(0, index).some((other, before) => other === field && columns[before]?.some(Boolean));
  return fields.map((field, index) => (field && isSpare(field, index) ? null : field));
}

/** This app's own lists of charges and of payments, in either language. */
export const listsMoney = (header: readonly string[]) =>
  header.some((cell) => /^(?:receipt number|numero de recibo)$/.test(wordsOf(cell)));
