const message = 'Hermes, the JavaScript engine on the phone, lacks this API.';

const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'navigator',
  'window',
];
const ITERATOR_HELPERS =
  /^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/;

/** Rejects APIs that Node and Chromium have, so no test would catch their use. */
export const hermesConfig = {
  files: ['app/**/*.{ts,tsx}', 'index.ts'],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map(name => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...MISSING_GLOBALS.map(property => ({
        object: 'globalThis',
        property,
        message,
      })),
      { property: 'toSorted', message },
      { object: 'Object', property: 'groupBy', message },
      { object: 'Map', property: 'groupBy', message },
      { object: 'Array', property: 'fromAsync', message },
      { object: 'Iterator', message },
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        message,
      },
      {
        object: 'Date',
        property: 'parse',
        message: 'Hermes accepts different formats. Parse with date-fns.',
      },
      {
        property: 'localeCompare',
        message: 'Hermes builds a collator per call. Reuse one Intl.Collator.',
      },
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      { selector: "[callee.name='RegExp'][arguments.1.value=/v/]", message },
      {
        selector: 'ImportExpression',
        message: 'Use a static import, which the layer rules can check.',
      },
      {
        selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object']`,
        message,
      },
      {
        selector: "Literal[value='web']",
        message: 'app/ has no browser code. Pass a stand-in from dev/preview.',
      },
    ],
  },
};
