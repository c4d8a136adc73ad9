import { MINUTES_TYPES } from '@chalkline/domain/minutesTypes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMinutesTypeIcon, getMinutesTypeName } from '../../components/minutesLabels.js';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useCreateMinutesMutation } from '../../store/projects.js';

const DEFAULT_SOURCE = 'record';

/** Choosing a type opens Recorder, unless another source was selected first. */
export function NewMinutesSheet({ projectId, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useMessages();
  const [createMinutes] = useCreateMinutesMutation();
  const [source, setSource] = useState(DEFAULT_SOURCE);

  async function writeMinutes(params) {
    const { data: minutesId, error } = await reportFailure(createMinutes(params));
    if (!error) navigation.navigate('MinutesEditor', { minutesId });
  }

  const actionsBySource = {
    record: (params) => navigation.navigate('Recorder', params),
    write: writeMinutes,
    file: (params) => navigation.navigate('ImportAudio', params),
  };

  function closeSheet() {
    onClose();
    setSource(DEFAULT_SOURCE);
  }

  const sourceControl = (
    <SegmentedControl
      label={t('projects.detail.source')}
      isLabelHidden
      hint={t(`projects.sources.${source}.description`)}
      options={Object.keys(actionsBySource).map((value) => ({
        value,
        label: t(`projects.sources.${value}.label`),
      }))}
      value={source}
      onValueChange={setSource}
      className="px-4 pb-2"
    />
  );

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('projects.detail.chooseType')}
      header={sourceControl}
      options={MINUTES_TYPES.map((type) => ({
        icon: getMinutesTypeIcon(type),
        label: getMinutesTypeName({ type }, t),
        description: t(`minutesTypes.${type}.hint`),
        onPress: () => actionsBySource[source]({ projectId, type }),
      }))}
    />
  );
}
