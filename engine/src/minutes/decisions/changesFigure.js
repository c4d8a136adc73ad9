import { isDate } from '../text/tokens.js';

const listNumbers = ({ tokens }) =>
  tokens.filter(({ pos }) => pos === 'NUM').map(({ norm }) => norm);
const listDates = ({ tokens }) => tokens.filter(isDate).flatMap(({ date }) => date ?? []);

const hasOwnValue = (values, others) => values.some((value) => !others.includes(value));

/** Whether a later sentence has another number or date in place of one of the earlier sentence. */
export function changesFigure(earlier, later) {
  return [listNumbers, listDates].some((listValues) => {
    const [earlierValues, laterValues] = [earlier, later].map(listValues);
    return hasOwnValue(earlierValues, laterValues) && hasOwnValue(laterValues, earlierValues);
  });
}
