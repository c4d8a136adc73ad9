import { hasCue } from '../text/patterns.js';
import { countWords } from '../text/tokens.js';
import { hasVocabularyCue } from './vocabulary.js';

const MAX_ANNOUNCEMENT_WORDS = 6;

/** Whether a sentence names its agenda item outright: "Next item: roof", "Deliveries". */
export function isExplicitStart(sentence, context) {
  return (
    (sentence.opensTopic && hasCue(sentence, 'topicCommand', 'standardHeading')) ||
    hasVocabularyCue(sentence.tokens, 'otherBusinessItem', context)
  );
}

function hasAnnouncementForm(sentence) {
  return (
    hasCue(sentence, 'topicLead', 'placeHeading') &&
    !sentence.isQuestion &&
    sentence.phrases.length > 0 &&
    countWords(sentence.tokens) <= MAX_ANNOUNCEMENT_WORDS
  );
}

/** Whether a sentence does nothing but turn to a subject or place: "Now the roof", "Plot 8". */
export function isPlainAnnouncement(sentence) {
  return sentence.opensTopic && hasAnnouncementForm(sentence);
}

/** Whether a sentence does nothing but go back to an earlier subject: "Back to the roof". */
export function isAnnouncedReturn(sentence, context) {
  return hasAnnouncementForm(sentence) && hasVocabularyCue(sentence.tokens, 'returning', context);
}
