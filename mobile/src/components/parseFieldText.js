import { translateIssue } from './useZodForm.js';

function convertText(field, text) {
  if (text.trim() !== '') return field.type === 'number' ? Number(text) : text;
  return field.defaultValue === null ? null : '';
}

/** Returns the `{ value }` that `text` means for an entity's `field`, or the user's `{ error }`. */
export function parseFieldText(field, text, t) {
  const { data, error } = field.schema.safeParse(convertText(field, text), {
    error: (issue) => translateIssue(issue, t),
  });
  return error ? { error: error.issues[0].message } : { value: data };
}

export function getMaxLength({ schema }) {
  return (schema.unwrap?.() ?? schema).maxLength ?? undefined;
}
