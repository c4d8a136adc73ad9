import { useMemo } from 'react';
import { MeetingItemCard } from '../../openItems/MeetingItemCard.jsx';
import { ReportedObjections } from '../../series/ReportedObjections.jsx';
import { UpdateProposalCard } from '../../series/UpdateProposalCard.jsx';
import { useMinutesRecord } from '../recordHooks.js';
import { useDocument } from './documentContext.js';
import { LineMenuButton } from './LineMenuButton.jsx';

// Rows whose content belongs to another feature.

export function OpenItemRow({ id, isNew }) {
  const { minutesId } = useDocument();
  const menuButton = useMemo(() => <LineMenuButton entityName="openItem" id={id} />, [id]);
  return (
    <MeetingItemCard
      openItemId={id}
      minutesId={minutesId}
      autoFocus={isNew}
      trailing={menuButton}
    />
  );
}

export function UpdateRow({ id }) {
  const suggestion = useMinutesRecord('suggestion', useDocument().minutesId, id);
  return suggestion ? <UpdateProposalCard suggestion={suggestion} /> : null;
}

export function SectionsRow() {
  const { minutesId } = useDocument();
  return <ReportedObjections minutesId={minutesId} />;
}

export function AttachmentsRow() {
  return null;
}
