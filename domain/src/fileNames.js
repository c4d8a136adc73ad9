import { utf8ToBytes } from '@noble/hashes/utils.js';

// File systems allow 255 bytes, and iOS counts them with accents decomposed.
const MAX_NAME_BYTES = 200;
const SEPARATOR = ' - ';
// Reserved by Windows, or by the file URIs of the share sheet.
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cf}\s<>:"/\\|?*#%^[\]]+/gu;

const countBytes = (text) => utf8ToBytes(text.normalize('NFD')).length;

/** Joins `parts` to a name that every file system accepts. The longest part is shortened first. */
export function createFileName(parts, extension) {
  const names = parts
    .map((part) => (part ?? '').normalize().replace(RESERVED_CHARACTERS, ' '))
    .map((name) => name.replace(/^[. ]+/, '').trimEnd())
    .filter(Boolean);
  while (countBytes(names.join(SEPARATOR)) > MAX_NAME_BYTES) {
    const byteCounts = names.map(countBytes);
    const longestIndex = byteCounts.indexOf(Math.max(...byteCounts));
    names[longestIndex] = [...names[longestIndex]].slice(0, -1).join('').trimEnd();
  }
  return `${names.join(SEPARATOR)}.${extension}`;
}
