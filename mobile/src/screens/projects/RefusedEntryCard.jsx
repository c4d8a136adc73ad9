import { ENTITIES } from '@chalkline/domain/entities';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useSheet } from '../../components/useSheet.js';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { useGetRecordQuery } from '../../store/records.js';
import { useDiscardEntryMutation, useRetryEntryMutation } from '../../store/syncStatus.js';
import { QuotedText } from './QuotedText.jsx';

function listTexts(entityName, fields) {
  return Object.entries(fields)
    .filter(([name, value]) => value && ENTITIES[entityName].fields[name]?.type === 'text')
    .map(([, value]) => value);
}

export function RefusedEntryCard({ entry }) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const { reportFailure } = useMessages();
  const [retryEntry, { isLoading: isRetrying }] = useRetryEntryMutation();
  const [discardEntry] = useDiscardEntryMutation();
  const discardSheet = useSheet();
  const { entityName, recordId, operation, fields } = entry;
  const { data: record } = useGetRecordQuery({ entityName, id: recordId });
  const [recordTitle] = listTexts(entityName, record ?? {});
  const typedText = listTexts(entityName, fields).join('\n') || recordTitle;
  const recordName = t(`projects.entities.${entityName}`);

  return (
    <Card contentClassName="gap-3 p-4">
      <Pill tone="danger" label={t('projects.refused.status')} />
      <View className="gap-1">
        <Text variant="label">{t(`projects.operations.${operation}`, { recordName })}</Text>
        <Text variant="caption" color="muted">
          {translateError({ code: entry.errorCode, details: entry.errorDetails })}
        </Text>
      </View>
      {Boolean(typedText) && <QuotedText label={t('projects.refused.text')} text={typedText} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="plainDanger"
          size="small"
          className="grow"
          label={t('common.discard')}
          onPress={discardSheet.openSheet}
        />
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={() => reportFailure(retryEntry(entry.id))}
        />
      </View>
      <ConfirmSheet
        {...discardSheet.props}
        title={t('projects.refused.discardTitle')}
        message={t(
          operation === 'create'
            ? 'projects.refused.discardCreate'
            : 'projects.refused.discardChange',
        )}
        confirmLabel={t('projects.refused.discardAction')}
        isDestructive
        onConfirm={() => reportFailure(discardEntry(entry.id))}
      />
    </Card>
  );
}
