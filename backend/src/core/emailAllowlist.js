import { emailSchema } from '@chalkline/domain/email';
import { z } from 'zod';

// Some mail servers forward "user%other.example@firm.example" to other.example.
const SOURCE_ROUTE_PATTERN = /[%!]/;

/** Returns an address as it is, and a domain as "@domain". */
const normalizeEntry = (entry) => (entry.includes('@') ? entry.replace(/^\*@/, '@') : `@${entry}`);

function isValidEntry(entry) {
  return emailSchema.safeParse(entry.startsWith('@') ? `user${entry}` : entry).success;
}

export const emailAllowlistSchema = z
  .string()
  .toLowerCase()
  .transform((list) =>
    list
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(normalizeEntry),
  )
  .refine(
    (entries) => entries.length > 0 && entries.every(isValidEntry),
    'expected domains or addresses, comma-separated',
  );

/** `email` is in lower case. Without ALLOWED_EMAILS, every address is allowed. */
export function isEmailAllowed({ allowedEmails }, email) {
  if (!allowedEmails || allowedEmails.includes(email)) return true;
  const [localPart, domain] = email.split('@');
  return allowedEmails.includes(`@${domain}`) && !SOURCE_ROUTE_PATTERN.test(localPart);
}
