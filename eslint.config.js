const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Imports only point down this list. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'flows',
  'stores',
  'lib/feedback',
  'lib/services',
  'lib/device',
  'lib/db',
  'lib/backup',
  'lib/documents',
  'lib/i18n',
  'lib/rules',
  'constants',
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./${above}`),
}));

const MISSING_ON_HERMES = [
  ...[
    'PluralRules',
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Array', property: 'fromAsync' },
  ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property })),
].map((rule) => ({ ...rule, message: 'Hermes does not have it.' }));
const SLOW_ON_HERMES = ['toLocaleString', 'toLocaleDateString', 'localeCompare'].map((property) => ({
  property,
  message: 'It stalls in loops on Hermes. Use a Locale formatter or searchKey.',
}));
const STALE_ON_HERMES = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes', 'TimezoneOffset'].map(
  (field) => ({
    property: `get${field}`,
    message: 'Hermes keeps the time zone that it began in. Use lib/rules/days.',
  }),
);
// Where these patterns cannot see an iterator, tsc does: its library stops at ES2023.
const ITERATOR = `CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])`;
const HELPER = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const SYNTAX_MISSING_ON_HERMES = [
  [
    `MemberExpression[property.name=${HELPER}] > ${ITERATOR}.object`,
    'Hermes has no iterator helpers. Spread it first.',
  ],
  [`Identifier[name='Iterator']:not(TSTypeReference > *)`, 'Hermes has no iterator helpers.'],
  [
    `Literal[value='narrowSymbol'], Property[key.name='notation'] > Literal[value='compact']`,
    'It is not dependable on Hermes.',
  ],
  [
    `NewExpression[callee.name='TextDecoder'] > .arguments:first-child:not([value='utf-8'])`,
    'Expo’s TextDecoder reads UTF-8 only.',
  ],
].map(([selector, message]) => ({ selector, message }));

const TEXT_IN_JSX = {
  selector: `JSXElement[openingElement.name.name=/^[A-Z]/] > JSXText[value=/\\S|^ +$/], JSXExpressionContainer > Literal[value=' ']`,
  message: 'Words come from the locales, and a phone cannot draw even a space outside a Text.',
};

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'test-results', 'android', 'ios'] },
  expo,
  { settings: { 'import/resolver': { typescript: { project: './testing/tsconfig.json' } } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './components/charges', from: './components/clients' }] },
      ],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...SLOW_ON_HERMES, ...STALE_ON_HERMES],
      'no-restricted-syntax': ['error', ...SYNTAX_MISSING_ON_HERMES, TEXT_IN_JSX],
    },
  },
  {
    files: ['lib/rules/{days,localTime}.ts'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...SLOW_ON_HERMES] },
  },
  {
    files: ['lib/{rules,i18n,documents,backup,db,services}/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'zustand'] }],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_MISSING_ON_HERMES,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the clock as an argument.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
