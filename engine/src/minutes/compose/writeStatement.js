import { getSpeakerParty } from '../sentences/attendees.js';
import { capitalizeText, joinTokens } from '../text/tokens.js';

/** Writes spoken words in the third person: "we" is the speaker's firm where that is known. */
export function writeClause(tokens, speaker, { language, parties, isAboutSite }) {
  const { name, company } = getSpeakerParty(speaker, parties);
  // On site each speaker stands for a firm. Elsewhere "we" is everyone at the table.
  const group = company || (isAboutSite ? name : language.lexicon.maps.wording.get('group'));
  return joinTokens(language.toThirdPerson(tokens, (isGroup) => (isGroup ? group : name)));
}

export function writeStatement(tokens, speaker, context) {
  return capitalizeText(writeClause(tokens, speaker, context));
}
