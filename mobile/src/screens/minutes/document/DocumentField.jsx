import { memo } from 'react';
import { AutosaveField } from '../../../components/AutosaveField.jsx';

/** A text of the document, edited in place. Return ends the edit, unless it `hasParagraphs`. */
export const DocumentField = memo(function DocumentField({
  hasParagraphs = false,
  isNew = false,
  ...fieldProps
}) {
  const { record, fieldName, label } = fieldProps;
  return (
    <AutosaveField
      isInline
      isLabelHidden
      multiline
      textVariant="body"
      placeholder={label}
      autoFocus={isNew && !record[fieldName]}
      submitBehavior={hasParagraphs ? 'newline' : 'blurAndSubmit'}
      enterKeyHint={hasParagraphs ? 'enter' : 'done'}
      {...fieldProps}
    />
  );
});
