export const earlierInDay =
  'morning|first thing|at first|to (?:start|begin)|(?:before|till|until) (?:lunch~|dinner~|break|noon|midday)';
export const laterInDay =
  '(?:after|from|by) (?:lunch~|dinner~|break|smoko|noon|midday|\\d+)|(?:in the|this|for the) afternoon|later';
export const nextStep = 'then';
export const incrementPrefix = 'another|a further|an (?:extra|additional)|joined by';
export const joining =
  'joined|(?:another|second) (?:gang|crew|team|squad)|came (?:over|across)|forg[eo]t~|(?:was|were) (?:there|in|with them) (?:too|as well)';
export const sumPrefix =
  '(?:so|ma(?:kes?|de|king)|call it|that is|(?:bring~|brought|tak~|took) (?:it|them)(?: up)? to)(?: it| they (?:were|had))?';
export const laterCountPrefix = `(?:and|then|they|but) (?:went up|rose|grew|increased|were up) to|(?<![\\p{L}\\d] )(?:going up|rising|increasing) to|(?:${laterInDay})(?: (?:they|there|it) (?:were|had|was))?`;
// What may follow a number of people that has no noun.
export const bareCountSuffix = `${laterInDay}|joined|came|arrived|turned up|showed up|started|in|on|at|from|for|and|so|who|they|because|when|altogether|all told|total|today`;
