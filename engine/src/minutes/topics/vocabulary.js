import { listCompoundHeads } from '../languages/createClassLookup.js';
import { readLexicon } from '../languages/readLexicon.js';
import { findMatches } from '../text/patterns.js';

const vocabularies = new Map();
const cuesByTokens = new WeakMap();

function readVocabulary(languageCode, { stemWord }) {
  const lexicon = readLexicon(new URL(`./vocabulary/${languageCode}.txt`, import.meta.url));
  const isGerman = languageCode === 'de';
  // English stems would confuse "flooring" with "floor", and "planning" with "plan".
  // German ones keep "-ung", which tells "Gründung" from "Grund".
  const getTermKey = (word) =>
    isGerman ? stemWord(word.replace(/ung(?:en)?$/, 'ungs')) : word.replace('_', ' ');
  const listEntries = (keywordsBySubject) =>
    [...keywordsBySubject].flatMap(([subject, keywords]) =>
      keywords.split(' ').map((keyword) => [getTermKey(keyword), subject]),
    );
  const generalEntries = listEntries(lexicon.maps.generalSubject);
  return {
    ...lexicon,
    getTermKey,
    agendaNounKeys: new Set([...lexicon.words.agendaNoun].map(getTermKey)),
    generalSubjects: new Map(generalEntries),
    siteSubjects: new Map([...generalEntries, ...listEntries(lexicon.maps.siteSubject)]),
    hasCompounds: isGerman,
    capitalizesNouns: isGerman,
  };
}

/** The subjects, wording and cues of agenda items in the meeting's language, read on first use. */
export function getVocabulary({ meeting, language }) {
  if (!vocabularies.has(meeting.language))
    vocabularies.set(meeting.language, readVocabulary(meeting.language, language));
  return vocabularies.get(meeting.language);
}

export function isAgendaNoun({ lemma, norm }, context) {
  const { agendaNounKeys, hasCompounds, getTermKey } = getVocabulary(context);
  const keys = hasCompounds ? listCompoundHeads(getTermKey(norm)) : [lemma, norm];
  return keys.some((key) => agendaNounKeys.has(key));
}

export function listVocabularyCues(tokens, context) {
  if (!cuesByTokens.has(tokens))
    cuesByTokens.set(tokens, findMatches(tokens, getVocabulary(context).cues));
  return cuesByTokens.get(tokens);
}

export function hasVocabularyCue(tokens, cueName, context) {
  return listVocabularyCues(tokens, context).some(({ name }) => name === cueName);
}
