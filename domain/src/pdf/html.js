import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return [null, undefined, false].includes(value) ? '' : escapeHtml(String(value).normalize());
}

/** Exempts `source` from escaping. It must contain no user input. */
export const createMarkup = (source) => new Markup(source);

/**
 * A template tag that escapes every value except its own results. Arrays are joined, and null,
 * undefined and false are omitted.
 */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
