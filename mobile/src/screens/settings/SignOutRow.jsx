import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { Row } from '../../components/Rows.jsx';
import { Spinner } from '../../components/Spinner.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useSheet } from '../../components/useSheet.js';
import { useCountUnsentWorkQuery, useSignOutMutation } from '../../store/session.js';
import { useSyncNowMutation } from '../../store/syncStatus.js';
import { useRecordingGuard } from './useRecordingGuard.js';

/** `unsentCounts` holds the non-zero entries of `useCountUnsentWorkQuery`'s result. */
function UnsentWarning({ unsentCounts }) {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" title={t('settings.signOut.unsentTitle')}>
      {unsentCounts.map(([name, count]) => (
        <Text key={name}>{t(`settings.signOut.${name}`, { count })}</Text>
      ))}
    </Banner>
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const runUnlessRecording = useRecordingGuard();
  const sheet = useSheet();
  const unsentQuery = useCountUnsentWorkQuery();
  const [syncNow] = useSyncNowMutation();
  const [signOut, { isLoading: isSigningOut }] = useSignOutMutation();
  const unsentCounts = Object.entries(unsentQuery.data ?? {}).filter(([, count]) => count > 0);
  const hasUnsentWork = unsentCounts.length > 0;

  function openSheet() {
    // A successful sync lowers `unsentCounts` while the sheet is open.
    if (hasUnsentWork) syncNow();
    sheet.openSheet();
  }

  return (
    <>
      <Row
        label={t('settings.signOut.label')}
        icon={LogOut}
        tone="neutral"
        trailing={isSigningOut ? <Spinner /> : null}
        disabled={isSigningOut || unsentQuery.isLoading}
        onPress={() => runUnlessRecording(openSheet)}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('settings.signOut.title')}
        message={t(hasUnsentWork ? 'settings.signOut.unsentMessage' : 'settings.signOut.message')}
        confirmLabel={t(
          hasUnsentWork ? 'settings.signOut.unsentConfirm' : 'settings.signOut.confirm',
        )}
        isDestructive={hasUnsentWork}
        onConfirm={() => reportFailure(signOut())}
      >
        {hasUnsentWork && <UnsentWarning unsentCounts={unsentCounts} />}
      </ConfirmSheet>
    </>
  );
}
