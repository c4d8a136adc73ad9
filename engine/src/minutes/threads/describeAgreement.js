import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getProbability } from '../classifier/labels.js';
import { getSpeakerParty, isSameParty } from '../sentences/attendees.js';
import { getMaximum, sumBy } from '../text/collections.js';
import { getCoverage, getNounTerms, getTerms, includesTerm } from '../text/terms.js';

const MAX_OVERLAP = 1.5;
const MAX_SHIFT_DAYS = 7;

/** The terms that two lists share, each weighted by how rare it is in the meeting. */
export function measureOverlap(terms, otherTerms, { sentenceCountsByTerm }) {
  const shared = terms.filter((term) => includesTerm(otherTerms, term));
  const getRarity = (term) => Math.sqrt(2 / Math.max(2, sentenceCountsByTerm.get(term) ?? 0));
  return Math.min(MAX_OVERLAP, sumBy(shared, getRarity));
}

/** What a remark has in common with a thread, wherever in the meeting the two stand. */
export function describeAgreement(
  remark,
  { remarks, sentences, terms, leadInTerms, item },
  context,
) {
  const { sentence, leadIn, verb } = remark;
  const { dueDate, speaker } = sentence;
  const dates = sentences.flatMap((other) => other.dueDate?.date ?? []);
  const verbs = remarks.flatMap((other) => other.verb ?? []);
  const namedParties = remarks.flatMap(({ parties }) => parties).concat(item?.party ?? []);
  const involvedParties = [
    ...namedParties,
    ...sentences.map((other) => getSpeakerParty(other.speaker, context.parties)),
  ];
  const isInvolved = (party) => involvedParties.some((other) => isSameParty(party, other));
  const newLeadIn = leadIn.filter(({ index }) => index > sentences.at(-1).index);
  // A date without a noun is about whatever its speaker has just spoken of.
  const isBareDate = dueDate && sentence.nounTerms.length === 0;
  const ownLeadIn = newLeadIn.filter((other) => isBareDate && other.speaker === speaker);
  const tokens = [...ownLeadIn, sentence].flatMap((other) => other.tokens);
  const overlap = measureOverlap(getTerms(tokens), terms, context);
  const contextOverlap = measureOverlap(getNounTerms(tokens), leadInTerms, context);
  const otherDates = tokens.filter(({ date }) => date && date !== dueDate?.date);
  return {
    bias: 1,
    overlap,
    contextOverlap,
    coverage: getCoverage(sentence.nounTerms, terms),
    objectCoverage: getCoverage(remark.objectTerms, terms),
    leadInOverlap: measureOverlap(
      newLeadIn.flatMap((other) => other.terms),
      [...terms, ...leadInTerms],
      context,
    ),
    hasOnlyOtherNouns: getNounTerms(tokens).length > 0 && overlap + contextOverlap === 0,
    hasSameVerb: verbs.includes(verb),
    hasOtherVerb: Boolean(verb) && verbs.length > 0 && !verbs.includes(verb),
    givesFirstVerb: Boolean(verb) && verbs.length === 0,
    givesFirstDate: Boolean(dueDate) && dates.length === 0,
    hasSameDate: dates.includes(dueDate?.date),
    hasOtherDate: Boolean(dueDate) && dates.length > 0 && !dates.includes(dueDate.date),
    shiftsDate: dates.some(
      (date) =>
        date !== dueDate?.date &&
        Math.abs(differenceInCalendarDays(date, dueDate?.date)) <= MAX_SHIFT_DAYS,
    ),
    followsDate: !dueDate && dates.length > 0,
    namesOldDate: [...newLeadIn, sentence].some((other) =>
      other.tokens.some((token) => token !== dueDate && dates.includes(token.date)),
    ),
    namesForeignDate: otherDates.length > 0 && !otherDates.some(({ date }) => dates.includes(date)),
    takesOver: remark.isTakeover && speaker !== sentences.at(-1).speaker,
    namesParticipant: remark.parties.some(isInvolved),
    namesOtherParty: !remark.parties.every(isInvolved),
    isByOpener: sentences[0].speaker === speaker,
    isByOutsider: sentences.every((other) => other.speaker !== speaker),
    isByNamedParty: namedParties.some((party) =>
      isSameParty(party, getSpeakerParty(speaker, context.parties)),
    ),
    isByPromiser: getMaximum(
      sentences.filter((other) => other.speaker === speaker),
      (other) => getProbability(other, 'commit', 'accept', 'moved'),
    ),
  };
}
