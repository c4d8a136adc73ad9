import { getSpeakerParty } from '../sentences/attendees.js';
import { capitalizeText, joinTokens } from '../text/tokens.js';

/** Writes spoken words in the third person: "we" is the speaker's firm where that is known. */
export function writeStatement(tokens, speaker, { language, parties }) {
  const { name, company } = getSpeakerParty(speaker, parties);
  return capitalizeText(
    joinTokens(language.toThirdPerson(tokens, (isGroup) => (isGroup && company) || name)),
  );
}
