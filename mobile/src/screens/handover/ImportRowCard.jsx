import { joinParts } from '@chalkline/domain/text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { Detail } from '../../components/Detail.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useDateFormatters } from '../../i18n/useDateFormatters.js';
import { formatOwner } from '../openItems/formatOwner.js';

function RowIssue({ rowNumber, issue: { code, fieldName, ...values }, color }) {
  const { t } = useTranslation();
  const field = fieldName && t(`handover.import.fields.${fieldName}`);
  const text = t(`handover.import.issues.${code}`, { ...values, rowNumber, field });
  return <Detail icon={TriangleAlert} color={color} text={text} numberOfLines={6} />;
}

function ItemPreview({ item: { number, title, owner, firm, location, dueDate, isDone } }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const details = joinParts(formatOwner({ ownerName: owner, firm }), location);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text
          variant={number ? 'label' : 'caption'}
          color={number ? 'accentText' : 'muted'}
          className="grow"
        >
          {number ?? t('handover.import.newNumber')}
        </Text>
        {dueDate && <Pill label={t('openItems.dueOn', { date: formatDate(dueDate) })} />}
        {isDone && <Pill tone="success" label={t('openItems.statuses.done')} />}
      </View>
      <Text weight="medium" numberOfLines={4}>
        {title}
      </Text>
      {Boolean(details) && (
        <Text variant="caption" color="muted">
          {details}
        </Text>
      )}
    </>
  );
}

/** A row as the item that it becomes, or else as it stands in the file, with the reason. */
export function ImportRowCard({ row: { rowNumber, rowText, item, error, warnings } }) {
  return (
    <Card contentClassName="gap-1.5 px-4 py-3.5">
      {error ? (
        <Text color="muted" numberOfLines={2}>
          {rowText}
        </Text>
      ) : (
        <ItemPreview item={item} />
      )}
      {(error ? [error] : warnings).map((issue, index) => (
        <RowIssue
          key={index}
          rowNumber={rowNumber}
          issue={issue}
          color={error ? 'danger' : 'warning'}
        />
      ))}
    </Card>
  );
}
