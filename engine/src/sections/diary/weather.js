import { listUnique } from '../../minutes/text/collections.js';
import { capitalizeText } from '../../minutes/text/tokens.js';
import { containsCue, listCueMatches, replaceCues, startsWithCue } from '../text/cues.js';
import { listContentWords } from '../text/words.js';
import { extractExtremes, listTemperatures } from './temperatures.js';

const MAX_OTHER_WORDS = 2;

function listConditions({ todayText, siteNounCount }, hasTemperature, vocabulary) {
  const { condition, ambiguousCondition, conditionPrefix, conditionSuffix } = vocabulary;
  const phrase = `(?:(?:${conditionPrefix}) )*(?:${condition}|${ambiguousCondition})(?: (?:${condition}|${conditionSuffix}))*`;
  const otherWordCount = listContentWords(replaceCues(todayText, phrase, ''), vocabulary).length;
  const isAboutWeather =
    hasTemperature ||
    otherWordCount === 0 ||
    startsWithCue(todayText, vocabulary.wind) ||
    containsCue(todayText, vocabulary.weatherTopic) ||
    (containsCue(todayText, condition) &&
      (otherWordCount < MAX_OTHER_WORDS || siteNounCount === 0));
  return isAboutWeather ? listCueMatches(todayText, phrase).map(([text]) => text) : [];
}

export function extractWeather(section, context) {
  const { sentences, vocabulary } = context;
  const temperatures = listTemperatures(context);
  const conditions = sentences.flatMap((sentence) => {
    const hasTemperature = temperatures.some((reading) => reading.sentence === sentence);
    return listConditions(sentence, hasTemperature, vocabulary).map((text) => ({ text, sentence }));
  });
  const phrases = conditions.map(({ text }) =>
    vocabulary.hasCapitalNouns ? text : text.toLowerCase(),
  );
  return [
    {
      fieldKey: 'conditions',
      value: capitalizeText(listUnique(phrases).join(', ')),
      sentences: conditions.map(({ sentence }) => sentence),
    },
    ...extractExtremes(temperatures),
  ];
}
