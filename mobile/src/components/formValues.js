import { z } from 'zod';

/** Makes a record's text `schema` accept a form's text: trimmed, and null where it is empty. */
export const trimText = (schema) => z.preprocess((text) => text?.trim() || null, schema);

/** Leaves out untouched fields, since another device may have changed them meanwhile. */
export function pickChangedFields(values, seenValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== seenValues[name]),
  );
}

/** Returns the props with which the return key moves on to the field `nextName` of `form`. */
export function getNextFieldProps(form, nextName) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
