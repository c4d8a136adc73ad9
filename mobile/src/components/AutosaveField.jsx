import { ENTITIES } from '@chalkline/domain/entities';
import { restoreSpeakerLabels } from '@chalkline/domain/speakerEdits';
import { NO_SPEAKERS, resolveSpeakerLabels } from '@chalkline/domain/speakers';
import { clsx } from 'clsx';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTranslateError } from '../i18n/useTranslateError.js';
import { useGetSpeakerNamesQuery } from '../store/speakerNames.js';
import { FieldConflicts } from './FieldConflicts.jsx';
import { getMaxLength, parseFieldText } from './parseFieldText.js';
import { TextField } from './TextField.jsx';
import { useAutosave } from './useAutosave.js';

const selectSpeakers = ({ data }) => data ?? NO_SPEAKERS;

const RecordField = memo(function RecordField({
  as: Field = TextField,
  entityName,
  recordId,
  minutesId,
  fieldName,
  storedValue,
  error,
  warning,
  onBlur,
  onSave,
  className,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const field = ENTITIES[entityName].fields[fieldName];
  const { scheduleSave, flushEdit, isSaved, saveError } = useAutosave({
    entityName,
    id: recordId,
    fieldName,
    onSave,
  });
  const { speakerNames, language } = useGetSpeakerNamesQuery(minutesId, {
    skip: !minutesId,
    selectFromResult: selectSpeakers,
  });
  const formatValue = (value) => resolveSpeakerLabels(String(value ?? ''), speakerNames, language);

  // The typed `text`, its last valid `value` and its `error`. It is shown until `storedValue` equals
  // it, so neither a slow save nor an incoming change moves the text under the cursor.
  const [draft, setDraft] = useState(null);
  if (draft && isSaved && draft.value === storedValue && draft.text === formatValue(storedValue)) {
    setDraft(null);
  }
  // Labels are traced from the text before this edit, since a keystroke can split a name briefly.
  const textBeforeEditRef = useRef(null);

  function handleTextChange(text) {
    const seenValue = draft ? draft.value : storedValue;
    textBeforeEditRef.current ??= String(seenValue ?? '');
    const storedText = textBeforeEditRef.current;
    const labelledText = restoreSpeakerLabels({
      storedText,
      editedText: text,
      speakerNames,
      language,
    });
    const result = parseFieldText(field, labelledText, t);
    setDraft({ text, value: seenValue, ...result });
    if (!result.error) scheduleSave(result.value, seenValue);
  }

  function handleBlur(event) {
    textBeforeEditRef.current = null;
    setDraft((current) =>
      current && !current.error ? { ...current, text: formatValue(current.value) } : current,
    );
    flushEdit();
    onBlur?.(event);
  }

  const text = draft ? draft.text : formatValue(storedValue);
  const maxLength = getMaxLength(field);
  const lengthWarning =
    text.length >= maxLength && t('common.validation.tooLong', { maximum: maxLength });

  return (
    <View className={clsx('gap-2', className)}>
      <Field
        maxLength={maxLength}
        inputMode={field.type === 'number' ? 'numeric' : undefined}
        {...fieldProps}
        value={text}
        onValueChange={handleTextChange}
        onBlur={handleBlur}
        error={draft?.error || (saveError && translateError(saveError)) || error}
        warning={lengthWarning || warning}
      />
      <FieldConflicts recordId={recordId} fieldName={fieldName} formatValue={formatValue} />
    </View>
  );
});

/**
 * Edits the text or number `fieldName` of `record`, and saves it as it is typed. Speaker labels are
 * shown as names and stored as labels. Other props go to the field component `as`, a TextField.
 */
export function AutosaveField({ record, fieldName, ...fieldProps }) {
  // Only primitives are passed on, so that a save does not re-render the record's other fields.
  return (
    <RecordField
      key={`${record.id}/${fieldName}`}
      recordId={record.id}
      minutesId={record.minutesId}
      fieldName={fieldName}
      storedValue={record[fieldName]}
      {...fieldProps}
    />
  );
}
