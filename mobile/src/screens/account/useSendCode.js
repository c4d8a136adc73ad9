import { RESEND_AFTER_SEC } from '@chalkline/domain/signIn';
import { useTranslation } from 'react-i18next';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { useRequestCodeMutation } from '../../store/session.js';

/** `sendCode(email)` calls `onSent({ email, resendAtMs })`, or `onError(text)`. */
export function useSendCode({ onSent, onError }) {
  const { t, i18n } = useTranslation();
  const translateError = useTranslateError();
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  async function sendCode(email) {
    const { data, error } = await requestCode({ email, language: i18n.language });
    const delaySec = data?.resendAfterSec ?? error.details?.retryAfterSec;
    // A refusal during the cool-down means that a valid code was mailed moments ago.
    if (data || delaySec <= RESEND_AFTER_SEC) {
      onSent({ email, resendAtMs: Date.now() + delaySec * 1000 });
    } else if (delaySec) {
      onError(t('account.email.rateLimited', { count: Math.ceil(delaySec / 60) }));
    } else {
      onError(translateError(error));
    }
  }

  return { sendCode, isSending: isLoading };
}
