import { FULL_FRAME_CORNERS } from '@chalkline/domain/pageCorners';
import ImageIcon from 'lucide-react-native/icons/image';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { CropFrame } from './CropFrame.jsx';
import { MeasuredArea } from './MeasuredArea.jsx';
import { ToolButton } from './ToolButton.jsx';
import { useScanEditor } from './useScanEditor.js';

function ScanControls({ editor }) {
  const { t } = useTranslation();
  const { attachment, isBusy, isSaving } = editor;
  return (
    <>
      <Text variant="caption" color="muted" aria-live="polite" className="text-center">
        {t(isSaving ? 'attachments.scan.working' : 'attachments.scan.hint')}
      </Text>
      {attachment.annotations.length > 0 && (
        <Text variant="caption" color="warning" className="text-center">
          {t('attachments.scan.annotationWarning')}
        </Text>
      )}
      <View className="flex-row">
        <ToolButton
          label={t('attachments.scan.rotate')}
          icon={RotateCw}
          disabled={isBusy}
          onPress={editor.rotateSource}
        />
        <ToolButton
          label={t('attachments.scan.selectAll')}
          icon={Maximize}
          disabled={isBusy}
          onPress={() => editor.setCorners(FULL_FRAME_CORNERS)}
        />
        {attachment.kind === 'scan' && (
          <ToolButton
            label={t('attachments.scan.restore')}
            icon={ImageIcon}
            disabled={isBusy}
            onPress={editor.restoreOriginal}
          />
        )}
      </View>
      <Button
        label={t('attachments.scan.save')}
        isLoading={isSaving}
        disabled={isBusy && !isSaving}
        onPress={editor.savePage}
      />
    </>
  );
}

export function ScanEditorScreen({ route }) {
  const { t } = useTranslation();
  const editor = useScanEditor(route.params.attachmentId);
  return (
    <Screen
      layout="fixed"
      title={t('attachments.scan.title')}
      footer={editor.attachment && <ScanControls editor={editor} />}
    >
      <QueryView query={editor.query} shape="page">
        {(source) => (
          <View pointerEvents={editor.isBusy ? 'none' : 'auto'} className="-mx-2 -mb-4 flex-1">
            <MeasuredArea>
              {(area) => (
                <CropFrame
                  source={source}
                  area={area}
                  corners={editor.corners}
                  onCornersChange={editor.setCorners}
                />
              )}
            </MeasuredArea>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
