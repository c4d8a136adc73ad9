import { hasLikelyLabel } from '../classifier/labels.js';
import { cleanTokens, isPersonalPronoun, trimPhrase } from '../compose/cleanTokens.js';
import { findSubject } from '../compose/findSubject.js';
import { countTextWords, limitWords, MAX_LINE_WORDS } from '../compose/limitWords.js';
import { scoreAction } from '../compose/selectAction.js';
import { writeStatement } from '../compose/writeStatement.js';
import { findBest } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { capitalizeText, countWords, isDate, isWord, splitClauses } from '../text/tokens.js';
import { readFactTokens } from '../reports/readFactTokens.js';

const MAX_DEFECT_WORDS = 18;
const FRAGMENT_PROBABILITY_WEIGHT = 2;
const ACTION_PROBABILITY_WEIGHT = 3;
const PRONOUN_PENALTY = 0.5;
const CONTENTLESS_PENALTY = 1;

/** The sentence of a thread that says best what is to be done. */
function selectStatement({ statements }, lexicon) {
  return findBest(statements, ({ action, spokenAction, probability }) => {
    if (!action) return probability * FRAGMENT_PROBABILITY_WEIGHT;
    const isContentless =
      lexicon.words.lightVerb.has(spokenAction.verb) &&
      getNounTerms(spokenAction.complement).length === 0;
    const hasPronoun = action.complement.some((token) => isPersonalPronoun(token, lexicon));
    return (
      (scoreAction(action, lexicon) + scoreAction(spokenAction, lexicon)) / 2 +
      probability * ACTION_PROBABILITY_WEIGHT -
      (hasPronoun ? PRONOUN_PENALTY : 0) -
      (isContentless ? CONTENTLESS_PENALTY : 0)
    );
  });
}

/** The short sentence of report that an action refers to, if it can be repeated as it is. */
function readProblemTokens(source, lexicon) {
  if (!source || source.isQuestion) return [];
  const tokens = readFactTokens(source, lexicon).filter((token) => token !== source.dueDate);
  return countWords(tokens) > MAX_DEFECT_WORDS ||
    tokens.some((token) => isPersonalPronoun(token, lexicon))
    ? []
    : tokens;
}

/**
 * Repeats the problem where the action has no verb of its own ("That's for the joiner"), or where
 * its object is uncertain.
 */
function writeDefect(action, sentence, context) {
  const { source, isVague, candidates } = action;
  const { lexicon } = context.language;
  const tokens =
    (isVague || candidates) && source !== sentence ? readProblemTokens(source, lexicon) : [];
  if (tokens.length === 0) return undefined;
  const problem = writeStatement(tokens, source.speaker, context);
  if (isVague)
    return hasCue(source, 'defect')
      ? { tokens, text: `${lexicon.maps.wording.get('rectify')}: ${problem}` }
      : undefined;
  const instruction = writeAction(action, context);
  const text = `${problem}: ${instruction.text}`;
  const isUsable =
    hasLikelyLabel(source, 'report', 'decide', 'moved') && countTextWords(text) <= MAX_LINE_WORDS;
  return isUsable ? { tokens: [...tokens, ...instruction.tokens], text } : undefined;
}

function writeAction(action, { language }) {
  const { laterPronoun } = language.lexicon.maps;
  const complement = trimPhrase(action.complement, language.lexicon, () => false).map((token) =>
    token.pos === 'PRON' && laterPronoun.has(token.norm)
      ? { ...token, text: laterPronoun.get(token.norm) }
      : token,
  );
  return {
    tokens: [...complement, ...(action.dependentClause ?? [])],
    candidates: action.candidates,
    text: language.formatAction({ ...action, complement }),
  };
}

/** A task that was dictated without a verb keeps its words, less owner and date. */
function writeFragment({ tokens: spokenTokens, speaker }, context) {
  const clauses = splitClauses(spokenTokens).filter((clause) =>
    clause.some((token) => isWord(token) && token.terms.length > 0 && !token.kind),
  );
  const tokens = cleanTokens(
    clauses.flat().filter((token) => !isDate(token)),
    context.language.lexicon,
  );
  return { tokens, text: writeStatement(tokens, speaker, context) };
}

/** Writes the line of a task: verb, object and, in brackets, what it is about if that is unsaid. */
export function composeTitle(thread, context) {
  const { action, sentence } = selectStatement(thread, context.language.lexicon);
  const { tokens, text, candidates } = action
    ? (writeDefect(action, sentence, context) ?? writeAction(action, context))
    : writeFragment(sentence, context);
  const subject = findSubject({ tokens, text, candidates }, sentence, context);
  const label = subject.labels.join(', ');
  const labelledText =
    getNounTerms(tokens).length > 0 && !candidates ? `${text} (${label})` : `${label}: ${text}`;
  return {
    text: capitalizeText(limitWords(label ? labelledText : text, context.language.lexicon)),
    statement: sentence,
    action,
    hasOwnObject:
      Boolean(action) && !action.antecedent && !action.isMissing && getNounTerms(tokens).length > 0,
    verbTerms:
      action && !context.language.lexicon.words.lightVerb.has(action.verb)
        ? action.verb.split('-').map(context.language.stemWord)
        : [],
    terms: [...getNounTerms(tokens), ...(candidates ? subject.terms : [])],
    subjectTerms: subject.terms,
    sources: [action?.source, ...subject.sentences].filter(Boolean),
  };
}
