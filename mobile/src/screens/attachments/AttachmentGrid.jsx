import { View } from 'react-native';
import { AddAttachmentButton } from './AddAttachmentButton.jsx';
import { AttachmentTiles } from './AttachmentTiles.jsx';

function getFilter({ minutesId, agendaItemId, openItemId }) {
  if (openItemId) return { openItemId };
  return agendaItemId ? { agendaItemId } : { minutesId };
}

/** Shows and adds the pictures of an open item, of an agenda item, or else all of the minutes. */
export function AttachmentGrid({ projectId, minutesId, agendaItemId, openItemId }) {
  const target = { projectId, minutesId, agendaItemId, openItemId };
  return (
    <View className="gap-3">
      <AttachmentTiles where={getFilter(target)} />
      <AddAttachmentButton {...target} />
    </View>
  );
}
