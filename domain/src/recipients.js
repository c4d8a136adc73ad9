import { emailSchema } from './email.js';

// Outlook leaves a name unquoted even where it holds a comma: Weber, Anna <anna@example.com>.
const NAMED_ADDRESS_PATTERN = /(?:"[^"]*"\s*|(?:^|[;,\s])[^@;\n<>]*)<([^<>]*)>/g;
const COMMENT_PATTERN = /\([^@()]*\)|mailto:/gi;
const OUTER_PUNCTUATION_PATTERN = /^["'(<[]+|["')>\].]+$/g;

function listCandidates(entry) {
  const addresses = entry.split(/\s+/).filter((word) => word.includes('@'));
  if (addresses.length === 0) return [entry];
  return addresses.map((address) => address.replace(OUTER_PUNCTUATION_PATTERN, ''));
}

/** Reads typed or pasted recipients. Returns the distinct `addresses`, and `invalidEntries`. */
export function parseRecipients(text) {
  const results = text
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(NAMED_ADDRESS_PATTERN, ';$1;')
    .replace(COMMENT_PATTERN, '')
    .split(/[;,\n]/)
    .map((entry) => entry.trim())
    .filter(Boolean)
    .flatMap(listCandidates)
    .map((entry) => ({ entry, address: emailSchema.safeParse(entry).data }));
  return {
    addresses: [...new Set(results.map(({ address }) => address).filter(Boolean))],
    invalidEntries: results.filter(({ address }) => !address).map(({ entry }) => entry),
  };
}
