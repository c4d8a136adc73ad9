import AudioLines from 'lucide-react-native/icons/audio-lines';
import Building from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.jsx';
import { Checkbox } from '../../components/Checkbox.jsx';
import { OfflineNotice } from '../../components/OfflineNotice.jsx';
import { Row, RowGroup } from '../../components/Rows.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useGetCreditQuery } from '../../store/credit.js';
import { selectSession, useDeleteAccountMutation } from '../../store/session.js';
import { useFormatCredit } from './useFormatCredit.js';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatCredit();
  const { reportFailure, showInfo } = useMessages();
  const { email } = useSelector(selectSession);
  const minutesRemaining = useGetCreditQuery().data?.minutesRemaining;
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function handleDelete() {
    const { error } = await reportFailure(deleteAccount());
    if (!error) showInfo(t('account.delete.success'));
  }

  return (
    <Screen title={t('account.delete.title')} subtitle={email}>
      <OfflineNotice message={t('account.delete.offline')} />
      <Text>{t('account.delete.message')}</Text>
      <RowGroup note={t('account.delete.note')}>
        <Row icon={Building} tone="neutral" label={t('account.delete.projects')} />
        <Row icon={AudioLines} tone="neutral" label={t('account.delete.media')} />
        <Row icon={FileText} tone="neutral" label={t('account.delete.versions')} />
        {minutesRemaining > 0 && (
          <Row
            icon={Wallet}
            tone="neutral"
            label={t('account.delete.credit', { amount: formatMinutes(minutesRemaining) })}
          />
        )}
      </RowGroup>
      <Checkbox
        label={t('account.delete.confirmation')}
        value={isConfirmed}
        onValueChange={setIsConfirmed}
      />
      <Button
        label={t('account.delete.action')}
        variant="danger"
        disabled={!isConfirmed}
        isLoading={isLoading}
        onPress={handleDelete}
      />
    </Screen>
  );
}
