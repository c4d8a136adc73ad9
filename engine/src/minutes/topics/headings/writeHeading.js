import { isReview } from '../topicLines.js';
import { getVocabulary, hasVocabularyCue } from '../vocabulary.js';
import { formatHeading } from './headingText.js';
import { listHeadings } from './listHeadings.js';
import { readSpokenHeading } from './readSpokenHeading.js';
import { selectHeading } from './selectHeading.js';

/** Returns `{ kind, text }` for the heading of a topic's `sentences`, in which `lines` were spoken. */
export function writeHeading(sentences, lines, context) {
  const createStandardHeading = (kind) => ({
    kind,
    text: getVocabulary(context).maps.wording.get(kind),
  });
  const spokenTokens = readSpokenHeading(sentences, context);
  if (spokenTokens) return { kind: 'spoken', text: formatHeading(spokenTokens, context) };
  if (hasVocabularyCue(sentences[0].tokens, 'otherBusinessItem', context))
    return createStandardHeading('otherBusiness');
  if (isReview(sentences, lines)) return createStandardHeading('previousItems');
  const headings = listHeadings(sentences, lines, context);
  // Where no phrase or subject is credible, a familiar noun says more than a standard heading.
  const hasCredibleSubject = headings.some(({ isCredible, subjects }) => isCredible && subjects);
  const choices = headings.filter(
    ({ isCredible, isFamiliar }) => isCredible || (isFamiliar && !hasCredibleSubject),
  );
  return choices.length > 0 ? selectHeading(choices, context) : createStandardHeading('general');
}
