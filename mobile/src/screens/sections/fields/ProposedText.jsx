import { useRecordChanges } from '../../minutes/useRecordChanges.js';
import { Proposal } from './Proposal.jsx';
import { TypedField } from './TypedField.jsx';

/** A drafted text, which can be corrected before it is confirmed. */
export function ProposedText({ field, cell, label }) {
  const { updateFields } = useRecordChanges();
  // `cell.value` may lack the last keystrokes, so only the flag is written.
  const confirmText = () => updateFields('sectionValue', cell.id, { isProposed: false });

  return (
    <Proposal label={label} isLabelHidden onConfirm={confirmText}>
      <TypedField
        field={field}
        cell={cell}
        label={label}
        isLabelHidden
        isInline
        className="-mb-2 -mt-1"
      />
    </Proposal>
  );
}
