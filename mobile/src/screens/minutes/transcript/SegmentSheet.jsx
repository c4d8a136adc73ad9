import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutosaveField } from '../../../components/AutosaveField.jsx';
import { Banner } from '../../../components/Banner.jsx';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { Button } from '../../../components/Button.jsx';
import { Chip } from '../../../components/Chip.jsx';
import { FieldFrame } from '../../../components/FieldFrame.jsx';
import { useActionAfterClose } from '../../../components/useActionAfterClose.js';
import { formatDuration } from '../../../i18n/dates.js';
import { useCreateLineFromSegmentMutation, useListSpeakersQuery } from '../../../store/minutes.js';
import { IGNORE_RESULT, SELECT_DATA } from '../../../store/recordHooks.js';
import { useGetRecordQuery } from '../../../store/records.js';
import { SegmentPlayButton } from '../playback/SegmentPlayButton.jsx';
import { useRecordChanges } from '../useRecordChanges.js';
import { useSpeakerText } from '../useSpeakerText.js';

const LINE_ICONS = { decision: Gavel, openItem: ListChecks };

function SegmentFields({ segment }) {
  const { t } = useTranslation();
  const { id, minutesId, speakerLabel, text, recognizedText } = segment;
  const { data: speakers = [] } = useListSpeakersQuery(minutesId, SELECT_DATA);
  const resolveSpeakers = useSpeakerText(minutesId);
  const { updateFields, updateWithUndo } = useRecordChanges();
  const restoreAction = {
    label: t('minutes.transcript.restore'),
    onPress: () =>
      updateWithUndo(
        'transcriptSegment',
        id,
        { text: recognizedText },
        t('minutes.transcript.restored'),
      ),
  };

  return (
    <>
      <AutosaveField
        entityName="transcriptSegment"
        record={segment}
        fieldName="text"
        label={t('minutes.transcript.text')}
        placeholder={t('minutes.unclear.action')}
        multiline
        textVariant="body"
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        trailing={<SegmentPlayButton segment={segment} />}
      />
      {recognizedText !== '' && recognizedText !== text && (
        <Banner
          title={t('minutes.transcript.original')}
          message={recognizedText}
          action={restoreAction}
        />
      )}
      {speakers.length > 1 && (
        <FieldFrame label={t('minutes.transcript.speaker')}>
          <View className="flex-row flex-wrap gap-x-2">
            {speakers.map(({ label }) => (
              <Chip
                key={label}
                label={resolveSpeakers(label)}
                isSelected={label === speakerLabel}
                onPress={() => updateFields('transcriptSegment', id, { speakerLabel: label })}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
}

/** Corrects a segment, or makes a line of it. Open while `segmentId` is given. */
export function SegmentSheet({ segmentId, onClose }) {
  const { t } = useTranslation();
  const { offerUndo } = useRecordChanges();
  const [createLineFromSegment] = useCreateLineFromSegmentMutation(IGNORE_RESULT);
  const { runActionAfterClose, runPendingAction } = useActionAfterClose(onClose);
  const { currentData: segment } = useGetRecordQuery(
    { entityName: 'transcriptSegment', id: segmentId },
    { skip: !segmentId },
  );

  // The field saves its last keystrokes as the sheet unmounts, so the line is created after that.
  function createLine(entityName) {
    const message = t(`minutes.lines.added.${entityName}`);
    runActionAfterClose(() =>
      setTimeout(() => offerUndo(createLineFromSegment({ entityName, segmentId }), message)),
    );
  }

  const isOpen = Boolean(segmentId && segment);
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runPendingAction}
      title={isOpen && t('minutes.source.title', { time: formatDuration(segment.startSec) })}
    >
      {isOpen && <SegmentFields segment={segment} />}
      <View className="gap-2">
        {Object.entries(LINE_ICONS).map(([entityName, icon]) => (
          <Button
            key={entityName}
            variant="secondary"
            icon={icon}
            label={t(`minutes.lines.make.${entityName}`)}
            onPress={() => createLine(entityName)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
