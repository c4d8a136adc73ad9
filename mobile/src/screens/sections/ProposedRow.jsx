import { useRecordChanges } from '../minutes/useRecordChanges.js';
import { Proposal } from './fields/Proposal.jsx';
import { ListRow } from './ListRow.jsx';

/** A drafted row of a list, which can be corrected or removed before it is confirmed. */
export function ProposedRow({ section, cells, language }) {
  const { updateFields } = useRecordChanges();

  // A cell's `value` may lack the last keystrokes, so only the flag is written.
  function confirmRow() {
    for (const { id } of cells.filter(({ isProposed }) => isProposed)) {
      updateFields('sectionValue', id, { isProposed: false });
    }
  }

  return (
    <Proposal label={cells[0].value} isLabelHidden onConfirm={confirmRow}>
      <ListRow section={section} cells={cells} language={language} />
    </Proposal>
  );
}
