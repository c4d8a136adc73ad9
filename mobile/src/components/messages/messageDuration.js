const BASE_DURATION_MS = 4000;
const DURATION_PER_TEN_WORDS_MS = 1000;
const ACTION_DURATION_MS = 3000;

/** Returns how long a message stays, or null for an error, which stays until it is dismissed. */
export function getMessageDurationMs({ tone, text, action }) {
  if (tone === 'danger') return null;
  const wordCount = text.trim().split(/\s+/).length;
  const readingDurationMs = Math.ceil(wordCount / 10) * DURATION_PER_TEN_WORDS_MS;
  return BASE_DURATION_MS + readingDurationMs + (action ? ACTION_DURATION_MS : 0);
}
