import { z } from 'zod';
import { emailSchema } from './email.js';

export const CODE_DIGIT_COUNT = 6;
export const RESEND_AFTER_SEC = 30;

const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const ADDRESS_DELIMITER_PATTERN = /[\s<>()[\]"“”„,;:?]+/;
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_DIGIT_COUNT}}\\b`);

/** Returns the address in "Name <address>", a mailto link or the like, or else `text`. */
function extractAddress(text) {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  // In "anna berg@firm.com" the space is a typing error, and the last word is another's address.
  const hasDelimitedAddress = !/\s/.test(visibleText) || /[<([:]/.test(visibleText);
  const addresses = new Set(
    visibleText.split(ADDRESS_DELIMITER_PATTERN).filter((word) => word.includes('@')),
  );
  if (!hasDelimitedAddress || addresses.size !== 1) return visibleText;
  return [...addresses][0].replace(/\.$/, '');
}

/** An address as people type or paste it. */
export const typedEmailSchema = z.string().overwrite(extractAddress).pipe(emailSchema);

/** Returns the digits typed so far, or the code in a pasted line of the sign-in mail. */
export function extractCode(text) {
  const normalizedText = text.normalize('NFKC');
  const [wholeCode] = normalizedText.match(WHOLE_CODE_PATTERN) ?? [];
  // A pasted or autofilled code lands behind the digits that were already typed.
  return wholeCode ?? normalizedText.replace(/\D/g, '').slice(-CODE_DIGIT_COUNT);
}
