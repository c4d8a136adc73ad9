import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { SelectField } from '../../components/SelectField.jsx';
import {
  detectColumns,
  IMPORT_FIELD_NAMES,
  MAX_HEADER_SEARCH_ROWS,
} from '../../spreadsheets/itemColumns.js';
import { formatRow } from '../../spreadsheets/itemRows.js';

const MAX_SAMPLE_LENGTH = 70;

const truncateSample = (text) =>
  text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;

/** Lets the user correct which of `rows` is the header, and which of `columns` fills each field. */
export function ColumnSheet({ rows, columns, mapping, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const headerOptions = [
    { value: 0, label: t('handover.import.noHeader') },
    ...rows.slice(0, MAX_HEADER_SEARCH_ROWS).map((row) => ({
      value: row.rowNumber,
      label: t('handover.import.row', { rowNumber: row.rowNumber }),
      description: truncateSample(formatRow(row)),
    })),
  ];
  const columnOptions = [
    { value: null, label: t('handover.import.noColumn') },
    ...columns.map(({ columnIndex, label, sample }) => ({
      value: columnIndex,
      label,
      description: truncateSample(sample),
    })),
  ];

  function selectHeaderRow(headerRowNumber) {
    const detectedColumns = detectColumns(
      rows.find(({ rowNumber }) => rowNumber === headerRowNumber),
    );
    onChange({ headerRowNumber, columns: { ...mapping.columns, ...detectedColumns } });
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('handover.import.columns')}
      footer={<Button label={t('handover.import.showPreview')} onPress={sheetProps.onClose} />}
    >
      <SelectField
        label={t('handover.import.headerRow')}
        options={headerOptions}
        value={mapping.headerRowNumber}
        onValueChange={selectHeaderRow}
      />
      {IMPORT_FIELD_NAMES.map((fieldName) => (
        <SelectField
          key={fieldName}
          label={t(`handover.import.fields.${fieldName}`)}
          options={columnOptions}
          value={mapping.columns[fieldName] ?? null}
          onValueChange={(columnIndex) =>
            onChange({ columns: { ...mapping.columns, [fieldName]: columnIndex } })
          }
        />
      ))}
    </BottomSheet>
  );
}
