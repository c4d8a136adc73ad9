import { getProbability, TASK_LABELS } from '../classifier/labels.js';
import { cleanTokens, isListenerPronoun } from '../compose/cleanTokens.js';
import { writeStatement } from '../compose/writeStatement.js';
import { isConditionalAssent } from '../decisions/linkExchanges.js';
import { getSpeakerParty } from '../sentences/attendees.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms } from '../text/terms.js';
import { capitalizeText, countWords, joinTokens } from '../text/tokens.js';
import { readFactTokens, selectFacts } from './selectFacts.js';

const MIN_CUED_OBJECTION_PROBABILITY = 0.15;
const MIN_OBJECTION_PROBABILITY = 0.65;
const MAX_OBJECTION_WORDS = 45;

function isObjection(sentence, { spontaneity }) {
  const probability = getProbability(sentence, 'object');
  if (sentence.isQuestion) return false;
  if (hasCue(sentence, 'formalObjection')) return true;
  if (isConditionalAssent(sentence) && sentence.nounTerms.length > 0 && spontaneity < 0.5)
    return true;
  if (hasCue(sentence, 'objection', 'notice'))
    return probability > MIN_CUED_OBJECTION_PROBABILITY + spontaneity / 2;
  return (
    probability > MIN_OBJECTION_PROBABILITY + spontaneity / 2 &&
    sentence.terms.length > 1 &&
    countWords(sentence.tokens) <= MAX_OBJECTION_WORDS
  );
}

/** The reason for an objection is reported with it, even if it is an "if". */
function explainsObjection(sentence, { sentences, language }) {
  const previous = sentences[sentence.index - 1];
  if (previous?.turnIndex !== sentence.turnIndex || !hasCue(previous, 'formalObjection'))
    return false;
  return (
    sentence.siteNounCount > 0 &&
    !sentence.isQuestion &&
    !sentence.tokens.some((token) => isListenerPronoun(token, language.lexicon))
  );
}

/** An objection names who raised it. Words addressed to someone are quoted, since "you" is not known. */
function writeObjection(sentence, context) {
  const { lexicon } = context.language;
  const tokens = cleanTokens(sentence.tokens, lexicon);
  const { name } = getSpeakerParty(sentence.speaker, context.parties);
  const kind =
    ['objection', 'notice', 'condition'].find((cueName) => hasCue(sentence, cueName)) ?? 'concern';
  const isAddressed = tokens.some((token) => isListenerPronoun(token, lexicon));
  const text = isAddressed
    ? `"${capitalizeText(joinTokens(tokens))}"`
    : writeStatement(tokens, sentence.speaker, context);
  return !isAddressed && (text.includes(name) || context.isMonologue)
    ? text
    : `${name} ${lexicon.maps.wording.get(kind)}: ${text}`;
}

function isRejectedProposal(sentence, { sentences, spontaneity }) {
  const isProposal =
    getProbability(sentence, 'propose') > 0.5 + spontaneity / 2 &&
    getNounTerms(sentence.action?.complement ?? []).length > 0;
  const replies = sentences.slice(sentence.index + 1, sentence.index + 4);
  return (
    isProposal &&
    !hasCue(sentence, 'negation') &&
    replies.some((reply) => getProbability(reply, 'reject') > 0.6)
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

/** Writes a topic's report in the order spoken: earlier items, facts, objections, what was turned down. */
export function writeReport(sentences, lines, context) {
  const { lexicon } = context.language;
  const { wording } = lexicon.maps;
  // What a line says is not repeated, but the facts that led to it are.
  const isStated = (sentence) =>
    lines.some(
      (line) =>
        [line.statement, line.correction].includes(sentence) ||
        (line.sources.includes(sentence) &&
          getProbability(sentence, 'decide', ...TASK_LABELS) > 0.7) ||
        (line.sentences.includes(sentence) &&
          (line.isCommand || getProbability(sentence, 'report') < 0.5)),
    );
  const facts = selectFacts(
    sentences.filter((sentence) => !isStated(sentence)),
    context,
  );
  return sentences
    .flatMap((sentence) => {
      const texts = lines
        .filter((line) => line.item && line.sentences[0] === sentence)
        .map((update) => writeUpdate(update, wording));
      if (isObjection(sentence, context)) texts.push(writeObjection(sentence, context));
      else if (
        facts.includes(sentence) ||
        (!isStated(sentence) && explainsObjection(sentence, context))
      )
        texts.push(writeStatement(readFactTokens(sentence, lexicon), sentence.speaker, context));
      else if (!isStated(sentence) && isRejectedProposal(sentence, context))
        texts.push(writeProposal(sentence, context.language));
      return texts;
    })
    .map((text) => (text.endsWith('.') ? text : `${text}.`))
    .join(' ');
}
