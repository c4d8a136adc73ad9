import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { loadProductionSettings, loadSettings } from '../src/core/settings.js';

const exampleText = await readFile('.env.example', 'utf8');
const TOKEN_SECRET = '6f1c9a0be37d45a8c2f0917b5de3648a';
const environment = { ...parseEnv(exampleText), TOKEN_SECRET };

test('the defaults that .env.example shows are the real ones', () => {
  const uncommented = parseEnv(exampleText.replace(/^# (?=[A-Z\d_]+=)/gm, ''));
  expect(loadSettings({ ...uncommented, TOKEN_SECRET })).toEqual(
    loadProductionSettings(environment),
  );
});

test('every missing variable is named', () => {
  expect(() => loadSettings({})).toThrow(
    /DATABASE_URL: is not set.*TOKEN_SECRET.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.each([
  '',
  'short',
  'x'.repeat(40),
  'chalkline-development-only-0123456789',
  'please-change-me-0123456789abcdefgh',
])('production refuses the secret "%s"', (secret) => {
  expect(() => loadProductionSettings({ ...environment, TOKEN_SECRET: secret })).toThrow(
    'TOKEN_SECRET',
  );
});

test('a bucket without its keys is refused', () => {
  expect(() => loadSettings({ ...environment, S3_BUCKET: 'minutes' })).toThrow(
    'S3_ACCESS_KEY_ID: is required with S3_BUCKET',
  );
});

test('a value with outer spaces is read without them', () => {
  expect(loadSettings({ ...environment, LOG_LEVEL: 'warn ' }).logLevel).toBe('warn');
});

test.each([
  'firm.test,anna@partner.test',
  '@Firm.test; Anna@Partner.test,',
  '*@firm.test anna@partner.test',
])('ALLOWED_EMAILS "%s" is a domain and an address', (ALLOWED_EMAILS) => {
  const { allowedEmails } = loadSettings({ ...environment, ALLOWED_EMAILS });
  expect(allowedEmails).toEqual(['@firm.test', 'anna@partner.test']);
});

test.each([',', 'firm', '*.firm.test', 'https://firm.test'])(
  'ALLOWED_EMAILS "%s" is refused',
  (ALLOWED_EMAILS) => {
    expect(() => loadSettings({ ...environment, ALLOWED_EMAILS })).toThrow(
      'ALLOWED_EMAILS: expected domains or addresses',
    );
  },
);
