import { LANGUAGES } from '@chalkline/domain/languages';
import { sortNaturally } from '@chalkline/domain/searchText';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { OptionSheet } from '../../components/OptionSheet.jsx';
import { selectRecordingMinutesId } from '../../store/recorderSlice.js';
import {
  SELECT_DATA,
  useIsReady,
  useMinutesFields,
  useRecording,
} from '../../store/recordHooks.js';
import { useListRecordsQuery } from '../../store/records.js';
import { useFindLatestVersionQuery } from '../../store/series.js';
import { useMinutesActions } from './useMinutesActions.js';

/** The editor's header buttons, and the sheets behind them. */
export function MinutesMenu({ minutesId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useMinutesActions(minutesId);
  const { projectId, language } = useMinutesFields(minutesId, (minutes) => ({
    projectId: minutes.projectId,
    language: minutes.language,
  }));
  const isReady = useIsReady(minutesId);
  const recording = useRecording(minutesId);
  const isRecording = useSelector(selectRecordingMinutesId) === minutesId;
  const { data: version } = useFindLatestVersionQuery(minutesId, SELECT_DATA);
  const { data: projects = [] } = useListRecordsQuery({ entityName: 'project' }, SELECT_DATA);
  const [sheetName, setSheetName] = useState(null);

  const otherProjects = sortNaturally(
    projects.filter(({ id }) => id !== projectId),
    'name',
  );
  const otherLanguage = LANGUAGES.find((candidate) => candidate !== language);
  const reprocessLabel = t(`minutes.reprocess.label.${otherLanguage}`);
  const getSheetProps = (name) => ({
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
  });
  const createOption = (name, option) => ({
    ...option,
    disabled: isRecording || option.disabled,
    onPress: () => setSheetName(name),
  });

  const options = [
    recording &&
      createOption('reprocess', {
        icon: Languages,
        label: reprocessLabel,
        description: t('minutes.reprocess.hint'),
      }),
    createOption('move', {
      icon: FolderInput,
      label: t('minutes.move.label'),
      description: otherProjects.length === 0 && t('minutes.move.noProjects'),
      disabled: otherProjects.length === 0,
    }),
    recording &&
      createOption('deleteAudio', {
        icon: MicOff,
        tone: 'danger',
        label: t('minutes.deleteAudio.label'),
      }),
    createOption('delete', {
      icon: Trash,
      tone: 'danger',
      label: t('minutes.delete.label'),
      description: version && t('errors.MINUTES_HAVE_VERSIONS'),
      disabled: Boolean(version),
    }),
  ];

  return (
    <>
      <IconButton
        icon={History}
        label={t('minutes.versions')}
        onPress={() => navigation.navigate('Versions', { minutesId })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('minutes.menu.label')}
        onPress={() => setSheetName('menu')}
      />
      <OptionSheet {...getSheetProps('menu')} title={t('minutes.menu.label')} options={options} />
      <OptionSheet
        {...getSheetProps('move')}
        title={t('minutes.move.label')}
        options={otherProjects.map((project) => ({
          label: project.name,
          description: project.siteAddress,
          onPress: () => actions.moveToProject(project),
        }))}
      />
      <ConfirmSheet
        {...getSheetProps('reprocess')}
        title={reprocessLabel}
        message={t('minutes.reprocess.message')}
        confirmLabel={t('minutes.reprocess.confirm')}
        onConfirm={() =>
          actions.reprocessMinutes({ language: otherLanguage, previousLanguage: language })
        }
      />
      <ConfirmSheet
        {...getSheetProps('deleteAudio')}
        isDestructive
        title={t('minutes.deleteAudio.title')}
        message={t(isReady ? 'minutes.deleteAudio.message' : 'minutes.deleteAudio.unprocessed')}
        confirmLabel={t('minutes.deleteAudio.confirm')}
        onConfirm={() => actions.deleteAudio(recording.id)}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        isDestructive
        title={t('minutes.delete.title')}
        message={t('minutes.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={actions.deleteMinutesAndGoBack}
      />
    </>
  );
}
