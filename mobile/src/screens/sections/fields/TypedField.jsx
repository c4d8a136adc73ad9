import { isWellFormed } from '@chalkline/domain/fieldKinds';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AutosaveField } from '../../../components/AutosaveField.jsx';
import { Text } from '../../../components/Text.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { IGNORE_RESULT } from '../../../store/recordHooks.js';
import { useEnsureSectionValueMutation } from '../../../store/sections.js';

function Unit({ kind }) {
  const { t } = useTranslation();
  return (
    <Text color="muted" className="pr-4">
      {t(`sections.units.${kind}`)}
    </Text>
  );
}

const INPUT_PROPS = {
  text: { multiline: true, submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' },
  paragraphs: { multiline: true, textVariant: 'body' },
  count: { inputMode: 'numeric', textAlign: 'right', selectTextOnFocus: true },
  months: { inputMode: 'numeric', trailing: <Unit kind="months" /> },
  temperature: {
    // The number pads of iOS have no minus sign.
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    autoCorrect: false,
    trailing: <Unit kind="temperature" />,
  },
};

/** A field that is saved as it is typed. Its record is created when it is first focused. */
export function TypedField({ field, cell, ...fieldProps }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const [ensureValue] = useEnsureSectionValueMutation(IGNORE_RESULT);
  const handleFocus = useLatestCallback(() => reportFailure(ensureValue(cell)));
  const { trailing, ...inputProps } = INPUT_PROPS[field.kind];
  const hasOwnUnit = /[a-z°]/i.test(cell.value);
  return (
    <AutosaveField
      entityName="sectionValue"
      record={cell}
      fieldName="value"
      placeholder={field.kind === 'paragraphs' ? t('sections.placeholder') : undefined}
      warning={!isWellFormed(field, cell.value) && t('common.validation.number')}
      trailing={!hasOwnUnit && trailing}
      onFocus={handleFocus}
      {...inputProps}
      {...fieldProps}
    />
  );
}
