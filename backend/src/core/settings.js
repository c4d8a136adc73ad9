import { z } from 'zod';
import { emailAllowlistSchema } from './emailAllowlist.js';

const PLACEHOLDER_SECRET_PATTERN = /^(dev|test)\b|develop|change.?me|example|insecure|secret/i;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

const defineCount = (defaultValue) => z.coerce.number().int().positive().default(defaultValue);
const optionalString = z.string().optional();

const productsSchema = z
  .string()
  .regex(/^[\w.-]+:[1-9]\d*(\s*,\s*[\w.-]+:[1-9]\d*)*$/, 'expected PRODUCT_ID:MINUTES,...')
  .transform((list) =>
    list.split(',').map((entry) => {
      const [productId, minutes] = entry.trim().split(':');
      return { productId, minutes: Number(minutes) };
    }),
  );

// .env.example describes each variable.
const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  ALLOWED_EMAILS: emailAllowlistSchema.optional(),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  DATABASE_TIMEOUT_SEC: z.coerce.number().int().min(1).max(86_400).default(120),

  STORAGE_DIRECTORY: z.string().default('.data/storage'),
  S3_BUCKET: optionalString,
  S3_ENDPOINT: z.url().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: optionalString,
  S3_SECRET_ACCESS_KEY: optionalString,

  FFMPEG_PATH: z.string().default('ffmpeg'),
  MODEL_DIRECTORY: optionalString,
  INSTALL_RECOMMENDED_MODELS: z.stringbool().default(true),
  ENGINE_CONCURRENCY: z.coerce.number().int().positive().optional(),
  WORKER_NICENESS: z.coerce.number().int().min(0).max(19).default(10),
  JOB_LEASE_SEC: defineCount(30),

  ACCESS_TOKEN_TTL_SEC: defineCount(3600),
  REQUESTS_PER_MINUTE: defineCount(12_000),
  INVALID_TOKENS_PER_MINUTE: defineCount(300),
  GUEST_REQUESTS_PER_HOUR: defineCount(100),
  CODE_REQUESTS_PER_HOUR: defineCount(100),
  MAILS_PER_DAY: defineCount(1000),
  MEMBER_STORAGE_MEGABYTES: defineCount(500_000),
  GUEST_STORAGE_MEGABYTES: defineCount(5000),

  CREDIT_PRODUCTS: productsSchema.prefault('credit_120:120,credit_600:600,credit_3000:3000'),
  APP_STORE_BUNDLE_ID: optionalString,
  APP_STORE_ISSUER_ID: optionalString,
  APP_STORE_KEY_ID: optionalString,
  APP_STORE_KEY_FILE: optionalString,
  APP_STORE_API_URL: z.url().default('https://api.storekit.itunes.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().optional(),
  PLAY_STORE_PACKAGE_NAME: optionalString,
  PLAY_STORE_KEY_FILE: optionalString,
  PLAY_STORE_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
});

// Each group turns on an optional service, and is set as a whole or not at all.
export const SERVICE_VARIABLE_GROUPS = [
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_KEY_FILE'],
  ['PLAY_STORE_PACKAGE_NAME', 'PLAY_STORE_KEY_FILE'],
];

function createSettingsError(problems) {
  return new Error(['Invalid settings (see .env.example):', ...problems].join('\n  '));
}

function convertToCamelCase(variableName) {
  return variableName.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

/** Parses variables such as DATABASE_URL into settings such as `databaseUrl`. */
export function loadSettings(environment) {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, String(value ?? '').trim()])
      .filter(([, value]) => value !== ''),
  );
  const { data, error } = environmentSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (error) {
    throw createSettingsError(error.issues.map(({ path, message }) => `${path}: ${message}`));
  }
  for (const group of SERVICE_VARIABLE_GROUPS) {
    const presentName = group.find((name) => data[name]);
    const missingName = group.find((name) => !data[name]);
    if (presentName && missingName) {
      throw createSettingsError([`${missingName}: is required with ${presentName}`]);
    }
  }
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [convertToCamelCase(name), value]),
  );
}

/** As `loadSettings`, but refuses a TOKEN_SECRET that is not random. */
export function loadProductionSettings(environment) {
  const settings = loadSettings(environment);
  const isPlaceholder =
    PLACEHOLDER_SECRET_PATTERN.test(settings.tokenSecret) ||
    new Set(settings.tokenSecret).size < MIN_DISTINCT_SECRET_CHARACTERS;
  if (isPlaceholder) {
    throw createSettingsError([
      'TOKEN_SECRET: is a development value. Generate one with `openssl rand -hex 32`.',
    ]);
  }
  return settings;
}
