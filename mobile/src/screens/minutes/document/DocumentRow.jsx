import { memo } from 'react';
import { View } from 'react-native';
import { AddAgendaItemRow, AddLineRow } from './AddRows.jsx';
import { AgendaItemRow, CarriedHeadingRow, OtherHeadingRow } from './AgendaItemRow.jsx';
import { ClosingRow } from './ClosingRow.jsx';
import { DecisionRow } from './DecisionRow.jsx';
import {
  AttachmentsRow,
  ObjectionsRow,
  OpenItemRow,
  SectionRow,
  SignaturesRow,
  UpdateRow,
} from './FeatureRows.jsx';
import { HeaderRow } from './HeaderRow.jsx';
import { SpeakersRow } from './SpeakersRow.jsx';
import { SuggestionRow } from './SuggestionRow.jsx';
import { SummaryRow } from './SummaryRow.jsx';
import { UnclearSegmentRow } from './UnclearSegmentRow.jsx';

const ROW_COMPONENTS = {
  header: HeaderRow,
  summary: SummaryRow,
  speakers: SpeakersRow,
  objections: ObjectionsRow,
  section: SectionRow,
  signatures: SignaturesRow,
  agendaItem: AgendaItemRow,
  carriedHeading: CarriedHeadingRow,
  otherHeading: OtherHeadingRow,
  decision: DecisionRow,
  openItem: OpenItemRow,
  update: UpdateRow,
  suggestion: SuggestionRow,
  unclearSegment: UnclearSegmentRow,
  addLine: AddLineRow,
  addAgendaItem: AddAgendaItemRow,
  attachments: AttachmentsRow,
  closing: ClosingRow,
};

/** A marked row has a bar in the margin, and an outline while "Next to check" points at it. */
export const DocumentRow = memo(function DocumentRow({
  ref,
  type,
  isMarked,
  isActive,
  ...rowProps
}) {
  const RowComponent = ROW_COMPONENTS[type];
  const isOutlined = isMarked && isActive && !rowProps.isNew;
  return (
    <View ref={ref} testID={isOutlined ? 'checked-row' : undefined}>
      <RowComponent {...rowProps} />
      {isMarked && !isOutlined && (
        <View
          pointerEvents="none"
          className="absolute -left-2.5 bottom-4 top-4 w-1 rounded-full bg-warning"
        />
      )}
      {isOutlined && (
        <View
          pointerEvents="none"
          className="absolute -inset-1 rounded-bar border-2 border-warning"
        />
      )}
    </View>
  );
});
