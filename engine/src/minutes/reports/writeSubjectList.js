import { hasLikelyLabel } from '../classifier/labels.js';
import { formatLabel } from '../compose/findSubject.js';
import { findBest, sortByDescending } from '../text/collections.js';

const MAX_SUBJECT_COUNT = 5;
// A phrase that occurs once may be a recognition error.
const MIN_MENTION_COUNT = 2;

/** Groups the phrases that share a term with the first phrase of a group. */
function groupMentions(phrases) {
  const groups = [];
  for (const phrase of phrases) {
    const group = groups.find(([first]) => first.terms.some((term) => phrase.terms.includes(term)));
    if (group) group.push(phrase);
    else groups.push([phrase]);
  }
  return groups;
}

function findShortestPhrase(phrases) {
  return findBest(phrases, ({ terms }) => -terms.length);
}

/**
 * Names what was spoken of repeatedly, for a topic in which no sentence stands alone:
 * "Discussed: cladding, cost." Returns an empty string if nothing was.
 */
export function writeSubjectList(sentences, context) {
  const phrases = sentences
    .filter((sentence) => !hasLikelyLabel(sentence, 'chat', 'next'))
    .flatMap((sentence) => sentence.phrases)
    .filter(({ tokens }) => tokens.at(-1).isSubjectNoun && !tokens.at(-1).isGenericNoun);
  const subjects = groupMentions(phrases).filter((group) => group.length >= MIN_MENTION_COUNT);
  if (subjects.length === 0) return '';
  const labels = sortByDescending(subjects, (group) => group.length)
    .slice(0, MAX_SUBJECT_COUNT)
    .map((group) => formatLabel(findShortestPhrase(group).tokens, context.language));
  return `${context.language.lexicon.maps.reportWording.get('discussed')}: ${labels.join(', ')}.`;
}
