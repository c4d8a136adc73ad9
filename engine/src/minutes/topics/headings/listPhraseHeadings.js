import { getTerms, includesTerm } from '../../text/terms.js';
import { isCapitalized, isNoun } from '../../text/tokens.js';
import { getRelevance, listSubjects } from '../subjects.js';
import { isAgendaNoun } from '../vocabulary.js';
import { describePhraseHeading } from './describePhraseHeading.js';
import { getHeadingKey } from './headingText.js';
import { isStandalone, listMentions } from './listMentions.js';

// A longer word is mostly a compound or a technical term.
const MAX_COMMON_WORD_LENGTH = 8;
const MIN_RELEVANCE = 0.5;
const OFF_TOPIC_CLASSES = [undefined, 'aside', 'person', 'measure'];

/** What speaks for a phrase being the topic's matter, and not a joke, an idiom or misheard. */
function assessEvidence(mentions, { sentences }, context) {
  const [{ text, tokens, sentence }] = mentions;
  const terms = getTerms(tokens);
  const nouns = tokens.filter(isNoun);
  const isAgendaWord =
    listSubjects(tokens, context).length > 0 || nouns.some((noun) => isAgendaNoun(noun, context));
  const isFamiliar =
    isAgendaWord ||
    nouns.some(
      (noun) => noun.isSiteNoun || !OFF_TOPIC_CLASSES.includes(context.language.getNounClass(noun)),
    );
  const isRepeated = sentences.some(
    (other) =>
      other !== sentence &&
      getRelevance(other) > MIN_RELEVANCE &&
      terms.some((term) => includesTerm(other.terms, term)),
  );
  const isSpecific = isAgendaWord || tokens.length > 1 || text.length > MAX_COMMON_WORD_LENGTH;
  const isGeneric = nouns.every((noun) => noun.isGenericNoun || noun.isPlaceNoun);
  // A nickname or an exclamation is never part of a clause.
  const isVocative = !isFamiliar && text !== text.toUpperCase() && mentions.every(isStandalone);
  const isTakenUp = isRepeated || sentence.opensTopic;
  const isCredible = isSpecific ? isFamiliar || isTakenUp : isTakenUp && !isGeneric && !isVocative;
  return { isFamiliar, isRepeated, isSpecific, isTakenUp, isCredible };
}

function createPhraseHeading(mentions, topic, context) {
  const [{ text, tokens, form }] = mentions;
  const terms = getTerms(tokens);
  const head = tokens.findLast(isNoun);
  const { isCredible, ...evidence } = assessEvidence(mentions, topic, context);
  const heading = {
    kind: 'phrase',
    text,
    isCredible,
    ...evidence,
    isJoinable: evidence.isSpecific && form !== 'extended',
    isPlace:
      form !== 'extended' && (head.isPlaceNoun || context.language.getNounClass(head) === 'room'),
    isName: mentions.every(({ tokens: [first] }) => isCapitalized(first) && !first.isSentenceStart),
    subjects: listSubjects(tokens, context),
    coveredLines: topic.lines.filter((line) =>
      terms.some(
        (term) =>
          line.text?.toLowerCase().includes(term) || includesTerm(line.sentences[0].terms, term),
      ),
    ),
  };
  const features = describePhraseHeading({ ...heading, mentions }, topic, context);
  return { ...heading, features: { ...features, ...evidence } };
}

/** Lists a heading for each noun phrase that was spoken in `topic`, and for its parts. */
export function listPhraseHeadings(topic, context) {
  const mentionsByKey = new Map();
  for (const mention of topic.sentences.flatMap((sentence) => listMentions(sentence, context))) {
    const key = getHeadingKey(mention.text, context);
    mentionsByKey.set(key, [...(mentionsByKey.get(key) ?? []), mention]);
  }
  return [...mentionsByKey.values()].map((mentions) =>
    createPhraseHeading(mentions, topic, context),
  );
}
