import { getProbability, LIKELY_PROBABILITY, TASK_LABELS } from '../classifier/labels.js';
import { formatLabel } from '../compose/findSubject.js';
import { writeStatement } from '../compose/writeStatement.js';
import { getSpeakerParty } from '../sentences/attendees.js';
import { listUnique } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { capitalizeText, createToken } from '../text/tokens.js';
import { explainsObjection, isContested, isObjection, writeObjection } from './objections.js';
import { reportsDefect } from './scoreFact.js';
import { selectFacts } from './selectFacts.js';
import { toReportStyle } from './toReportStyle.js';

const EXPLANATION_DISTANCE = 2;
const ANTECEDENT_DISTANCE = 5;
const REPLY_WINDOW = 3;
const CONDITION_LOOKAHEAD = 2;
const MIN_REJECTION_PROBABILITY = 0.6;
const MIN_OUTCOME_PROBABILITY = 0.7;

function isRejectedProposal(sentence, { sentences, spontaneity }) {
  const isProposal =
    getProbability(sentence, 'propose') > LIKELY_PROBABILITY + spontaneity / 2 &&
    getNounTerms(sentence.action?.complement ?? []).length > 0;
  const replies = sentences.slice(sentence.index + 1, sentence.index + 1 + REPLY_WINDOW);
  return (
    isProposal &&
    !hasCue(sentence, 'negation') &&
    replies.some((reply) => getProbability(reply, 'reject') > MIN_REJECTION_PROBABILITY)
  );
}

function writeUpdate({ item, change, dueDate }, wording) {
  const format = new Intl.DateTimeFormat(wording.get('locale'), {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const status =
    dueDate?.date && change === 'moved'
      ? `${wording.get('newDate')} ${format.format(new Date(dueDate.date))}`
      : wording.get(change);
  return `${item.number} ${item.title.replace(/\.$/, '')}: ${status}`;
}

function writeProposal({ action }, { lexicon, formatAction }) {
  const complement = action.complement.slice(
    0,
    action.complement.findLastIndex(({ terms }) => terms?.length > 0) + 1,
  );
  return `${lexicon.maps.wording.get('proposal')}: ${formatAction({ ...action, complement })}`;
}

function writeFact({ label, parts }, context) {
  const [{ sentence }] = parts;
  const tokens = parts.flatMap(({ tokens: [first, ...rest] }, index) => [
    ...(index > 0 ? [createToken(';')] : []),
    index > 0 ? context.language.toMidSentence(first, 0, [first, ...rest]) : first,
    ...rest,
  ]);
  const statement = writeStatement(tokens, sentence.speaker, context);
  if (label)
    return `${capitalizeText(formatLabel(label.extendedTokens, context.language))}: ${statement}`;
  const { name } = getSpeakerParty(sentence.speaker, context.parties);
  return isContested(sentence, context) && !context.isMonologue && !statement.includes(name)
    ? `${name} ${context.language.lexicon.maps.reportWording.get('statement')}: ${statement}`
    : statement;
}

function writeOutcome({ kind, text }, { language }) {
  return `${language.lexicon.maps.wording.get(kind)} – ${text}`;
}

/** What a line says is not repeated, nor why its date was corrected. The facts that led to it are. */
function isStated(sentence, lines) {
  const explainsCorrection = ({ correction }) =>
    correction?.turnIndex === sentence.turnIndex &&
    Math.abs(correction.index - sentence.index) <= EXPLANATION_DISTANCE;
  const isFinding =
    getProbability(sentence, 'report') >= LIKELY_PROBABILITY || reportsDefect(sentence);
  return lines.some(
    (line) =>
      line.statement === sentence ||
      explainsCorrection(line) ||
      (line.sources.includes(sentence) &&
        !isFinding &&
        getProbability(sentence, 'decide', ...TASK_LABELS) > MIN_OUTCOME_PROBABILITY) ||
      (line.sentences.includes(sentence) && (line.isCommand || !isFinding)),
  );
}

/** The decision that an objection refers to without naming it: "That's a variation." */
function findOpposedDecision(objection, lines) {
  const maxSiteNounCount = hasCue(objection, 'notice') ? 1 : 0;
  if (objection.siteNounCount > maxSiteNounCount) return undefined;
  const lookahead = hasCue(objection, 'condition') ? CONDITION_LOOKAHEAD : 0;
  return lines.find(
    ({ kind, sentences }) =>
      kind === 'decision' &&
      sentences[0].index <= objection.index + lookahead &&
      objection.index - sentences.at(-1).index <= ANTECEDENT_DISTANCE,
  );
}

function writeSentence(sentence, { facts, lines, ownLines }, context) {
  if (isObjection(sentence, context)) {
    const decision = findOpposedDecision(sentence, ownLines);
    return [decision && writeOutcome(decision, context), writeObjection(sentence, context)];
  }
  const fact = facts.find(({ parts }) => parts.some((part) => part.sentence === sentence));
  if (fact) return fact.parts[0].sentence === sentence ? [writeFact(fact, context)] : [];
  if (isStated(sentence, lines)) return [];
  if (explainsObjection(sentence, context))
    return [writeStatement(toReportStyle(sentence, context), sentence.speaker, context)];
  return isRejectedProposal(sentence, context) ? [writeProposal(sentence, context.language)] : [];
}

/**
 * Writes a topic's report in the order spoken: earlier items, facts, objections, what was turned
 * down. Where nothing was said besides the topic's outcome, the report is that outcome.
 */
export function writeReport(sentences, lines, context) {
  const { wording } = context.language.lexicon.maps;
  const ownLines = lines.filter((line) => sentences.includes(line.sentences[0]));
  const facts = selectFacts(
    sentences.filter((sentence) => !isStated(sentence, lines) && !isObjection(sentence, context)),
    context,
  );
  const report = sentences
    .flatMap((sentence) => [
      ...ownLines
        .filter((line) => line.item && line.sentences[0] === sentence)
        .map((update) => writeUpdate(update, wording)),
      ...writeSentence(sentence, { facts, lines, ownLines }, context),
    ])
    .filter(Boolean);
  const outcome = ownLines.find(({ kind }) => kind === 'decision') ?? ownLines[0];
  const hasOnlyProposals = report.every((text) => text.startsWith(wording.get('proposal')));
  const texts =
    hasOnlyProposals && outcome ? [writeOutcome(outcome, context), ...report] : listUnique(report);
  return texts.map((text) => (text.endsWith('.') ? text : `${text}.`)).join(' ');
}
