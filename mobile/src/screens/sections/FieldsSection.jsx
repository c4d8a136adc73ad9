import { View } from 'react-native';
import { ProposedText } from './fields/ProposedText.jsx';
import { SectionField } from './fields/SectionField.jsx';
import { TypedField } from './fields/TypedField.jsx';
import { SectionCard } from './SectionCard.jsx';

// Two of these share a line where they fit.
const WIDTH_CLASSES = {
  temperature: 'min-w-28 flex-1',
  count: 'min-w-28 flex-1',
  time: 'min-w-36 flex-1',
};

/** A proposal's buttons need the whole line. */
const getWidthClass = ({ kind }, { isProposed }) =>
  (!isProposed && WIDTH_CLASSES[kind]) || 'w-full';

export function FieldsSection({ section, rows, language }) {
  const [cells] = rows;
  const [firstField] = section.fields;
  const cardProps = { section, rows, language };

  const isFreeText = section.fields.length === 1 && firstField.kind === 'paragraphs';
  if (isFreeText && cells[0].isProposed) {
    return (
      <SectionCard {...cardProps}>
        <ProposedText field={firstField} cell={cells[0]} label={section.label[language]} />
      </SectionCard>
    );
  }

  if (isFreeText) {
    return (
      <SectionCard {...cardProps} contentClassName="px-4 pb-2">
        <TypedField
          field={firstField}
          cell={cells[0]}
          label={section.label[language]}
          isLabelHidden
          isInline
          className="-mt-2"
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard {...cardProps}>
      <View className="flex-row flex-wrap gap-3">
        {section.fields.map((field, index) => (
          <View key={field.key} className={getWidthClass(field, cells[index])}>
            <SectionField
              field={field}
              cell={cells[index]}
              language={language}
              label={(field.label ?? section.label)[language]}
              isLabelHidden={!field.label}
            />
          </View>
        ))}
      </View>
    </SectionCard>
  );
}
