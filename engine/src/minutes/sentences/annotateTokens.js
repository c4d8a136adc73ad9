import { isCoveredBy } from '../text/patterns.js';
import { isNoun, isVerb, isWord } from '../text/tokens.js';

const MIN_TERM_LENGTH = 2;

export function markCalendarWords(tokens, { maps }) {
  return tokens.map((token) => {
    const kind = ['weekday', 'month'].find((name) => maps[name].has(token.norm));
    const isModal = token.text === 'may' && token.pos === 'AUX' && token !== tokens.at(-1);
    return kind && !isModal ? { ...token, kind, value: Number(maps[kind].get(token.norm)) } : token;
  });
}

function isTrade({ lemma, norm }, { words }) {
  if (words.trade.has(lemma) || words.trade.has(norm.replace(/s$/, ''))) return true;
  return [...(words.tradeSuffix ?? [])].some((suffix) => norm.endsWith(suffix) && norm !== suffix);
}

function isContentWord(token, { words }) {
  if (token.isDiscourseMarker || token.form === 'possessive') return false;
  if (isNoun(token)) return !words.vagueNoun.has(token.lemma) && !words.vagueNoun.has(token.norm);
  if (token.pos === 'ADJ') return !words.stopAdjective.has(token.norm);
  return token.pos === 'VERB' && !words.stopVerb.has(token.lemma);
}

function isClauseBoundary(tokens, index, { patterns, words }) {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  if (!isWord(token))
    return !(
      patterns.conjunctionWithComma && isCoveredBy(token, tokens, patterns.conjunctionWithComma)
    );
  // "Has been provided" and "a while" open no clause.
  if (words.clauseConjunction.has(token.norm))
    return token.pos.endsWith('CONJ') || !['AUX', 'DET'].includes(tokens[index - 1].pos);
  const hasSubject = words.subjectPronoun.has(next?.norm) || Boolean(next?.party);
  return words.subjectConjunction.has(token.norm) && hasSubject && isVerb(afterNext);
}

/** Adds what later steps ask of a token: its clause, its stems, and whether it names a thing. */
export function annotateTokens(tokens, language) {
  const { lexicon, stemWord } = language;
  let clauseIndex = 0;
  return tokens.map((spokenToken, index) => {
    const opensClause =
      index > 0 && isWord(tokens[index - 1]) && isClauseBoundary(tokens, index, lexicon);
    if (opensClause) clauseIndex++;
    const isDiscourseMarker = lexicon.words.discourseMarker.has(spokenToken.norm);
    const token = {
      ...spokenToken,
      clauseIndex,
      opensClause,
      isDiscourseMarker,
      isSentenceStart: index === 0,
    };
    if ((isNoun(token) || token.pos === 'PRON') && isTrade(token, lexicon)) token.kind = 'trade';
    const parts = isContentWord(token, lexicon) ? token.lemma.split('-') : [];
    token.terms = parts
      .filter((part) => part.length >= MIN_TERM_LENGTH && !lexicon.words.particle.has(part))
      .map(stemWord);
    token.isSubjectNoun = isNoun(token) && !token.kind && token.terms.length > 0;
    token.isGenericNoun = token.isSubjectNoun && lexicon.words.genericNoun.has(token.lemma);
    token.isSiteNoun = token.isSubjectNoun && language.isSiteWord(token);
    token.isPlaceNoun = lexicon.words.placeWord.has(token.lemma);
    return token;
  });
}
