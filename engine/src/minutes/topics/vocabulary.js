import { readLexicon } from '../languages/readLexicon.js';
import { findMatches } from '../text/patterns.js';

const vocabularies = new Map();
const cuesByTokens = new WeakMap();

function readVocabulary(languageCode, { stemWord }) {
  const lexicon = readLexicon(new URL(`./vocabulary/${languageCode}.txt`, import.meta.url));
  const isGerman = languageCode === 'de';
  // English stems would confuse "flooring" with "floor", and "planning" with "plan".
  // German ones keep "-ung", which tells "Gründung" from "Grund".
  const toKey = (word) =>
    isGerman ? stemWord(word.replace(/ung(?:en)?$/, 'ungs')) : word.replace('_', ' ');
  const entries = [...lexicon.maps.subject].flatMap(([subject, keywords]) =>
    keywords.split(' ').map((keyword) => [toKey(keyword), subject]),
  );
  return {
    ...lexicon,
    toKey,
    subjectsByKeyword: new Map(entries),
    hasCompounds: isGerman,
    capitalizesNouns: isGerman,
    hasInversion: isGerman,
  };
}

/** The subjects, wording and cues of agenda items in the meeting's language, read on first use. */
export function getVocabulary({ meeting, language }) {
  if (!vocabularies.has(meeting.language))
    vocabularies.set(meeting.language, readVocabulary(meeting.language, language));
  return vocabularies.get(meeting.language);
}

export function hasVocabularyCue(tokens, cueName, context) {
  if (!cuesByTokens.has(tokens))
    cuesByTokens.set(tokens, findMatches(tokens, getVocabulary(context).cues));
  return cuesByTokens.get(tokens).some(({ name }) => name === cueName);
}
