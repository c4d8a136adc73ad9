import { normalizeSearchText } from '@chalkline/domain/searchText';

const HAS_NON_ASCII_TEXT = 'length(text) < octet_length(text)';

/** Returns the first segment of `minutesId` that holds the most of `words`, or null. */
export async function findBestSegment(reader, { minutesId, words }) {
  // SQLite folds only ASCII, so it can rule out only the segments that hold nothing else.
  const conditions = [HAS_NON_ASCII_TEXT, ...words.map(() => 'instr(lower(text), ?)')];
  const segments = await reader.getAll(
    `SELECT id, minutesId, speakerLabel AS heading, text, startSec FROM transcriptSegments
     WHERE minutesId = ? AND deletedAt IS NULL AND (${conditions.join(' OR ')}) ORDER BY startSec`,
    [minutesId, ...words],
  );
  let best = { segment: null, wordCount: 0 };
  for (const segment of segments) {
    const text = normalizeSearchText(segment.text);
    const wordCount = words.filter((word) => text.includes(word)).length;
    if (wordCount === words.length) return segment;
    if (wordCount > best.wordCount) best = { segment, wordCount };
  }
  return best.segment;
}
