import { isPersonalPronoun } from '../../compose/cleanTokens.js';
import { isPartyMention } from '../../sentences/attendees.js';
import { isNoun } from '../../text/tokens.js';
import { listCompoundHeads } from '../createClassLookup.js';
import { lexicon } from './lexicon.js';
import { getGender, getNounClass } from './wordClasses.js';

const { words } = lexicon;
const AGENT_PRONOUNS = ['ich', 'wir', 'du', 'man', 'er', 'jemand', 'irgendwer', 'einer', 'ihr'];
const NOMINATIVE_ARTICLES = ['der', 'die', 'das', 'unser', 'unsere'];

const isFirmNoun = (token) =>
  isNoun(token) &&
  !words.buildingWork.has(token.norm) &&
  listCompoundHeads(token.norm).some(
    (head) => words.firmPrefix.has(head) || words.institution.has(head),
  );

/** A noun that no list knows, as most surnames are. */
const mayBeName = (token) =>
  token?.kind === 'party' || (token?.isSubjectNoun && !token.isSiteNoun && !getNounClass(token));

/** Widens the noun at `index` to the whole name: "das Büro Wendt", "der Tischler Moser". */
function readName(clause, index) {
  const [previous, token, next, afterNext] = [-1, 0, 1, 2].map((offset) => clause[index + offset]);
  // In "dann macht das Huber", "das" is the object.
  const hasDeterminer =
    previous?.norm === 'das'
      ? index === 1 || getGender({ norm: token.norm.split(' ')[0] }) === 'neuter'
      : words.article.has(previous?.norm) || previous?.pos === 'DET';
  const startsPredicate =
    ['DET', 'NUM', 'PRON', 'AUX'].includes(afterNext?.pos) || afterNext?.form === 'thirdPerson';
  const endsSubject = startsPredicate && afterNext !== clause.at(-1);
  const hasSurname = isNoun(next)
    ? endsSubject || (!token.party && mayBeName(next))
    : !token.party && next?.party;
  const start = hasDeterminer || isFirmNoun(previous) ? index - 1 : index;
  return clause.slice(start, index + (hasSurname ? 2 : 1));
}

/** The subject of "die soll Dach Wedekind tauschen" and "der Franz soll die tauschen", by its position. */
function findUnlistedAgent(clause, finiteVerb) {
  const verbIndex = clause.indexOf(finiteVerb);
  const [before, after] = [clause.slice(0, verbIndex), clause.slice(verbIndex + 1)];
  const precedesObject =
    finiteVerb?.form === 'thirdPerson' &&
    after[0]?.pos === 'PRON' &&
    ['den', 'ihn'].includes(after[0].norm);
  if (precedesObject && before.length > 0 && before.every(isNoun)) return before;
  if (
    !['sollen', 'müssen', 'mögen'].includes(finiteVerb?.lemma) ||
    !after.some(({ pos }) => pos === 'VERB')
  )
    return [];
  if (before.length === 1 && before[0].pos === 'PRON') {
    const start = NOMINATIVE_ARTICLES.includes(after[0].norm) ? 1 : 0;
    const end = after.findIndex((token, index) => index >= start && !isNoun(token));
    return end > start ? after.slice(0, end) : [];
  }
  const name = before.filter(({ norm }) => !NOMINATIVE_ARTICLES.includes(norm));
  const hasPronounObject = after[0].pos === 'PRON' && words.anaphor.has(after[0].norm);
  const isName = hasPronounObject
    ? name.every(isNoun)
    : finiteVerb.lemma === 'sollen' && name.every(mayBeName);
  return name.length > 0 && isName ? before : [];
}

/** The tokens of the subject, if it is a person or firm. */
export function findAgentTokens(clause, finiteVerb) {
  const hasNoPreposition = (index) =>
    clause[index - (clause[index - 1]?.pos === 'DET' ? 2 : 1)]?.pos !== 'ADP';
  const pronouns = clause.filter((token, index) => token.pos === 'PRON' && hasNoPreposition(index));
  const pronoun =
    AGENT_PRONOUNS.map((word) => pronouns.find(({ norm }) => norm === word)).find(Boolean) ??
    pronouns.find(({ text }) => text === 'Sie');
  if (pronoun) return [pronoun];
  const isNominative = (index) =>
    hasNoPreposition(index) && !['den', 'dem'].includes(clause[index - 1]?.norm);
  const index = clause.findIndex(
    (token, position) => (isPartyMention(token) || isFirmNoun(token)) && isNominative(position),
  );
  if (index >= 0) return readName(clause, index);
  const unlistedAgent = findUnlistedAgent(clause, finiteVerb);
  if (unlistedAgent.length > 0) return unlistedAgent;
  // In "meine Jungs", the possessive shows who answers for the task, so it goes last.
  const crewIndex = clause.findIndex(
    ({ norm }, position) => position > 0 && words.crewNoun.has(norm) && hasNoPreposition(position),
  );
  if (crewIndex > 0 && isPersonalPronoun(clause[crewIndex - 1], lexicon))
    return [clause[crewIndex], clause[crewIndex - 1]];
  const candidates = finiteVerb?.form === 'base' ? ['die', 'sie'] : ['der', 'sie', 'die'];
  return pronouns
    .filter(({ norm }) => finiteVerb?.form !== 'firstPerson' && candidates.includes(norm))
    .slice(0, 1);
}
