import { parseCorpusLine } from './parseCorpusLine.js';

const ANNOTATION_PATTERN = /^@(\w+) (.+)$/;

/**
 * Splits a corpus file into its spoken `lines` and its `annotations`, which start with "@". An
 * annotation's `lineCount` is the number of spoken lines before it.
 */
export function parseCorpusFile(content, fileName) {
  const lines = [];
  const annotations = [];
  content.split('\n').forEach((untrimmedRow, rowIndex) => {
    const row = untrimmedRow.trim();
    const [, kind, fields] = row.match(ANNOTATION_PATTERN) ?? [];
    if (kind) annotations.push({ kind, fields: fields.split('|'), lineCount: lines.length });
    else if (row) lines.push(parseCorpusLine(row, `${fileName}:${rowIndex + 1}`));
  });
  return { lines, annotations };
}
