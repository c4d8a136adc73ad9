import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { getMinutesTitle } from '../../components/minutesLabels.js';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useSheet } from '../../components/useSheet.js';
import { useDiscardRecordingMutation } from '../../store/recorder.js';
import { selectGaps, selectRecorderStatus } from '../../store/recorderSlice.js';
import { useGetRecordQuery } from '../../store/records.js';
import { AttachmentTiles } from '../attachments/AttachmentTiles.jsx';
import { DictationPrompts } from '../sections/DictationPrompts.jsx';
import { CarriedItemsChecklist } from '../series/CarriedItemsChecklist.jsx';
import { CreditOverrunBanner, CreditPill } from './CreditStatus.jsx';
import { ElapsedTime } from './ElapsedTime.jsx';
import { LowStorageBanner } from './LowStorageBanner.jsx';
import { MicrophoneOrb } from './MicrophoneOrb.jsx';
import { RecorderAlerts } from './RecorderAlerts.jsx';
import { RecorderControls } from './RecorderControls.jsx';
import { RecordingStatus } from './RecordingStatus.jsx';
import { RecordingTimeline } from './RecordingTimeline.jsx';
import { SpokenCommands } from './SpokenCommands.jsx';
import { useTimerVisibility } from './useTimerVisibility.js';

export function ActiveRecorder({ minutesId }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const status = useSelector(selectRecorderStatus);
  const gaps = useSelector(selectGaps);
  const { data: minutes } = useGetRecordQuery({ entityName: 'minutes', id: minutesId });
  const { data: project } = useGetRecordQuery(
    { entityName: 'project', id: minutes?.projectId },
    { skip: !minutes },
  );
  const [discardRecording] = useDiscardRecordingMutation();
  const discardSheet = useSheet();
  const timer = useTimerVisibility();
  const isRecording = status === 'recording';

  const footer = (
    <>
      {timer.isHidden && (
        <RecordingStatus
          labelKey="recorder.scrollToTop"
          icon={ChevronUp}
          onPress={timer.scrollToTop}
        />
      )}
      <RecorderControls minutes={minutes} isRecording={isRecording} />
    </>
  );

  return (
    <Screen
      title={minutes && getMinutesTitle(minutes, t)}
      subtitle={project?.name}
      headerActions={
        <IconButton
          icon={Trash}
          label={t('recorder.discard.action')}
          onPress={discardSheet.openSheet}
        />
      }
      scrollRef={timer.scrollRef}
      onScroll={timer.onScroll}
      footer={footer}
    >
      <RecorderAlerts />
      <CreditOverrunBanner />
      <LowStorageBanner />
      <View className="items-center gap-1" onLayout={timer.onLayout}>
        <MicrophoneOrb state={isRecording ? 'recording' : 'off'} />
        <ElapsedTime variant="display" />
        <View className="flex-row flex-wrap justify-center gap-2">
          <Pill
            tone={isRecording ? 'accent' : 'warning'}
            label={t(`recorder.statuses.${status}`)}
          />
          <CreditPill />
        </View>
      </View>
      <RecordingTimeline minutesId={minutesId} gaps={gaps} className="justify-center" />
      {minutes && <DictationPrompts type={minutes.type} language={minutes.language} />}
      <AttachmentTiles where={{ minutesId }} />
      <OfflineNotice message={t('recorder.offline')} />
      <CarriedItemsChecklist minutesId={minutesId} />
      {minutes && <SpokenCommands language={minutes.language} />}
      <ConfirmSheet
        {...discardSheet.props}
        title={t('recorder.discard.title')}
        message={t('recorder.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('recorder.discard.cancel')}
        isDestructive
        onConfirm={() => reportFailure(discardRecording())}
      />
    </Screen>
  );
}
