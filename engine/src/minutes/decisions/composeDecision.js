import { limitWords } from '../compose/limitWords.js';
import { writeClause, writeStatement } from '../compose/writeStatement.js';
import { toConfidence } from '../lines/confidence.js';
import { findBest, weighFeatures } from '../text/collections.js';
import { getNounTerms, getTerms } from '../text/terms.js';
import { isVerb } from '../text/tokens.js';
import { amendFigure } from './amendFigure.js';
import { splitWrittenTokens } from './compareDecisions.js';
import { describeGaps, describeQuality } from './describeQuality.js';
import { describeStatement, describeSubject } from './describeStatement.js';
import { findProviso } from './findProviso.js';
import { hasCue } from '../text/patterns.js';
import { formatStatement } from './formatStatement.js';
import { listExcerpts } from './listExcerpts.js';
import { completesLine, isBareChoice, listSubjects } from './listSubjects.js';
import { resolvePronoun } from './resolvePronoun.js';

/** In "The cladding, are we happy with cedar?" the first words are the subject, and no choice. */
const isQuestionTopic = ({ form, statement, before, after }) =>
  form === 'choice' && statement.isQuestion && before.length === 0 && after.flat().some(isVerb);

/** The ways to state one exchange: which clauses, with or without its pronoun and subject filled in. */
export function listStatements(exchange, context) {
  const { language } = context;
  const { statement } = exchange;
  const subjects = listSubjects(statement, context);
  const amendment = amendFigure(statement, context);
  const { tokens } = amendment ?? statement;
  return listExcerpts({ ...statement, tokens }, language.lexicon)
    .flatMap((excerpt) => [excerpt, resolvePronoun(excerpt, statement, context)].filter(Boolean))
    .map((excerpt) => ({
      ...excerpt,
      statement,
      amendment,
      ...language.toDecisionStatement(excerpt.tokens, statement.isQuestion),
    }))
    .filter((wording) => wording.tokens.length > 0 && !isQuestionTopic(wording))
    .flatMap((wording) => {
      const features = describeStatement(wording, exchange, context);
      const withSubjects = subjects
        .filter((subject) => completesLine(subject, wording))
        .map((subject) => ({
          ...wording,
          subject,
          features: { ...features, ...describeSubject(wording, subject) },
        }));
      const needsSubject = isBareChoice(wording) && withSubjects.length > 0;
      return needsSubject ? withSubjects : [{ ...wording, features }, ...withSubjects];
    });
}

/** "Oak or steel?" must not word the line of its answer. */
const isOpenQuestion = ({ statement }) => statement.isQuestion && hasCue(statement, 'alternative');

export function selectStatement(exchanges, context) {
  const answers = exchanges.filter((exchange) => !isOpenQuestion(exchange));
  const candidates = answers.length > 0 ? answers : exchanges;
  return findBest(
    candidates.flatMap((exchange) => listStatements(exchange, context)),
    ({ features }) => weighFeatures(features, context.weights.statements),
  );
}

/** The line's text: a written statement with its `proviso`, if it has one. */
export function writeDecision(statementText, proviso, context) {
  const condition = proviso && writeClause(proviso.tokens, proviso.sentence.speaker, context);
  return limitWords(
    [statementText, condition].filter(Boolean).join(', '),
    context.language.lexicon,
  );
}

/** Writes the line of a decision. Its `quality` is the probability that it is right and stands alone. */
export function composeDecision(exchanges, context) {
  const { language, weights } = context;
  const wording = selectStatement(exchanges, context);
  if (!wording) return undefined;
  const proviso = findProviso(wording.statement, context);
  const tokens = splitWrittenTokens([...wording.tokens, ...(wording.subject?.tokens ?? [])]);
  return {
    text: writeDecision(formatStatement(wording, context), proviso, context),
    proviso,
    wording,
    tokens,
    nounTerms: getNounTerms(tokens),
    quality: toConfidence(describeQuality(wording, language), weights.statementQuality),
    gaps: describeGaps(wording, language),
    antecedentProbability: wording.antecedent?.probability ?? 1,
    statement: wording.statement,
    terms: getTerms(wording.tokens),
    subjectTerms: wording.subject?.terms ?? [],
    sources: [wording.antecedent, wording.subject, proviso, wording.amendment].flatMap(
      (source) => source?.sentence ?? [],
    ),
  };
}

/** The line of a spoken command, which yields one whatever its words are. */
export function composeDictatedDecision(statement, context) {
  const { tokens, speaker, terms } = statement;
  const quotedLine = {
    text: writeStatement(tokens, speaker, context),
    subjectTerms: [],
    sources: [],
  };
  const { text, subjectTerms, sources } =
    composeDecision([{ statement, confidence: 1 }], context) ?? quotedLine;
  return { text, terms, subjectTerms, sources };
}
