import { isVerb } from '../../text/tokens.js';
import { lexicon } from './lexicon.js';
import { conjugateThirdPerson } from './verbForms.js';

const { maps, words } = lexicon;

/** Replaces "I" and "we" with the name that `getName(isGroup)` gives, and later ones with "they". */
export function toThirdPerson(spokenTokens, getName) {
  const tokens = spokenTokens.map((token) => ({ ...token }));
  let isNamed = false;
  tokens.forEach((token, index) => {
    if (!maps.laterPronoun.has(token.norm)) return;
    const suffix = words.possessivePronoun.has(token.norm) ? "'s" : '';
    token.text = isNamed
      ? maps.laterPronoun.get(token.norm)
      : getName(words.groupPronoun.has(token.norm)) + suffix;
    const verb = tokens.slice(index + 1).find(({ pos, norm }) => pos !== 'ADV' && norm !== 'all');
    if (['i', 'we'].includes(token.norm) && isVerb(verb)) {
      const isPresent =
        (verb.form === 'base' && !maps.irregularParticiple.has(verb.norm)) ||
        maps.thirdPersonVerb.has(verb.norm);
      if (isNamed) verb.text = maps.pluralVerb.get(verb.norm) ?? verb.text;
      else if (isPresent) verb.text = conjugateThirdPerson(verb.norm);
    }
    isNamed = true;
  });
  // "Has got" is spoken English for "has".
  return tokens.filter(
    ({ norm }, index) =>
      !(norm === 'got' && tokens[index - 1]?.lemma === 'have' && tokens[index + 1]?.pos !== 'ADP'),
  );
}
