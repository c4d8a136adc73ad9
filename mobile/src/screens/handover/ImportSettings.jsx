import Columns from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { SelectField } from '../../components/SelectField.jsx';
import { useSheet } from '../../components/useSheet.js';
import { describeColumns } from '../../spreadsheets/describeColumns.js';
import { detectSheetMapping } from '../../spreadsheets/itemColumns.js';
import { ColumnSheet } from './ColumnSheet.jsx';

/** The file, its sheet and its columns, each of which the user can change. */
export function ImportSettings({ file: { name, sheets, mapping }, onPickFile, onChangeMapping }) {
  const { t } = useTranslation();
  const columnSheet = useSheet();
  const { sheetIndex, headerRowNumber } = mapping;
  const { rows } = sheets[sheetIndex];
  const columns = useMemo(
    () =>
      describeColumns(rows, headerRowNumber).map((column) => ({
        ...column,
        label: column.heading || t('handover.import.column', { letter: column.letter }),
      })),
    [rows, headerRowNumber, t],
  );
  const mappedIndexes = Object.values(mapping.columns);
  const unusedLabels = columns
    .filter(({ columnIndex, sample }) => sample && !mappedIndexes.includes(columnIndex))
    .map(({ label }) => label);

  return (
    <>
      <RowGroup>
        <Row
          icon={FileSpreadsheet}
          label={name}
          description={t('handover.import.changeFile')}
          onPress={onPickFile}
        />
        <Row
          icon={Columns}
          label={t('handover.import.columns')}
          value={
            headerRowNumber > 0 && t('handover.import.namedInRow', { rowNumber: headerRowNumber })
          }
          description={
            unusedLabels.length > 0
              ? t('handover.import.unusedColumns', { names: unusedLabels.join(', ') })
              : t('handover.import.allColumnsUsed')
          }
          onPress={columnSheet.openSheet}
        />
      </RowGroup>
      {sheets.length > 1 && (
        <SelectField
          label={t('handover.import.sheet')}
          hint={t('handover.import.sheetHint', { sheetCount: sheets.length })}
          options={sheets.map((sheet, index) => ({ value: index, label: sheet.name }))}
          value={sheetIndex}
          onValueChange={(index) => onChangeMapping(detectSheetMapping(sheets, index))}
        />
      )}
      <ColumnSheet
        {...columnSheet.props}
        rows={rows}
        columns={columns}
        mapping={mapping}
        onChange={onChangeMapping}
      />
    </>
  );
}
