import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useDevice } from '../../store/deviceContext.js';
import { AnnotationCanvas } from './AnnotationCanvas.jsx';
import { fitPicture } from './geometry.js';
import { MeasuredArea } from './MeasuredArea.jsx';
import { useAttachmentQuery, useUpdateAttachment } from './useAttachment.js';

const SHAPES = ['arrow', 'circle'];

/** Each shape is saved as it is drawn, in the record and never in the picture's file. */
export function AnnotationEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { showUndo } = useMessages();
  const query = useAttachmentQuery(route.params.attachmentId);
  const updateAttachment = useUpdateAttachment(route.params.attachmentId);
  const [shape, setShape] = useState(SHAPES[0]);
  // Without this state a new shape would be hidden until the query has refetched.
  const [editedAnnotations, setEditedAnnotations] = useState(null);
  const annotations = editedAnnotations ?? query.data?.annotations ?? [];

  async function saveAnnotations(nextAnnotations) {
    haptics.playSelection();
    setEditedAnnotations(nextAnnotations);
    const { error } = await updateAttachment({ annotations: nextAnnotations });
    if (error) setEditedAnnotations(null);
  }

  function clearAnnotations() {
    saveAnnotations([]);
    showUndo(t('attachments.annotations.cleared'), () => saveAnnotations(annotations));
  }

  const headerActions = (
    <>
      <IconButton
        icon={Eraser}
        label={t('attachments.annotations.clear')}
        disabled={annotations.length === 0}
        onPress={clearAnnotations}
      />
      <IconButton
        icon={Undo}
        label={t('attachments.annotations.undo')}
        disabled={annotations.length === 0}
        onPress={() => saveAnnotations(annotations.slice(0, -1))}
      />
    </>
  );
  const footer = (
    <>
      <Text variant="caption" color="muted" className="text-center">
        {t(`attachments.annotations.hint.${shape}`)}
      </Text>
      <SegmentedControl
        label={t('attachments.annotations.shape')}
        isLabelHidden
        options={SHAPES.map((value) => ({
          value,
          label: t(`attachments.annotations.shapes.${value}`),
        }))}
        value={shape}
        onValueChange={setShape}
      />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen
      layout="fixed"
      title={t('attachments.annotations.title')}
      headerActions={headerActions}
      footer={query.data && footer}
    >
      <QueryView query={query} shape="page">
        {(attachment) => (
          <MeasuredArea>
            {(area) => (
              <AnnotationCanvas
                attachment={{ ...attachment, annotations }}
                size={fitPicture(attachment, area)}
                shape={shape}
                onDraw={(annotation) => saveAnnotations([...annotations, annotation])}
              />
            )}
          </MeasuredArea>
        )}
      </QueryView>
    </Screen>
  );
}
