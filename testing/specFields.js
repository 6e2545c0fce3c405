const SPEC_FIELDS = [
  'id',
  'clientId',
  'dueDate',
  'subtotal',
  'taxAmount',
  'total',
  'taxName',
  'status',
  'collectedAt',
  'note',
];

/** What the spec says of each charge, which no version of the format may change. */
export const bySpec = (charges) =>
  charges.map((charge) => SPEC_FIELDS.map((field) => charge[field]).join()).sort();
