import { useTranslation } from 'react-i18next';
import { useListConflictsQuery } from '../store/conflicts.js';
import { Banner } from './Banner.jsx';
import { Text } from './Text.jsx';
import { useConflictActions } from './useConflictActions.js';

function ConflictBanner({ conflict, formatValue }) {
  const { t } = useTranslation();
  const { keepCurrentText, restoreText } = useConflictActions(conflict);
  return (
    <Banner
      tone="warning"
      title={t('projects.conflict.status')}
      action={{ label: t('projects.conflict.restore'), onPress: restoreText }}
      secondaryAction={{ label: t('projects.conflict.keep'), onPress: keepCurrentText }}
    >
      <Text variant="caption" color="muted">
        {t('projects.conflict.overwrittenText')}
      </Text>
      <Text selectable>{formatValue(conflict.text)}</Text>
    </Banner>
  );
}

/** Offers back the texts of one field that a concurrent edit overwrote, the latest first. */
export function FieldConflicts({ recordId, fieldName, formatValue }) {
  const isOfField = (conflict) =>
    conflict.recordId === recordId && conflict.fieldName === fieldName;
  const { conflict } = useListConflictsQuery(undefined, {
    selectFromResult: ({ data }) => ({ conflict: data?.find(isOfField) }),
  });
  return conflict ? <ConflictBanner conflict={conflict} formatValue={formatValue} /> : null;
}
