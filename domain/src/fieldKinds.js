// Section values are stored as typed. One that does not match its kind's `pattern` is kept, and
// printed as it is.

const COUNT_PATTERN = /^\d{1,4}$/;
const TEMPERATURE_PATTERN = /^([-–−+]?) ?(\d{1,3}(?:[.,]\d)?) ?°? ?([CF])?$/i;

/** Returns the whole number in `value`, or null. */
export function parseCount(value = '') {
  return COUNT_PATTERN.test(value.trim()) ? Number(value) : null;
}

function formatTemperature(value) {
  const [, sign, degrees, scale = 'C'] = value.match(TEMPERATURE_PATTERN);
  return `${['', '+'].includes(sign) ? '' : '−'}${degrees} °${scale.toUpperCase()}`;
}

function formatChoice(value, { field, language }) {
  return field.options.find((option) => option.value === value)?.label[language] ?? value;
}

const FIELD_KINDS = {
  text: {},
  paragraphs: {},
  time: {},
  count: { pattern: COUNT_PATTERN },
  temperature: { pattern: TEMPERATURE_PATTERN, format: formatTemperature },
  choice: { format: formatChoice },
  months: {
    pattern: COUNT_PATTERN,
    format: (value, { labels }) => labels.formatMonths(Number(value)),
  },
  date: { pattern: /^\d{4}-\d\d-\d\d$/, format: (value, { labels }) => labels.formatDate(value) },
};

export function isWellFormed({ kind }, value) {
  return value.trim() === '' || (FIELD_KINDS[kind].pattern?.test(value.trim()) ?? true);
}

/** Returns the printed form of `value`. `labels` are the document's, in `language`. */
export function formatFieldValue(field, value, { language, labels }) {
  const { format } = FIELD_KINDS[field.kind];
  const text = value.trim();
  if (!text || !format || !isWellFormed(field, text)) return text;
  return format(text, { field, language, labels });
}
