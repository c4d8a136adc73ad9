import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';

/** `isRequested` is true once the user has tried to start without it. */
export function ConsentCheckbox({ value, isRequested, onValueChange }) {
  const { t } = useTranslation();
  const isMissing = isRequested && !value;
  return (
    <FieldFrame isLabelHidden warning={isMissing && t('recorder.consentMissing')}>
      <View
        className={clsx(
          'rounded-control border px-3 py-1',
          isMissing ? 'border-warning bg-warning-soft' : 'border-border bg-card',
        )}
      >
        <Checkbox label={t('recorder.consent')} value={value} onValueChange={onValueChange} />
      </View>
    </FieldFrame>
  );
}
