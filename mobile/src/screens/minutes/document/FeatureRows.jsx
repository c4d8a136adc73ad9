import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../../../components/Section.jsx';
import { useMinutesRecord } from '../../../store/recordHooks.js';
import { AddAttachmentButton } from '../../attachments/AddAttachmentButton.jsx';
import { AttachmentGrid } from '../../attachments/AttachmentGrid.jsx';
import { AttachmentTiles } from '../../attachments/AttachmentTiles.jsx';
import { MeetingItemCard } from '../../openItems/MeetingItemCard.jsx';
import { FieldsSection } from '../../sections/FieldsSection.jsx';
import { ListSection } from '../../sections/ListSection.jsx';
import { SignaturesLink } from '../../sections/signatures/SignaturesLink.jsx';
import { useDefectsLabel } from '../../sections/useDefectsLabel.js';
import { useSections } from '../../sections/useSections.js';
import { ReportedObjections } from '../../series/ReportedObjections.jsx';
import { UpdateProposalCard } from '../../series/UpdateProposalCard.jsx';
import { useDocument } from './documentContext.js';
import { LineMenuButton } from './LineMenuButton.jsx';

// Rows whose content belongs to another feature.

export function OpenItemRow({ id, isNew }) {
  const { projectId, minutesId } = useDocument();
  const isDefect = Boolean(useDefectsLabel(minutesId));
  const buttons = useMemo(
    () => (
      <>
        {isDefect && (
          <AddAttachmentButton
            projectId={projectId}
            minutesId={minutesId}
            openItemId={id}
            isCompact
          />
        )}
        <LineMenuButton entityName="openItem" id={id} />
      </>
    ),
    [id, isDefect, minutesId, projectId],
  );
  return (
    <View className="gap-3">
      <MeetingItemCard openItemId={id} minutesId={minutesId} autoFocus={isNew} trailing={buttons} />
      {isDefect && <AttachmentTiles where={{ openItemId: id }} />}
    </View>
  );
}

export function UpdateRow({ id }) {
  const suggestion = useMinutesRecord('suggestion', useDocument().minutesId, id);
  return suggestion ? <UpdateProposalCard suggestion={suggestion} /> : null;
}

export function ObjectionsRow() {
  return <ReportedObjections minutesId={useDocument().minutesId} />;
}

/** A section is worded in the minutes' language, as it prints. */
export function SectionRow({ sectionKey }) {
  const { minutesId } = useDocument();
  const { sections, language } = useSections(minutesId);
  const sectionProps = sections.find(({ section }) => section.key === sectionKey);
  if (!sectionProps) return null;
  const SectionComponent = sectionProps.section.isList ? ListSection : FieldsSection;
  return <SectionComponent minutesId={minutesId} language={language} {...sectionProps} />;
}

export function SignaturesRow() {
  return <SignaturesLink minutesId={useDocument().minutesId} />;
}

export function AttachmentsRow() {
  const { t } = useTranslation();
  const { projectId, minutesId } = useDocument();
  return (
    <View className="border-t border-border pt-5">
      <Section title={t('minutes.photos')}>
        <AttachmentGrid projectId={projectId} minutesId={minutesId} />
      </Section>
    </View>
  );
}
