import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../domain/signInInput';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormatters } from '../../hooks/useFormatters';
import { ApiError, hasErrorCode } from '../../services/api/errors';
import type { SignInFlow } from '../../services/signIn';
import { useAppStore } from '../../stores/storesContext';
import { ApiFailureNotice } from '../common/ApiFailure';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CodeBoxes } from './CodeBoxes';
import { IconHeading } from './IconHeading';

const RESEND_DELAY_SECONDS = 60;

interface CodeStepProps {
  flow: SignInFlow;
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ flow, email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const signIn = useAppStore('auth', (state) => state.signIn);
  const [code, setCode] = useState('');
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    mutationFn: async (fullCode: string) => signIn(await flow.exchangeCode(email, fullCode)),
    onError(error) {
      if (error instanceof ApiError) setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: () => flow.requestCode(email, language),
    onSuccess() {
      verification.reset();
      setCode('');
      restartCountdown();
    },
  });

  function verifyCode(fullCode: string): void {
    resending.reset();
    // A callback given here, unlike one in the options, does not run after the screen has closed.
    verification.mutate(fullCode, { onSuccess: onSignedIn });
  }

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verifyCode(newCode);
    else if (!(verification.error instanceof ApiError)) verification.reset();
  }

  const { error } = verification;
  const isCodeVoid =
    hasErrorCode(error, 'code_expired') || hasErrorCode(error, 'too_many_attempts');
  const canResend = secondsLeft === 0 || isCodeVoid;
  return (
    <>
      <IconHeading icon="email-check-outline" title={t('auth.codeTitle')} />
      <AppText tone="bodyText">{t('auth.codeBody')}</AppText>
      <AppText variant="cardTitle" isCentered>
        {email}
      </AppText>
      <CodeBoxes code={code} hasError={error !== null && code === ''} onChange={changeCode} />
      {resending.error ? (
        <ApiFailureNotice error={resending.error} onRetry={() => resending.mutate()} />
      ) : (
        <ApiFailureNotice error={error} onRetry={() => verifyCode(code)} />
      )}
      <Button
        label={t('auth.signIn')}
        disabled={code.length < CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => verifyCode(code)}
      />
      <Button
        label={canResend ? t('auth.resend') : t('auth.resendIn', { seconds: secondsLeft })}
        variant="outlined"
        disabled={!canResend}
        isBusy={resending.isPending}
        onPress={() => resending.mutate()}
      />
      <Button label={t('auth.changeEmail')} variant="text" onPress={onChangeEmail} />
    </>
  );
}
