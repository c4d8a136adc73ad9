import { hasLikelyLabel } from '../../classifier/labels.js';
import { capitalizeText, joinTokens } from '../../text/tokens.js';
import { isClause, isColloquial, isDependent } from '../wording/contextDependence.js';
import { formatWording } from '../wording/formatWording.js';
import { joinStatements } from '../wording/joinStatements.js';
import { classifyObjection } from './classifyObjection.js';
import { readObjection } from './readObjection.js';
import { splitParts } from '../wording/splitParts.js';
import { writeAttribution, writeQuotation } from '../wording/writeAttribution.js';

const MAX_LOOKBACK = 3;
const OBJECTION_CUES = ['objection', 'notice', 'formalObjection'];

/** Whether an objection leaves unsaid what it is about: "That's a variation". */
function lacksSubject(sentence, lexicon) {
  const isCue = (index) =>
    sentence.cues.some(
      ({ name, start, end }) => OBJECTION_CUES.includes(name) && start <= index && index < end,
    );
  const hasNoun = sentence.tokens.some(
    ({ isSubjectNoun }, index) => isSubjectNoun && !isCue(index),
  );
  return !hasNoun || isDependent(readObjection(sentence, lexicon), lexicon);
}

function isSubstantial(sentence, lexicon) {
  return (
    sentence?.nounTerms.length > 0 &&
    !hasLikelyLabel(sentence, 'chat', 'question') &&
    !isColloquial(sentence.tokens, lexicon)
  );
}

/** The speaker's own `reasons` around an objection, and the line or words of others that it answers. */
function findBackground({ sentence, kind }, { reportedSentences, lines }, { sentences, language }) {
  const { lexicon } = language;
  if (!lacksSubject(sentence, lexicon)) return { reasons: [] };
  const findLine = (other) => lines.find((line) => !line.item && line.sentences.includes(other));
  const antecedent = sentences
    .slice(Math.max(0, sentence.index - MAX_LOOKBACK), sentence.index)
    .findLast(
      (other) =>
        reportedSentences.includes(other) || findLine(other) || isSubstantial(other, lexicon),
    );
  const reasons = [antecedent, sentences[sentence.index + 1]].filter(
    (other) =>
      isSubstantial(other, lexicon) &&
      other.turnIndex === sentence.turnIndex &&
      !reportedSentences.includes(other) &&
      hasLikelyLabel(other, 'report', 'object', 'reject', 'hypothetical') &&
      (other === antecedent || kind === 'objection'),
  );
  if (!antecedent || [...reasons, ...reportedSentences].includes(antecedent)) return { reasons };
  const isAnswered =
    hasLikelyLabel(antecedent, 'propose', 'decide') ||
    ((kind === 'objection' || sentence.nounTerms.length === 0) &&
      antecedent.index === sentence.index - 1);
  const quotation = formatWording(
    'quoted',
    { text: capitalizeText(joinTokens(readObjection(antecedent, lexicon))) },
    { language },
  );
  return { reasons, subject: findLine(antecedent)?.text ?? (isAnswered ? quotation : undefined) };
}

/** Names who raised an objection, and about what. Words that a report cannot use are quoted. */
export function writeObjection({ sentence, kind }, report, context) {
  const { lexicon } = context.language;
  const { reasons, subject } = findBackground({ sentence, kind }, report, context);
  const tokens = joinStatements(
    [sentence, ...reasons]
      .sort((first, second) => first.index - second.index)
      .map((part) => readObjection(part, lexicon)),
    context.language,
  );
  const isQuoted =
    kind === 'condition' ||
    isColloquial(tokens, lexicon) ||
    !isClause(splitParts(tokens, lexicon)[0]);
  const writeText = isQuoted ? writeQuotation : writeAttribution;
  const previous = context.sentences[sentence.index - 1];
  const isAddition =
    kind === 'concern' &&
    previous?.speaker === sentence.speaker &&
    classifyObjection(previous, context);
  const statement = writeText(isAddition ? 'addition' : kind, tokens, sentence.speaker, context);
  return subject ? formatWording('subject', { statement, subject }, context) : statement;
}
