import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet.jsx';
import { Button } from './Button.jsx';
import { Text } from './Text.jsx';
import { useActionAfterClose } from './useActionAfterClose.js';

/** Both buttons call `onClose`. `onConfirm` runs once the sheet has closed. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { runActionAfterClose, runPendingAction } = useActionAfterClose(onClose);
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => runActionAfterClose(onConfirm)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={buttons} onClose={onClose} onClosed={runPendingAction}>
      {Boolean(message) && <Text color="muted">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
