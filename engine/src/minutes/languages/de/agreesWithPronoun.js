// "Das" and "es" are left out, since they mostly stand for a whole statement.
const PRONOUNS_BY_ARTICLE = { der: ['der', 'er'], die: ['die'] };

/** Whether the subject `pronoun` can stand for `phrase`, which then has to be in the nominative. */
export function agreesWithPronoun({ tokens: [article], preposition }, pronoun) {
  const isDative = article.norm === 'der' && Boolean(preposition);
  return !isDative && Boolean(PRONOUNS_BY_ARTICLE[article.norm]?.includes(pronoun.norm));
}
