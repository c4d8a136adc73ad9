import { cleanTokens, isAnaphor, isPersonalPronoun } from '../compose/cleanTokens.js';
import { findSubject } from '../compose/findSubject.js';
import { limitWords } from '../compose/limitWords.js';
import { resolveAction } from '../compose/resolveAction.js';
import { writeStatement } from '../compose/writeStatement.js';
import { findCue, removeMatches } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { capitalizeText, isDate, isVerb, isWord, splitClauses } from '../text/tokens.js';

const hasContent = (tokens) =>
  tokens.some((token) => token.terms.length > 0 || token.pos === 'NUM' || isDate(token));

/** The words of a sentence that say what was decided, without "agreed" and "that's final". */
export function readDecisionTokens({ tokens }, lexicon) {
  const isFormula = (token) =>
    lexicon.words.decisionWord.has(token.lemma) || lexicon.words.decisionWord.has(token.norm);
  const isQualifier = (clause) =>
    clause.some(
      ({ lemma, norm }) =>
        lexicon.words.qualifier.has(lemma) || lexicon.words.provisoWord.has(norm),
    );
  const clauses = splitClauses(removeMatches(tokens, lexicon.patterns.decisionPreamble));
  return cleanTokens(
    clauses
      .filter(
        (clause, index) =>
          hasContent(clause.filter((token) => !isFormula(token))) ||
          (index > 0 && isQualifier(clause)),
      )
      .flat(),
    lexicon,
  );
}

/** "We're going with the grey" names only the choice. */
function writeChoice(sentence, tokens, { language }) {
  const lead = findCue(sentence, 'decisionLead');
  if (!lead || sentence.cues.some(({ name, start }) => name === 'negation' && start <= lead.end))
    return undefined;
  const { clauseIndex } = sentence.tokens[lead.start];
  const chosen = tokens.filter((token) => sentence.tokens.indexOf(token) >= lead.end);
  // A clause before the choice gives its reason. Only a bare noun phrase names its subject.
  const isSubjectClause = (clause) =>
    clause.at(-1).clauseIndex === clauseIndex ||
    !clause.some(isVerb) ||
    clause.some(({ norm }) => language.lexicon.words.provisoWord.has(norm));
  const before = splitClauses(tokens.filter((token) => !chosen.includes(token)))
    .filter(isSubjectClause)
    .flat();
  const subject = before.slice(
    0,
    before.findLastIndex(
      (token) => token.isSubjectNoun || (token.clauseIndex < clauseIndex && isWord(token)),
    ) + 1,
  );
  const kept = [...subject, ...chosen];
  if (
    !hasContent(chosen) ||
    isAnaphor(chosen, 0, language.lexicon) ||
    chosen[0].clauseIndex !== clauseIndex ||
    kept.some((token) => isPersonalPronoun(token, language.lexicon))
  )
    return undefined;
  return { tokens: kept, text: language.formatChoice(chosen, subject) };
}

/** "We'll box the pipes in" becomes an instruction, since "we" is the whole meeting. */
function writeInstruction(sentence, tokens, context) {
  const { language } = context;
  const spokenAction = sentence.action;
  const isJoint = spokenAction?.agent
    ? isPersonalPronoun(spokenAction.agent, language.lexicon) || spokenAction.agent.norm === 'man'
    : tokens[0]?.form === 'base' ||
      (sentence.isQuestion && spokenAction?.isPassive && spokenAction.complement.length > 0);
  if (!spokenAction || !isJoint) return undefined;
  const action = resolveAction(spokenAction, sentence, context);
  const kept = [...action.complement, ...(action.dependentClause ?? [])];
  const dropsQualifier = sentence.cues.some(
    ({ name, start }) =>
      ['negation', 'condition'].includes(name) &&
      tokens.includes(sentence.tokens[start]) &&
      !kept.includes(sentence.tokens[start]),
  );
  return dropsQualifier
    ? undefined
    : {
        tokens: kept,
        text: language.formatAction(action),
        source: action.source,
        candidates: action.candidates,
      };
}

/** Whether a statement says itself what it is about: "The slab goes in one pour". */
function hasNounSubject(tokens) {
  return tokens
    .slice(0, Math.max(0, tokens.findIndex(isVerb)))
    .some((token) => token.isSubjectNoun && !token.isGenericNoun);
}

/** Writes the line of a decision, led by what it is about where the sentence leaves that unsaid. */
export function composeDecision(sentence, context) {
  const { language } = context;
  const contentTokens = readDecisionTokens(sentence, language.lexicon);
  const spokenTokens = language.toAssertion(contentTokens, sentence.isQuestion);
  const { tokens, text, source, candidates, isClause } = writeChoice(
    sentence,
    spokenTokens,
    context,
  ) ??
    writeInstruction(sentence, spokenTokens, context) ?? {
      tokens: spokenTokens,
      isClause: hasNounSubject(spokenTokens),
      text: writeStatement(spokenTokens, sentence.speaker, context),
    };
  const subject = findSubject({ tokens, text, candidates, isClause }, sentence, context);
  const label = subject.labels.join(', ');
  return {
    text: capitalizeText(
      limitWords(label ? `${label}: ${capitalizeText(text)}` : text, language.lexicon),
    ),
    terms: getTerms(tokens),
    subjectTerms: subject.terms,
    sources: [source, ...subject.sentences].filter(Boolean),
  };
}
