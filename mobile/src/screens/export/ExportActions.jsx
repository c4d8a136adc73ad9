import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Text } from '../../components/Text.jsx';
import { useExclusiveAction } from '../../components/useExclusiveAction.js';
import { useMessages } from '../../components/useMessages.js';
import { useShareMinutesMutation } from '../../store/versions.js';

/** Share and Send, of which `intent` is the main action. Both wait for `rendered`. */
export function ExportActions({ rendered, revision, intent, onSend }) {
  const { t } = useTranslation();
  const { showInfo, reportFailure } = useMessages();
  const [shareMinutes, { isLoading: isSharing }] = useShareMinutesMutation();

  const sharePdf = useExclusiveAction(async () => {
    const { error } = await reportFailure(shareMinutes(rendered));
    if (!error) showInfo(t('export.shared', { revision }));
  });

  return (
    <>
      <Text variant="caption" color="muted" className="text-center">
        {t('export.versionNote', { revision })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Share}
          label={t('export.share')}
          variant={intent === 'share' ? 'primary' : 'secondary'}
          className="grow"
          disabled={!rendered}
          isLoading={isSharing}
          onPress={sharePdf}
        />
        <Button
          icon={Send}
          label={t('export.send')}
          variant={intent === 'share' ? 'secondary' : 'primary'}
          className="grow"
          disabled={!rendered}
          onPress={onSend}
        />
      </View>
    </>
  );
}
