import { getMinutesType } from '@chalkline/domain/minutesTypes';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { useCreateLineMutation } from '../../../store/minutes.js';
import { IGNORE_RESULT, useMinutesFields } from '../../../store/recordHooks.js';
import { AddAttachmentButton } from '../../attachments/AddAttachmentButton.jsx';
import { AttachmentTiles } from '../../attachments/AttachmentTiles.jsx';
import { useDefectsLabel } from '../../sections/useDefectsLabel.js';
import { useDocument } from './documentContext.js';

const ENTITY_NAMES = { decision: 'decision', openItem: 'openItem', defect: 'openItem' };

function useAddLine() {
  const { reportFailure } = useMessages();
  const { minutesId, showRow } = useDocument();
  const [createLine] = useCreateLineMutation(IGNORE_RESULT);

  return async function addLine(line) {
    const { data: id, error } = await reportFailure(createLine({ ...line, minutesId }));
    if (!error) showRow(id, { isNew: true });
  };
}

/** Ends an agenda item, or the lines that have none. */
export function AddLineRow({ agendaItemId }) {
  const { t } = useTranslation();
  const { projectId, minutesId } = useDocument();
  const addLine = useAddLine();
  const lineKinds = useDefectsLabel(minutesId) ? ['defect', 'decision'] : ['decision', 'openItem'];
  return (
    <View className="gap-3">
      {agendaItemId && <AttachmentTiles where={{ agendaItemId }} />}
      <View className="-my-1 -ml-3 mr-[5px] flex-row flex-wrap">
        {lineKinds.map((lineKind) => (
          <Button
            key={lineKind}
            variant="plain"
            size="small"
            icon={Plus}
            label={t(`minutes.lines.short.${lineKind}`)}
            aria-label={t(`minutes.lines.add.${lineKind}`)}
            onPress={() => addLine({ entityName: ENTITY_NAMES[lineKind], agendaItemId })}
          />
        ))}
        {agendaItemId && (
          <View className="ml-auto">
            <AddAttachmentButton
              projectId={projectId}
              minutesId={minutesId}
              agendaItemId={agendaItemId}
            />
          </View>
        )}
      </View>
    </View>
  );
}

export function AddAgendaItemRow() {
  const { t } = useTranslation();
  const addLine = useAddLine();
  const { type } = useMinutesFields(useDocument().minutesId, (minutes) => ({ type: minutes.type }));
  if (!getMinutesType(type).hasAgenda) return null;
  return (
    <Button
      variant="secondary"
      icon={Plus}
      className="mb-2"
      label={t('minutes.lines.add.agendaItem')}
      onPress={() => addLine({ entityName: 'agendaItem' })}
    />
  );
}
