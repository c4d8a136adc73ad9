import { formatFieldValue } from '@chalkline/domain/fieldKinds';
import { getLabels } from '@chalkline/domain/pdf/labels';
import { View } from 'react-native';
import { DateField, TimeField } from '../../../components/DateFields.jsx';
import { Text } from '../../../components/Text.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { useDevice } from '../../../store/deviceContext.js';
import { IGNORE_RESULT } from '../../../store/recordHooks.js';
import { useSaveSectionValueMutation } from '../../../store/sections.js';
import { ChoiceField } from './ChoiceField.jsx';
import { Proposal } from './Proposal.jsx';
import { TypedField } from './TypedField.jsx';

function ComputedValue({ label, text }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-1">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <Text variant="label" color={text ? 'foreground' : 'muted'}>
        {text || '–'}
      </Text>
    </View>
  );
}

/** Edits one `cell` with the control for the kind of its `field`. */
export function SectionField({ field, cell, language, ...frameProps }) {
  const { haptics } = useDevice();
  const { reportFailure } = useMessages();
  const [saveSectionValue] = useSaveSectionValueMutation(IGNORE_RESULT);
  const text = formatFieldValue(field, cell.value, { language, labels: getLabels(language) });

  function saveValue(value) {
    haptics.playSelection();
    reportFailure(saveSectionValue({ cell, value: value ?? '' }));
  }

  if (field.compute) return <ComputedValue label={frameProps.label} text={text} />;
  if (cell.isProposed) {
    return (
      <Proposal
        {...frameProps}
        onConfirm={() => saveValue(cell.value)}
        onReject={() => saveValue('')}
      >
        <Text weight="medium">{text}</Text>
      </Proposal>
    );
  }

  const pickerProps = { ...frameProps, value: cell.value || null, onValueChange: saveValue };
  switch (field.kind) {
    case 'choice':
      return <ChoiceField {...pickerProps} options={field.options} language={language} />;
    case 'date':
      return <DateField {...pickerProps} isClearable />;
    case 'time':
      return <TimeField {...pickerProps} icon={null} placeholder="––:––" isClearable />;
    default:
      return <TypedField {...frameProps} field={field} cell={cell} />;
  }
}
