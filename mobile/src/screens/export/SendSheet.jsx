import { formatSubject } from '@chalkline/domain/pdf/titles';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { DiscardGuard } from '../../components/DiscardGuard.jsx';
import { FieldFrame } from '../../components/FieldFrame.jsx';
import { FormField } from '../../components/FormField.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Text } from '../../components/Text.jsx';
import { useActionAfterClose } from '../../components/useActionAfterClose.js';
import { useExclusiveAction } from '../../components/useExclusiveAction.js';
import { useMessages } from '../../components/useMessages.js';
import { selectSession } from '../../store/session.js';
import { selectSyncStatus } from '../../store/syncStatus.js';
import { useSendMinutesMutation } from '../../store/versions.js';
import { RecipientChecklist } from './RecipientChecklist.jsx';
import { useSendForm } from './useSendForm.js';

/** Mails `rendered`. The sheet is closed while that is null, and keeps what was typed. */
export function SendSheet({ minutesId, rendered, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useSelector(selectSession);
  const { isOnline } = useSelector(selectSyncStatus);
  const { showSuccess, reportFailure } = useMessages();
  const { runActionAfterClose, runPendingAction } = useActionAfterClose(onClose);
  const [sendMinutes, { isSuccess: isSent }] = useSendMinutesMutation();
  const { form, people, knownAddresses, otherAddresses, recipients } = useSendForm(minutesId);
  const { isDirty, isSubmitting } = form.formState;
  const hasKnownAddresses = knownAddresses.length > 0;

  async function sendMail(mail) {
    const { data: version } = await reportFailure(sendMinutes({ ...mail, rendered }));
    if (!version) return;
    runActionAfterClose(() => {
      navigation.popTo('Versions', { minutesId });
      const { revision } = version;
      showSuccess(
        isOnline ? t('export.form.sent', { revision }) : t('export.form.queued', { revision }),
      );
    });
  }
  const submitForm = useExclusiveAction(form.handleSubmit(sendMail));

  return (
    <>
      <BottomSheet
        isOpen={rendered !== null}
        onClose={onClose}
        onClosed={runPendingAction}
        title={t('export.form.title')}
        footer={
          <Button
            icon={Send}
            label={t('export.form.submit', { count: recipients.length })}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <OfflineNotice message={t('export.form.offline')} />
        {hasKnownAddresses && (
          <FormField
            as={RecipientChecklist}
            people={people}
            control={form.control}
            name="excludedAddresses"
            label={t('export.form.recipients')}
            addresses={knownAddresses}
            isCheckedByDefault
          />
        )}
        <FormField
          control={form.control}
          name="typedRecipients"
          label={hasKnownAddresses ? t('export.form.moreRecipients') : t('export.form.recipients')}
          hint={t('export.form.recipientsHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          multiline
        />
        {otherAddresses.length > 0 && (
          <FormField
            as={RecipientChecklist}
            people={people}
            control={form.control}
            name="addedAddresses"
            label={t('export.form.otherRecipients')}
            addresses={otherAddresses}
          />
        )}
        <FormField
          control={form.control}
          name="message"
          label={t('export.form.message')}
          isOptional
          multiline
        />
        <FieldFrame label={t('export.form.subject')} hint={t('export.form.senderCopy', { email })}>
          <Text>{rendered && formatSubject(rendered.snapshot)}</Text>
        </FieldFrame>
      </BottomSheet>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting && !isSent} />
    </>
  );
}
