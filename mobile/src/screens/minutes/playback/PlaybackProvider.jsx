import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useMessages } from '../../../components/useMessages.js';
import { useDevice } from '../../../store/deviceContext.js';
import { selectIsRecordingActive } from '../../../store/recorderSlice.js';
import { IGNORE_RESULT, useRecording } from '../../../store/recordHooks.js';
import { selectSyncStatus } from '../../../store/syncStatus.js';
import {
  useCreateAudioLinkMutation,
  useLoadCitedSegmentsMutation,
} from '../../../store/transcript.js';
import { getSourceKey, PlaybackContext, SourceContext } from './playbackContext.js';
import { createPlaybackController } from './playbackController.js';
import { getSegmentRanges } from './segmentRanges.js';

function useController(recordingId) {
  const { t } = useTranslation();
  const { showError } = useMessages();
  const { createPlayer } = useDevice().playback;
  const [createAudioLink] = useCreateAudioLinkMutation(IGNORE_RESULT);
  const onError = useLatestCallback((error) =>
    showError(error.code ? error : t('minutes.player.failed')),
  );

  return useMemo(() => {
    const getAudioUrl = async () => (await createAudioLink(recordingId).unwrap()).url;
    return createPlaybackController({ createPlayer, getAudioUrl, onError });
  }, [recordingId, createAudioLink, createPlayer, onError]);
}

/** Gives a screen one player for the recording of `minutesId`, until the screen loses the focus. */
export function PlaybackProvider({ minutesId, children }) {
  const { t } = useTranslation();
  const { showInfo } = useMessages();
  const store = useStore();
  const recording = useRecording(minutesId);
  const controller = useController(recording?.id);
  const [loadCitedSegments] = useLoadCitedSegmentsMutation(IGNORE_RESULT);
  const [source, setSource] = useState(null);

  // A recording starts on another screen, so no player exists by then.
  useFocusEffect(
    useCallback(
      () => () => {
        controller.releasePlayer();
        setSource(null);
      },
      [controller],
    ),
  );

  const playback = useMemo(() => {
    function playRanges(ranges) {
      const state = store.getState();
      if (selectIsRecordingActive(state)) showInfo(t('minutes.player.isRecording'));
      else if (!selectSyncStatus(state).isOnline) showInfo(t('minutes.player.offline'));
      else controller.playRanges(ranges);
    }

    function playFrom(startSec) {
      setSource(null);
      playRanges([{ startSec, endSec: Infinity }]);
    }

    const playSegments = (segments) => playRanges(getSegmentRanges(segments));

    async function openSource(segmentIds) {
      const { data: segments = [] } = await loadCitedSegments(segmentIds);
      if (segments.length === 0) return showInfo(t('minutes.source.missing'));
      setSource({ key: getSourceKey(segmentIds), segments });
      playSegments(segments);
    }

    function closeSource() {
      controller.pausePlayback();
      setSource(null);
    }

    return recording
      ? { ...controller, recording, playFrom, playSegments, openSource, closeSource }
      : null;
  }, [controller, recording, loadCitedSegments, showInfo, store, t]);

  return (
    <PlaybackContext value={playback}>
      <SourceContext value={source}>{children}</SourceContext>
    </PlaybackContext>
  );
}
