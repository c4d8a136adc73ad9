import { LANGUAGES } from '@chalkline/domain/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.jsx';
import { useMessages } from '../../../components/useMessages.js';
import { useMinutesFields } from '../../../store/recordHooks.js';
import { useRetryProcessingMutation } from '../../../store/syncStatus.js';
import { useMinutesActions } from '../useMinutesActions.js';

function LanguageBanner({ minutesId, language }) {
  const { t } = useTranslation();
  const { reportFailure } = useMessages();
  const { reprocessMinutes } = useMinutesActions(minutesId);
  const [retryProcessing, { isLoading }] = useRetryProcessingMutation();
  const otherLanguage = LANGUAGES.find((candidate) => candidate !== language);
  // With the language unchanged, the server keeps the draft and only clears statusReason.
  const keepDraft = () => reportFailure(retryProcessing(minutesId));
  return (
    <Banner
      tone="warning"
      icon={Languages}
      title={t(`minutes.status.unreliable.title.${language}`)}
      message={t('errors.TRANSCRIPT_UNRELIABLE')}
      action={{
        label: t(`minutes.reprocess.label.${otherLanguage}`),
        onPress: () => reprocessMinutes({ language: otherLanguage, previousLanguage: language }),
      }}
      secondaryAction={{
        label: t('minutes.status.unreliable.keep'),
        isLoading,
        onPress: keepDraft,
      }}
    />
  );
}

/** Renders nothing unless the server found that the recognizer guessed most words. */
export function UnreliableTranscriptNotice({ minutesId }) {
  const { language, statusReason } = useMinutesFields(minutesId, (minutes) => ({
    language: minutes.language,
    statusReason: minutes.statusReason,
  }));
  if (statusReason !== 'TRANSCRIPT_UNRELIABLE') return null;
  return <LanguageBanner minutesId={minutesId} language={language} />;
}
