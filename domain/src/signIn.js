import { z } from 'zod';
import { emailSchema } from './email.js';

export const CODE_DIGIT_COUNT = 6;
export const RESEND_AFTER_SEC = 30;

const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const WRAPPED_ADDRESS_PATTERN = /^[^<]*<([^<>]+)>[^<@]*$|^mailto:([^?]+)/i;
const OUTER_PUNCTUATION_PATTERN = /^[\s"“„([]+|[\s"“”)\].,;]+$/g;
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_DIGIT_COUNT}}\\b`);

/** Returns the address in "Name <address>" or a mailto link, or `text` without outer punctuation. */
function extractAddress(text) {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  const [, bracketedAddress, linkedAddress] = visibleText.match(WRAPPED_ADDRESS_PATTERN) ?? [];
  return (bracketedAddress ?? linkedAddress ?? visibleText).replace(OUTER_PUNCTUATION_PATTERN, '');
}

/** An address as people type or paste it. */
export const typedEmailSchema = z.string().overwrite(extractAddress).pipe(emailSchema);

/** Returns the digits typed so far, or the code in a pasted line of the sign-in mail. */
export function extractCode(text) {
  const normalizedText = text.normalize('NFKC');
  const [wholeCode] = normalizedText.match(WHOLE_CODE_PATTERN) ?? [];
  // A pasted or autofilled code is appended to the digits that were already typed.
  return wholeCode ?? normalizedText.replace(/\D/g, '').slice(-CODE_DIGIT_COUNT);
}
