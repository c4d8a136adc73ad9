/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns the trimmed, non-empty lines of `text`, which may be null. */
export function splitLines(text) {
  return (text ?? '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
}
