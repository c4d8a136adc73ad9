import { parseArgs } from 'node:util';

export const SIZES = {
  small: { width: 320, height: 568 },
  large: { width: 412, height: 892 },
  'large-text': { width: 412, height: 892, hasLargeText: true },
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

/** The language changes least often, because that renders every mounted screen again. */
export function listVariants(filters) {
  return filters.language.flatMap((language) =>
    filters.theme.flatMap((theme) => filters.size.map((size) => ({ language, theme, size }))),
  );
}
