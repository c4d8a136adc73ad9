import { MAX_IMPORT_ROW_COUNT } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.jsx';
import { Card } from '../../components/Card.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { DATE_ORDERS, listDateCandidates } from '../../spreadsheets/cellDates.js';

function DateOrderQuestion({ cell, dateOrder, onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const options = listDateCandidates(cell).map((date, index) => ({
    value: DATE_ORDERS[index],
    label: formatDate(date),
  }));
  return (
    <Card isHighlighted={!dateOrder}>
      <SegmentedControl
        label={t('handover.import.dateQuestion', { value: cell.text })}
        hint={t('handover.import.dateHint')}
        options={options}
        value={dateOrder}
        onValueChange={onSelect}
      />
    </Card>
  );
}

/** What the user must know or decide before the rows of `preview` are imported. */
export function ImportNotices({ preview, dateOrder, onSelectDateOrder }) {
  const { t } = useTranslation();
  const { problem, ambiguousCell, knownRowCount, newRows } = preview;
  if (problem) {
    const message = t(`handover.import.problems.${problem}`, { maxRowCount: MAX_IMPORT_ROW_COUNT });
    return <Banner tone="warning" message={message} />;
  }
  return (
    <>
      {knownRowCount > 0 && (
        <Banner message={t('handover.import.knownRows', { count: knownRowCount })} />
      )}
      {ambiguousCell && newRows.length > 0 && (
        <DateOrderQuestion
          cell={ambiguousCell}
          dateOrder={dateOrder}
          onSelect={onSelectDateOrder}
        />
      )}
    </>
  );
}
