import { emailSchema } from './email.js';

// Outlook leaves a name unquoted even where it holds a comma: Weber, Anna <anna@example.com>.
const NAMED_ADDRESS_PATTERN = /(?:"[^"]*"\s*|(?:^|[;,\s])[^@;\n<>]*)<([^<>]*)>/g;
// Outlook repeats an address as a link: anna@example.com<mailto:anna@example.com>.
const LINK_PATTERN = /\b<mailto:[^<>]*>/gi;
// Keyboards add a space after a period. "anna. weber@example.com" must not yield another address.
const SPLIT_ADDRESS_PATTERN = /(?:^|\s)[^\s@]+[._] +\S+@/;
const COMMENT_PATTERN = /\([^@()]*\)|mailto:/gi;
const OUTER_PUNCTUATION_PATTERN = /^["'(<[]+|["')>\].]+$/g;

function listCandidates(entry) {
  const addresses = entry.split(/\s+/).filter((word) => word.includes('@'));
  if (addresses.length === 0 || SPLIT_ADDRESS_PATTERN.test(entry)) return [entry];
  return addresses.map((address) => address.replace(OUTER_PUNCTUATION_PATTERN, ''));
}

/** Reads typed or pasted recipients. Returns the distinct `addresses`, and `invalidEntries`. */
export function parseRecipients(text) {
  const results = text
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(LINK_PATTERN, '')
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
