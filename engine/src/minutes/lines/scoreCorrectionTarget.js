import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { weighFeatures } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getNounTerms, getTerms, includesTerm } from '../text/terms.js';

const NEARBY_DISTANCE = 7;
const MAX_TITLE_OVERLAP = 1.5;
const PROMISER_BONUS = 0.8;
const OTHER_SPEAKER_PENALTY = 0.3;
const UNDATED_PENALTY = 0.5;

const REFERENCE_WEIGHTS = {
  titleOverlap: 1.5,
  hasRelatedTerm: 1,
  namesOldDate: 1.2,
  namesOwner: 0.7,
  isNearby: 1.1,
};

/** In a list such as "Resin Thursday, and I'll see the creamery", a date concerns only its own clause. */
function getDatedTerms(sentence) {
  const { tokens, terms, dueDate } = sentence;
  if (!dueDate || hasCue(sentence, 'correction', 'supersededDate', 'negation')) return terms;
  const clause = tokens.filter(({ clauseIndex }) => clauseIndex === dueDate.clauseIndex);
  return getNounTerms(clause).length > 0 ? getTerms(clause) : terms;
}

/** How strongly the date correction in `leadIn` refers to `line`. */
export function scoreCorrectionTarget(line, leadIn, parties) {
  const sentence = leadIn.at(-1);
  const lastIndex = Math.max(line.sentences.at(-1).index, line.correction?.index ?? 0);
  const remarks = leadIn.filter(({ index }) => index > lastIndex);
  const countShared = (terms) =>
    terms.filter((term) => remarks.some((remark) => includesTerm(getDatedTerms(remark), term)))
      .length;
  const hasToken = (isMatch) => remarks.some(({ tokens }) => tokens.some(isMatch));
  const reference = weighFeatures(
    {
      titleOverlap: Math.min(
        countShared(line.terms) + countShared(line.verbTerms),
        MAX_TITLE_OVERLAP,
      ),
      hasRelatedTerm: countShared(line.relatedTerms) > 0,
      namesOldDate: hasToken(
        (token) => token !== sentence.dueDate && token.date && token.date === line.dueDate?.date,
      ),
      namesOwner: hasToken(({ party }) => isSameParty(party, line.owner)),
      isNearby:
        sentence.index - lastIndex <= NEARBY_DISTANCE &&
        remarks.every(({ siteNounCount }) => siteNounCount === 0),
    },
    REFERENCE_WEIGHTS,
  );
  const isByPromiser =
    line.sentences.find(({ dueDate }) => dueDate)?.speaker === sentence.speaker ||
    isSameParty(getSpeakerParty(sentence.speaker, parties), line.owner);
  const speakerScore = reference > 0 && isByPromiser ? PROMISER_BONUS : -OTHER_SPEAKER_PENALTY;
  return reference + speakerScore - (line.dueDate ? 0 : UNDATED_PENALTY);
}
