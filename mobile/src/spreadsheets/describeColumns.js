import { splitAtHeader } from './itemRows.js';
import { SheetJs } from './sheetJs.js';

/** Lists `{ columnIndex, letter, heading, sample }` for each column with a heading or a value. */
export function describeColumns(rows, headerRowNumber) {
  const { headerRow, dataRows } = splitAtHeader(rows, headerRowNumber);
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const getText = (row) => row?.cells[columnIndex]?.text ?? '';
    return {
      columnIndex,
      letter: SheetJs.utils.encode_col(columnIndex),
      heading: getText(headerRow),
      sample: getText(dataRows.find(getText)),
    };
  }).filter(({ heading, sample }) => heading || sample);
}
