/** The tags of the annotated diaries, by their marks in engine/corpus/diaries. */
export const TAGS_BY_MARK = {
  t: 'temperature',
  l: 'lowTemperature',
  c: 'crew',
  'n<': 'countAfterCrew',
  'n>': 'countBeforeCrew',
  'n+': 'addedCount',
  'n=': 'sharedCount',
  s: 'startTime',
  e: 'endTime',
  x: 'otherFirm',
};

/** `crewContinued` marks the later words of a crew's name. */
export const TAGS = ['none', 'crewContinued', ...Object.values(TAGS_BY_MARK)];
