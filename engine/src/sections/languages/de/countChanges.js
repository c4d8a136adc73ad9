export const earlierInDay = 'morgens|früh|vormittags?|anfangs|zuerst|bis mittag';
export const laterInDay =
  'ab (?:dem )?~mittags?|ab \\d+ uhr|nach (?:dem|der) (?:mittag~|frühstück~|pause)|am nachmittag|nachmittags|später';
export const nextStep = 'dann|danach';
export const incrementPrefix = 'weitere|zusätzliche?|noch ?mal';
export const joining =
  '(?:da|hin)zu(?:gekommen|gestoßen)?|verstärk~|(?:auch|noch) (?:mit )?dabei|nachgekommen|vergessen|zweite kolonne';
export const sumPrefix =
  '(?:also|macht|somit|damit|dann|zusammen|insgesamt)(?: (?:waren|sind) (?:es|sie|die))?(?: dann)?(?: mit)?';
export const laterCountPrefix = `(?:${laterInDay})(?: (?:waren|sind) (?:es|sie|die))?(?: dann| sogar)*(?: mit| auf)?|aufgestockt auf`;
// What may follow a number of people that has no noun.
export const bareCountSuffix = `${laterInDay}|${joining}|kamen|sind|aufgestockt|geschickt|a[mn]|i[mn]|auf|beim?|für|zum|von|und|also|die|weil|da|insgesamt|heute`;
