import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.jsx';
import { OfflineNotice } from '../../../components/OfflineNotice.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { useTranslateError } from '../../../i18n/useTranslateError.js';
import { useUpdatePreferencesMutation } from '../../../store/preferences.js';
import { selectRecordingMinutesId } from '../../../store/recorderSlice.js';
import { useIsReady, useRecord } from '../../../store/recordHooks.js';
import { selectSession } from '../../../store/session.js';
import {
  selectSyncStatus,
  useGetUploadProgressQuery,
  useRetryProcessingMutation,
} from '../../../store/syncStatus.js';
import { getProcessingState } from './processingState.js';
import { ProgressCard } from './ProgressCard.jsx';
import { UnreliableTranscriptNotice } from './UnreliableTranscriptNotice.jsx';
import { useNeedsWifi } from './useNeedsWifi.js';

const WAITING_ICONS = {
  recording: Mic,
  credit: Wallet,
  language: Languages,
  server: Server,
  offline: CloudOff,
  otherDevice: Smartphone,
  wifi: WifiOff,
};

function WaitingBanner({ state, minutes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportFailure } = useMessages();
  const { isGuest } = useSelector(selectSession);
  const [updatePreferences] = useUpdatePreferencesMutation();
  const actions = {
    credit: isGuest
      ? {
          label: t('minutes.status.credit.guestAction'),
          onPress: () => navigation.navigate('SignIn', { returnTo: { name: 'Credit' } }),
        }
      : { label: t('common.noCredit.action'), onPress: () => navigation.navigate('Credit') },
    server: {
      label: t('minutes.status.server.action'),
      onPress: () => navigation.navigate('ServerAddress'),
    },
    wifi: {
      label: t('minutes.status.wifi.action'),
      onPress: () => reportFailure(updatePreferences({ isWifiOnly: false })),
    },
  };
  return (
    <Banner
      tone="warning"
      icon={WAITING_ICONS[state]}
      title={t(`minutes.status.${state}.title`)}
      message={t(`minutes.status.${state}.message`, { count: minutes.missingCreditMinutes ?? 0 })}
      action={actions[state]}
    />
  );
}

function FailureBanner({ state, minutesId, errorCode }) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const { reportFailure } = useMessages();
  const [retryProcessing, { isLoading }] = useRetryProcessingMutation();
  const action = {
    label: t('common.retry'),
    isLoading,
    onPress: () => reportFailure(retryProcessing(minutesId)),
  };
  return (
    <Banner
      tone="danger"
      title={t(`minutes.status.${state}.title`)}
      message={translateError({ code: errorCode })}
      action={action}
    />
  );
}

function UnfinishedStatus({ minutesId }) {
  const { t } = useTranslation();
  const minutes = useRecord('minutes', minutesId);
  const { data: upload } = useGetUploadProgressQuery(minutesId);
  const syncStatus = useSelector(selectSyncStatus);
  const isRecording = useSelector(selectRecordingMinutesId) === minutesId;
  const needsWifi = useNeedsWifi();
  if (upload === undefined) return null;

  const state = getProcessingState({ ...syncStatus, minutes, upload, isRecording, needsWifi });
  switch (state) {
    case 'uploading':
      return (
        <ProgressCard
          title={t('minutes.status.uploading')}
          progress={upload.uploadedBytes / Math.max(upload.sizeBytes, 1)}
        />
      );
    case 'processing':
      return (
        <ProgressCard
          title={t('minutes.status.processing')}
          step={t(`minutes.status.steps.${minutes.processingStep ?? 'queued'}`)}
          progress={minutes.progress ?? 0}
          remainingSec={minutes.remainingSec}
        />
      );
    case 'failed':
      return <FailureBanner state={state} minutesId={minutesId} errorCode={minutes.statusReason} />;
    case 'uploadFailed':
      return <FailureBanner state={state} minutesId={minutesId} errorCode={upload.errorCode} />;
    default:
      return <WaitingBanner state={state} minutes={minutes} />;
  }
}

/** Says what happens to the recording until the minutes are ready. */
export function ProcessingStatus({ minutesId }) {
  const isReady = useIsReady(minutesId);
  if (!isReady) return <UnfinishedStatus minutesId={minutesId} />;
  return (
    <>
      <OfflineNotice />
      <UnreliableTranscriptNotice minutesId={minutesId} />
    </>
  );
}
