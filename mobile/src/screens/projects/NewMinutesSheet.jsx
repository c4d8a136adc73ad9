import { MINUTES_TYPES } from '@chalkline/domain/minutesTypes';
import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMinutesTypeIcon, getMinutesTypeName } from '../../components/minutesLabels.js';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useCreateMinutesMutation } from '../../store/projects.js';

/** Asks for the type of the minutes, and then for their source. */
export function NewMinutesSheet({ projectId, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useMessages();
  const [createMinutes] = useCreateMinutesMutation();
  const [type, setType] = useState(null);

  async function writeMinutes() {
    const { data: minutesId, error } = await reportFailure(createMinutes({ projectId, type }));
    if (!error) navigation.navigate('MinutesEditor', { minutesId });
  }

  function closeSheet() {
    onClose();
    setType(null);
  }

  const typeOptions = MINUTES_TYPES.map((optionType) => ({
    icon: getMinutesTypeIcon(optionType),
    label: getMinutesTypeName({ type: optionType }, t),
    description: t(`minutesTypes.${optionType}.hint`),
    hasSubmenu: true,
    onPress: () => setType(optionType),
  }));

  const createSourceOption = (source, icon, onPress) => ({
    icon,
    label: t(`projects.sources.${source}.label`),
    description: t(`projects.sources.${source}.description`),
    onPress,
  });
  const sourceOptions = [
    createSourceOption('record', Mic, () => navigation.navigate('Recorder', { projectId, type })),
    createSourceOption('write', PenLine, writeMinutes),
    createSourceOption('file', AudioLines, () =>
      navigation.navigate('ImportAudio', { projectId, type }),
    ),
  ];

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={type ? getMinutesTypeName({ type }, t) : t('projects.detail.chooseType')}
      options={type ? sourceOptions : typeOptions}
    />
  );
}
