import { parseArgs } from 'node:util';

export const SIZES = {
  large: { width: 412, height: 892 },
  'large-text': { width: 412, height: 892, hasLargeText: true },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

const CHOICES = {
  account: ['guest', 'sample'],
  language: ['en', 'de'],
  theme: ['dark', 'daylight'],
  size: Object.keys(SIZES),
};

function parseList(name, text, choices) {
  const values = text?.split(',').map((value) => value.trim()) ?? choices;
  const unknownValue = values.find((value) => !choices.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`--${name} (${unknownValue}) is not one of: ${choices.join(', ')}`);
  }
  return values;
}

/** Each filter, such as `--size small,tablet`, defaults to all of its choices. */
export function parseFilters(args, routeNames) {
  const choiceEntries = Object.entries({ ...CHOICES, route: routeNames });
  const options = Object.fromEntries(choiceEntries.map(([name]) => [name, { type: 'string' }]));
  const { values } = parseArgs({ args, options });
  return Object.fromEntries(
    choiceEntries.map(([name, choices]) => [name, parseList(name, values[name], choices)]),
  );
}

/** Reverses every second pass through `variants`, so that neighbours differ in one setting. */
function addSetting(variants, name, values) {
  return values.flatMap((value, index) =>
    (index % 2 === 0 ? variants : variants.toReversed()).map((variant) => ({
      ...variant,
      [name]: value,
    })),
  );
}

/** Language and theme change least often, because each renders every mounted screen again. */
export function listVariants(filters) {
  const sizeVariants = filters.size.map((size) => ({ size }));
  const themeVariants = addSetting(sizeVariants, 'theme', filters.theme);
  return addSetting(themeVariants, 'language', filters.language);
}
