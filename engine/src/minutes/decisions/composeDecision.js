import { cleanTokens, isPersonalPronoun } from '../compose/cleanTokens.js';
import { findSubject } from '../compose/findSubject.js';
import { limitWords } from '../compose/limitWords.js';
import { resolveAction } from '../compose/resolveAction.js';
import { writeStatement } from '../compose/writeStatement.js';
import { findCue, removeMatches } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { capitalizeText, isDate, isWord, splitClauses } from '../text/tokens.js';

const hasContent = (tokens) =>
  tokens.some((token) => token.terms.length > 0 || token.pos === 'NUM' || isDate(token));

/** The words of a sentence that say what was decided, without "agreed" and "that's final". */
export function readDecisionTokens({ tokens }, lexicon) {
  const isFormula = (token) =>
    lexicon.words.decisionWord.has(token.lemma) || lexicon.words.decisionWord.has(token.norm);
  const clauses = splitClauses(removeMatches(tokens, lexicon.patterns.decisionPreamble));
  return cleanTokens(
    clauses.filter((clause) => hasContent(clause.filter((token) => !isFormula(token)))).flat(),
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
  const before = tokens.filter((token) => !chosen.includes(token));
  const matter = before.slice(
    0,
    before.findLastIndex(
      (token) => token.isSubjectNoun || (token.clauseIndex < clauseIndex && isWord(token)),
    ) + 1,
  );
  const kept = [...matter, ...chosen];
  if (
    !hasContent(chosen) ||
    chosen[0].clauseIndex !== clauseIndex ||
    kept.some((token) => isPersonalPronoun(token, language.lexicon))
  )
    return undefined;
  return { tokens: kept, text: language.formatChoice(chosen, matter) };
}

/** "We'll box the pipes in" becomes an instruction, since "we" is the whole meeting. */
function writeInstruction(sentence, tokens, context) {
  const { language } = context;
  const spokenAction = sentence.action;
  const isJoint = spokenAction?.agent
    ? isPersonalPronoun(spokenAction.agent, language.lexicon)
    : tokens[0]?.form === 'base';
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

/** Writes the line of a decision, led by what it is about where the sentence leaves that unsaid. */
export function composeDecision(sentence, context) {
  const { language } = context;
  const spokenTokens = readDecisionTokens(sentence, language.lexicon);
  const { tokens, text, source, candidates } = writeChoice(sentence, spokenTokens, context) ??
    writeInstruction(sentence, spokenTokens, context) ?? {
      tokens: spokenTokens,
      text: writeStatement(spokenTokens, sentence.speaker, context),
    };
  const subject = findSubject({ tokens, text, candidates }, sentence, context);
  const label = subject.labels.join(', ');
  return {
    text: capitalizeText(limitWords(label ? `${label}: ${capitalizeText(text)}` : text)),
    terms: getTerms(tokens),
    subjectTerms: subject.terms,
    sources: [source, ...subject.sentences].filter(Boolean),
  };
}
