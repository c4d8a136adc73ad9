import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { FieldFrame } from '../../../components/FieldFrame.jsx';
import { Text } from '../../../components/Text.jsx';

/** Frames a value that the engine extracted. It is not printed until it is confirmed. */
export function Proposal({ label, isLabelHidden, onConfirm, onReject, children }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden}>
      <View className="gap-1 rounded-control border border-warning bg-warning-soft p-3">
        <Text variant="caption" weight="semibold" color="warning">
          {t('sections.proposal.title')}
        </Text>
        {children}
        <View className="mt-2 flex-row flex-wrap gap-2">
          {onReject && (
            <Button
              variant="secondary"
              size="small"
              className="grow"
              label={t('sections.proposal.reject')}
              aria-label={`${t('sections.proposal.reject')}: ${label}`}
              onPress={onReject}
            />
          )}
          <Button
            size="small"
            className="grow"
            icon={Check}
            label={t('sections.proposal.confirm')}
            aria-label={`${t('sections.proposal.confirm')}: ${label}`}
            onPress={onConfirm}
          />
        </View>
      </View>
    </FieldFrame>
  );
}
