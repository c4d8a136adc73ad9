import { getProbability } from '../classifier/labels.js';
import { isPartyMention } from '../sentences/attendees.js';
import { countSharedTerms, getNounTerms, getTerms, includesTerm } from '../text/terms.js';
import { findObjectHead } from './actionParts.js';
import { getHeadNoun, USUAL_LOG_LENGTH } from './describePhrase.js';
import { listTypicalClasses } from './listTypicalClasses.js';

const getClass = (noun, { getNounClass }) =>
  getNounClass(noun) ?? (noun.isSiteNoun ? 'site' : 'other');

/** What `describeFit` compares each phrase with. */
export function analyzeQuery({ lineTokens, anaphor, verb }, anchor, language) {
  const object = findObjectHead(lineTokens, language.lexicon);
  return {
    anchor,
    anaphor,
    terms: getTerms(lineTokens),
    nounTerms: getNounTerms(lineTokens),
    objectClass: object && getClass(object, language),
    verbTerm: verb && language.stemWord(verb),
    verbClass: verb && language.getVerbClass(verb),
    typicalClasses: verb ? listTypicalClasses(verb, language.lexicon) : [],
  };
}

/** How well a phrase fits the words, the pronoun and the verb of a line. */
export function describeFit(phrase, sentence, line, language) {
  const { anchor, anaphor, terms, objectClass, verbTerm } = line;
  const phraseClass = getClass(getHeadNoun(phrase), language);
  const previousPhrase = sentence.phrases[sentence.phrases.indexOf(phrase) - 1];
  const attachedTerms = getTerms(phrase.extendedTokens.slice(phrase.tokens.length));
  const features = {
    sharesSentenceWithLine:
      sentence !== anchor && countSharedTerms(line.nounTerms, sentence.terms) > 0,
    isInActionClause:
      sentence === anchor && phrase.tokens[0].clauseIndex === anchor.action?.clauseIndex,
    sharesPhraseWithLine: countSharedTerms(phrase.terms, terms) > 0,
    isAttachedToLine: phrase.isAttached && countSharedTerms(previousPhrase.terms, terms) > 0,
    hasLineAttached: countSharedTerms(attachedTerms, terms) > 0,
    sharesVerb: Boolean(verbTerm) && includesTerm(sentence.terms, verbTerm),
    disagrees: Boolean(anaphor) && !language.canReferTo(anaphor, phrase),
    isTypicalObject: line.typicalClasses.includes(phraseClass),
    isAtypicalObject:
      line.typicalClasses.length > 0 &&
      !line.typicalClasses.includes(phraseClass) &&
      !['site', 'other'].includes(phraseClass),
  };
  if (objectClass) features[`${objectClass} with ${phraseClass}`] = true;
  if (anaphor) features[`${anaphor.norm} for ${language.getAgreement(phrase)}`] = true;
  if (verbTerm) features[`${line.verbClass} for ${phraseClass}`] = true;
  return features;
}

/** The features of choosing no phrase, which compete with those of the phrases. */
export function describeNoReferent(anchor, { lineTokens, anaphor, verb }, { language }) {
  const nouns = lineTokens.filter(({ isSubjectNoun }) => isSubjectNoun);
  const specificNouns = nouns.filter(({ isGenericNoun }) => !isGenericNoun);
  return {
    none: true,
    lineNouns: Math.log1p(specificNouns.length),
    lineLetters: Math.log1p(getTerms(specificNouns).join('').length) - USUAL_LOG_LENGTH,
    lineSiteNouns: Math.log1p(specificNouns.filter(({ isSiteNoun }) => isSiteNoun).length),
    lineHasPlace: lineTokens.some(
      (token, index) => token.pos === 'ADP' && lineTokens.lastIndexOf(specificNouns.at(-1)) > index,
    ),
    lineHasNumber: lineTokens.some(({ pos }) => pos === 'NUM'),
    lineHasParty: lineTokens.some(isPartyMention),
    [`none after ${nouns.length > 0 && language.getNounClass(nouns.at(-1))}`]: true,
    lineRefersBack: anchor.tokens.some(({ norm }) => language.lexicon.words.proAdverb.has(norm)),
    lineIsChoice: getProbability(anchor, 'propose', 'decide', 'agree'),
    [`none for ${anaphor?.norm}`]: true,
    [`none for verb ${verb && language.getVerbClass(verb)}`]: true,
  };
}
