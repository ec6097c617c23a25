const message = "Hermes, the phone's JavaScript engine, lacks this.";
const missing = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'supportedValuesOf'],
};
const iteratorHelper =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|take|drop|some|every|find|forEach|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])';

/** Node and Chromium have all of these, so no test would notice them. */
export const hermesBans = {
  'no-restricted-globals': [
    'error',
    ...['Temporal', 'crypto', 'Iterator'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    ...Object.entries(missing).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': ['error', { selector: iteratorHelper, message }],
};
