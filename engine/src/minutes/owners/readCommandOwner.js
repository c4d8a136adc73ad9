import { getSpeakerParty, isPartyMention } from '../sentences/attendees.js';
import { findCue } from '../text/patterns.js';
import {
  capitalizeText,
  isCapitalized,
  isVerb,
  isWord,
  joinTokens,
  trimTokens,
} from '../text/tokens.js';
import { resolveActor } from './actors.js';

const MAX_OWNER_LENGTH = 4;

/** Reads "Gary" in "Action for Gary: …", whether or not the name is known or punctuated. */
function readFirstOwner(sentence, cue, { parties, language }) {
  const { tokens } = sentence;
  const last = tokens[cue.end - 1];
  if (last.party) return { owner: resolveActor(last, sentence, parties), end: cue.end };
  if (!language.lexicon.words.ownerPreposition.has(last.norm)) return { end: cue.end };
  const window = tokens.slice(cue.end, cue.end + MAX_OWNER_LENGTH);
  const length = window.findIndex(
    (token, index) =>
      index > 0 &&
      (!isWord(token) ||
        isVerb(token) ||
        ['PART', 'DATE', 'DET'].includes(token.pos) ||
        window[index - 1].party ||
        (!isCapitalized(token) && language.lexicon.words.taskVerb.has(token.norm))),
  );
  const spoken = length < 0 ? window : window.slice(0, length);
  // With no pause after it, a name takes a second noun only as in "Herr Kaya" or "Hale Roofing".
  const isDelimited =
    !tokens[cue.end + spoken.length] ||
    ['PUNCT', 'PART'].includes(tokens[cue.end + spoken.length].pos);
  const { honorific, firmWord } = language.lexicon.words;
  const isWholeName =
    isDelimited ||
    spoken.some(
      ({ norm, pos, kind }) => pos === 'DET' || kind || honorific.has(norm) || firmWord.has(norm),
    );
  const name = isWholeName ? spoken : spoken.slice(0, 1);
  const end = cue.end + name.length;
  const actor = name.findLast(isPartyMention);
  if (actor) return { owner: resolveActor(actor, sentence, parties), end };
  const party = parties.find(({ keywords }) => name.some(({ norm }) => keywords.includes(norm)));
  if (party) return { owner: { ...party, sentence }, end };
  if (language.lexicon.maps.laterPronoun.has(name[0]?.norm))
    return { owner: { ...getSpeakerParty(sentence.speaker, parties), sentence }, end };
  return {
    owner: {
      name: capitalizeText(joinTokens(trimTokens(name, ({ pos }) => pos === 'DET'))),
      sentence,
    },
    end,
  };
}

/** Reads one owner, or two that are joined: "Action for Gary and Pia: …". */
export function readCommandOwner(sentence, context) {
  const { owner, end } = readFirstOwner(sentence, findCue(sentence, 'taskCommand'), context);
  const [conjunction, name, separator] = sentence.tokens.slice(end);
  const hasSecondOwner =
    owner && conjunction?.pos === 'CCONJ' && isCapitalized(name) && separator?.pos === 'PUNCT';
  if (!hasSecondOwner) return { owner, end };
  const jointName = `${owner.name} ${conjunction.text} ${name.party?.name ?? name.text}`;
  return { owner: { name: jointName, sentence }, end: sentence.tokens.indexOf(separator) };
}
