import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { PHONE_RULES } from '../../eslint.phone.js';

function listViolatedRules(source) {
  const languageOptions = { parserOptions: { ecmaFeatures: { jsx: true } } };
  const messages = new Linter().verify(source, { languageOptions, rules: PHONE_RULES });
  return messages.map(({ ruleId }) => ruleId);
}

test.each([
  'items.toSorted()',
  'Object.groupBy(items, getKey)',
  'itemsById.values().map(getName)',
  'firstIds.union(secondIds)',
  "new Intl.ListFormat('en')",
  "new TextDecoder('windows-1252')",
  'crypto.randomUUID()',
  "<View>{' '}</View>",
  "<View>{t('title')}</View>",
])('%s is rejected in code for the phone', (source) => {
  expect(listViolatedRules(source)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

test.each([
  'Object.values(items).map(getName)',
  '[...itemsById.values()].map(getName)',
  'z.union([first, second])',
  "new Intl.Collator('en')",
  "new TextDecoder('utf-8', { fatal: true })",
  "<View>\n  <Text>{t('title')}</Text>\n</View>",
])('%s is allowed in code for the phone', (source) => {
  expect(listViolatedRules(source)).toEqual([]);
});
