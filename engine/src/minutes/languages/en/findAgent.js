import { isPartyMention } from '../../sentences/attendees.js';

const NOMINATIVE_PRONOUNS = ['i', 'we', 'he', 'she', 'they'];
const AGENT_PRONOUNS = [...NOMINATIVE_PRONOUNS, 'you', 'someone', 'somebody'];

export const isAgent = (token) => AGENT_PRONOUNS.includes(token.norm) || isPartyMention(token);

/** Who acts: the nearest person before the verb that no preposition governs. */
export function findAgent(tokens, verbIndex) {
  const agent = tokens.slice(0, verbIndex).findLast((token, index) => {
    const previous = tokens[index - 1];
    const isGoverned = previous?.pos === 'ADP' && !NOMINATIVE_PRONOUNS.includes(token.norm);
    return (isAgent(token) && !isGoverned) || previous?.norm === 'let';
  });
  return agent?.clauseIndex === tokens[verbIndex].clauseIndex ? agent : undefined;
}
