import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text.jsx';

function FieldNote({ error, warning, hint }) {
  if (error || warning) {
    return (
      <Text
        variant="caption"
        weight="medium"
        color={error ? 'danger' : 'warning'}
        role="alert"
        aria-live="polite"
      >
        {error || warning}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  );
}

/** Puts the label above a control, and its error, warning or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  isOptional,
  error,
  warning,
  hint,
  className,
  children,
}) {
  const { t } = useTranslation();
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" weight="semibold" className="shrink">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="muted">
              {t('common.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      <FieldNote error={error} warning={warning} hint={hint} />
    </View>
  );
}
