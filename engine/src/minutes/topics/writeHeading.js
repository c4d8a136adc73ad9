import { formatLabel } from '../compose/findSubject.js';
import { isLabel } from '../sentences/findNounPhrases.js';
import { sortByDescending, sumBy } from '../text/collections.js';
import { hasCue } from '../text/patterns.js';
import { getTerms } from '../text/terms.js';
import { capitalizeText } from '../text/tokens.js';
import { findMainPhrase, MAX_HEADING_LENGTH } from './findMainPhrase.js';
import { readAnnouncement, readSpokenHeading } from './readAnnouncement.js';
import { listSubjects, weighSubjects } from './subjects.js';
import { getVocabulary } from './vocabulary.js';

const MIN_SUBJECT_WEIGHT = 1.4;
const MIN_ADDED_WEIGHT = 2.4;
const MIN_ADDED_SHARE = 0.3;
const MIN_DOMINANT_SHARE = 0.45;
const OPENING_LENGTH = 5;
const CLOSING_LENGTH = 8;
const MIN_OTHER_BUSINESS_POSITION = 0.7;
const INVITATION_DISTANCE = 3;
const MIN_EARLY_WEIGHT = 0.5;

/** The subjects that a passage mentions more than once, the most frequent first. */
function rankSubjects(passage, context) {
  const earlyWeights = weighSubjects(passage.slice(0, OPENING_LENGTH), context);
  const entries = [...weighSubjects(passage, context)];
  const totalWeight = sumBy(entries, ([, weight]) => weight);
  return sortByDescending(entries, ([, weight]) => weight)
    .filter(([, weight]) => weight >= MIN_SUBJECT_WEIGHT)
    .map(([subject, weight]) => ({
      subject,
      weight,
      share: weight / totalWeight,
      isEarly: earlyWeights.get(subject) > MIN_EARLY_WEIGHT,
    }));
}

const isDominant = ({ weight, share }) => weight >= MIN_ADDED_WEIGHT && share >= MIN_DOMINANT_SHARE;

function describePhrase(spokenTokens, context) {
  const { headingLead } = getVocabulary(context).words;
  const tokens =
    spokenTokens.length > 1 && headingLead.has(spokenTokens[0].norm)
      ? spokenTokens.slice(1)
      : spokenTokens;
  return {
    heading: capitalizeText(formatLabel(tokens, context.language)),
    headingTerms: getTerms(tokens.filter(({ isPlaceNoun }) => !isPlaceNoun)),
    hasLabel: tokens.some(isLabel),
    subjects: listSubjects(tokens, context),
  };
}

function describeSubject(subject, { language }) {
  return {
    heading: subject,
    headingTerms: subject.toLowerCase().split(' ').map(language.stemWord),
    subjects: [subject],
  };
}

/** Adds a subject that fills much of the passage: "Roof and scaffolding", "Block B: concrete". */
function addSubject(description, rankedSubjects, context) {
  const { maps, capitalizesNouns } = getVocabulary(context);
  const added = rankedSubjects.find(
    ({ subject, weight, share }) =>
      !description.subjects.includes(subject) &&
      weight >= MIN_ADDED_WEIGHT &&
      share >= MIN_ADDED_SHARE,
  );
  if (!added || context.meeting.type === 'acceptance') return description;
  const conjunction = ` ${maps.wording.get('conjunction')} `;
  const parts = [
    description.heading,
    capitalizesNouns ? added.subject : added.subject.toLowerCase(),
  ];
  const joiner = parts.some((part) => part.includes(conjunction)) ? '; ' : conjunction;
  const isPlace = description.subjects.length === 0 && (added.isEarly || description.isAnnounced);
  if (isPlace && added.share < MIN_DOMINANT_SHARE) return description;
  const heading = parts.join(isPlace ? ': ' : joiner);
  return heading.split(' ').length > MAX_HEADING_LENGTH ? description : { ...description, heading };
}

function describeMainSubject(passage, rankedSubjects, context) {
  const announcement = readAnnouncement(passage, context);
  const announced = announcement && describePhrase(announcement.tokens, context);
  const subject = rankedSubjects.find(({ isEarly }) => isEarly)?.subject;
  if (announced && (announcement.isPlain || !subject || announced.subjects.includes(subject)))
    return { ...announced, isAnnounced: announcement.isPlain };
  const dominant = rankedSubjects.find(isDominant);
  if (subject || dominant) return describeSubject(subject ?? dominant.subject, context);
  const tokens = findMainPhrase(passage, context);
  return tokens
    ? describePhrase(tokens, context)
    : describeSubject(context.language.lexicon.maps.wording.get('general'), context);
}

/** Whether a meeting ends on other business: the chair asks for it, or no one subject prevails. */
function isOtherBusiness(passage, { isAnnounced }, rankedSubjects, context) {
  const { sentences, isMonologue, isAboutSite, meeting } = context;
  const [{ index }] = passage;
  const isLast =
    sentences.length - passage.at(-1).index <= CLOSING_LENGTH &&
    index > MIN_OTHER_BUSINESS_POSITION * sentences.length;
  if (!isLast || isMonologue || meeting.type === 'acceptance') return false;
  const isInvited = sentences
    .slice(Math.max(0, index - INVITATION_DISTANCE), index + 1)
    .some((sentence) => hasCue(sentence, 'otherBusiness'));
  const isMixed =
    isAboutSite && !isAnnounced && passage.slice(1).some(({ opensSubtopic }) => opensSubtopic);
  return (isInvited || isMixed) && !rankedSubjects.some(isDominant);
}

/** Names a passage by what was announced, else by its trade, else by the thing most spoken of. */
export function writeHeading(passage, context) {
  const spoken = readSpokenHeading(passage, context);
  if (spoken) return { ...describePhrase(spoken, context), isAnnounced: true };
  const rankedSubjects = rankSubjects(passage, context);
  const description = describeMainSubject(passage, rankedSubjects, context);
  if (!isOtherBusiness(passage, description, rankedSubjects, context))
    return addSubject(description, rankedSubjects, context);
  const heading = getVocabulary(context).maps.wording.get('otherBusiness');
  return { ...describeSubject(heading, context), isAnnounced: true };
}
