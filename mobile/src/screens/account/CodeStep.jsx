import { CODE_DIGIT_COUNT } from '@chalkline/domain/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useMessages } from '../../components/useMessages.js';
import { useTranslateError } from '../../i18n/useTranslateError.js';
import { useVerifyCodeMutation } from '../../store/session.js';
import { CodeBoxes } from './CodeBoxes.jsx';
import { StepHeading } from './StepHeading.jsx';
import { useCountdown } from './useCountdown.js';
import { useSendCode } from './useSendCode.js';

const REFUSED_CODE_ERRORS = ['CODE_INVALID', 'CODE_EXPIRED'];

function ResendButton({ resendAtMs, ...buttonProps }) {
  const { t } = useTranslation();
  const remainingSec = useCountdown(resendAtMs);
  if (remainingSec > 0) {
    return (
      <Text color="muted" isTabular className="p-3">
        {t('account.code.countdown', { remainingSec })}
      </Text>
    );
  }
  return <Button label={t('account.code.resend')} variant="plain" size="small" {...buttonProps} />;
}

export function CodeStep({ email, resendAtMs, onResent, onChangeEmail, onVerified }) {
  const { t } = useTranslation();
  const { showInfo } = useMessages();
  const translateError = useTranslateError();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState(null);
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const { sendCode, isSending } = useSendCode({ onSent: handleResent, onError: setErrorText });

  async function submitCode(completeCode) {
    setErrorText(null);
    const { error } = await verifyCode({ email, code: completeCode });
    if (!error) return onVerified();
    setErrorText(translateError(error));
    // After a network error the digits stay, so that one tap tries them again.
    if (REFUSED_CODE_ERRORS.includes(error.code)) setCode('');
  }

  function handleCodeChange(nextCode) {
    if (isVerifying) return;
    setCode(nextCode);
    setErrorText(null);
    if (nextCode.length === CODE_DIGIT_COUNT) submitCode(nextCode);
  }

  function handleResent(codeRequest) {
    handleCodeChange('');
    onResent(codeRequest);
    showInfo(t('account.code.resent'));
  }

  const footer = (
    <Button
      label={t('account.code.confirm')}
      disabled={code.length < CODE_DIGIT_COUNT}
      isLoading={isVerifying}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen title={t('common.signIn')} footer={footer}>
      <StepHeading title={t('account.code.title')}>
        <Text color="muted">
          {t('account.code.message')} <Text weight="semibold">{email}</Text>
        </Text>
      </StepHeading>
      <CodeBoxes
        label={t('account.code.label')}
        value={code}
        onValueChange={handleCodeChange}
        error={errorText}
        hint={t('account.code.hint')}
      />
      <View className="-mx-3 -mt-2 flex-row flex-wrap items-center justify-between">
        <ResendButton
          resendAtMs={resendAtMs}
          isLoading={isSending}
          disabled={isVerifying}
          onPress={() => sendCode(email)}
        />
        <Button
          label={t('account.code.changeEmail')}
          variant="plain"
          size="small"
          disabled={isVerifying}
          onPress={onChangeEmail}
        />
      </View>
    </Screen>
  );
}
