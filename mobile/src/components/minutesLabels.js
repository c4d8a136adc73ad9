import { getMinutesType } from '@chalkline/domain/minutesTypes';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

const TYPE_ICONS = {
  hardHat: HardHat,
  notebook: NotebookPen,
  checklist: ClipboardCheck,
  conversation: MessagesSquare,
};

export function getMinutesTypeIcon(type) {
  return TYPE_ICONS[getMinutesType(type).icon] ?? FileText;
}

/** Returns the user's own name for the type, or else the translated one. */
export function getMinutesTypeName({ type, typeName }, t) {
  return typeName || t(`minutesTypes.${type}.name`);
}

/** Returns "Site meeting no. 7". */
export function getMinutesName(minutes, t) {
  const { sequenceNumber } = minutes;
  return t('common.minutesName', { typeName: getMinutesTypeName(minutes, t), sequenceNumber });
}

/** Returns the title, or the name of minutes without one. */
export function getMinutesTitle(minutes, t) {
  return minutes.title.trim() || getMinutesName(minutes, t);
}
