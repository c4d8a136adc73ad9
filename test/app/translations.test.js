import { readdirSync, readFileSync } from 'node:fs';
import { ENTITIES } from '@chalkline/domain/entities';
import { ERROR_STATUS } from '@chalkline/domain/errors';
import { expect, test } from 'vitest';
import { createI18n, resolveLanguage } from '../../mobile/src/i18n/createI18n.js';
import de from '../../mobile/src/i18n/de.json';
import en from '../../mobile/src/i18n/en.json';

const SOURCE_DIRECTORY = new URL('../../mobile/src/', import.meta.url);

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listKeys = (texts) =>
  flattenTexts(texts)
    .map(([key]) => key)
    .sort();

function mapKeysToPlaceholders(texts) {
  // A singular may spell out its count in one language only.
  const listPlaceholders = (text) => new Set(text.match(/{{(?!count}}).+?}}/g));
  return new Map(flattenTexts(texts).map(([key, text]) => [key, listPlaceholders(text)]));
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .map((path) => readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'))
    .flatMap((source) => source.match(/(?<=\bt\(')[\w.]+(?=')/g) ?? []);
}

test('both languages have the same keys', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

test('both languages use the same placeholders', () => {
  expect(mapKeysToPlaceholders(de)).toEqual(mapKeysToPlaceholders(en));
});

test('every literal key in the source has a text', () => {
  const i18n = createI18n('en');
  expect(listKeysInSource().filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test.each([
  ['error code', Object.keys(ERROR_STATUS), en.errors],
  ['entity', Object.keys(ENTITIES), en.projects.entities],
])('every %s has a text', (kind, names, texts) => {
  expect(names.filter((name) => !texts[name])).toEqual([]);
});

test.each([
  ['system', ['pl', 'de', 'en'], 'de'],
  ['system', ['fr'], 'en'],
  ['en', ['de'], 'en'],
])('the preference "%s" on a phone set to %j gives "%s"', (preference, languageCodes, expected) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  expect(resolveLanguage(preference, locales)).toBe(expected);
});
