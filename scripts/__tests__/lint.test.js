import { spawnSync } from 'node:child_process';

const BANNED = [
  'list.toSorted()',
  'Object.groupBy(list, String)',
  'Map.groupBy(list, String)',
  'Array.fromAsync(list)',
  'new Map().values().map(String)',
  `'a'.matchAll(/a/g).toArray()`,
  'Iterator.from(list)',
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    (name) => `new Intl.${name}()`,
  ),
  `Intl.supportedValuesOf('currency')`,
  'new Intl.NumberFormat().formatToParts(1)',
  `new Intl.NumberFormat('en', { currencyDisplay: 'narrowSymbol' })`,
  `new Intl.NumberFormat('en', { notation: 'compact' })`,
  `new TextDecoder('windows-1252')`,
  'list.toLocaleString()',
  'new Date(0).getHours()',
];
const ALLOWED = [
  '[...new Map().values()].map(String)',
  'Object.values(list).map(String)',
  `new TextDecoder('utf-8')`,
];

test.each(['components/example.ts', 'lib/rules/example.ts'])(
  'in %s, lint refuses what Hermes lacks and nothing else',
  (file) => {
    const lines = [...BANNED, ...ALLOWED];
    const { stdout } = spawnSync(
      process.execPath,
      ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'],
      {
        input: lines.map((line) => `void ${line};`).join('\n'),
      },
    );
    const refused = JSON.parse(stdout)[0].messages.filter(({ ruleId }) => ruleId.startsWith('no-restricted'));
    expect([...new Set(refused.map(({ line }) => lines[line - 1]))]).toEqual(BANNED);
  },
);
