import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmail } from '../../domain/signInInput';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../platform/services';
import type { SignInFlow } from '../../services/signIn';
import { ApiFailureNotice } from '../common/ApiFailure';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { IconHeading } from './IconHeading';

interface EmailStepProps {
  flow: SignInFlow;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ flow, initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { linkBaseUrl } = useServices().config;
  const openUrl = useOpenUrl();
  const [text, setText] = useState(initialEmail);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const email = parseEmail(text);
  const sending = useMutation({
    mutationFn: (address: string) => flow.requestCode(address, language),
    onSuccess: (_, address) => onCodeSent(address),
  });

  function sendCode(): void {
    setWasSubmitted(true);
    if (email !== null && !sending.isPending) sending.mutate(email);
  }

  return (
    <>
      <IconHeading icon="email-outline" title={t('auth.emailTitle')} />
      <AppText tone="bodyText">{t('auth.emailBody')}</AppText>
      <TextField
        label={t('auth.email')}
        value={text}
        error={wasSubmitted && email === null ? t('auth.emailInvalid') : undefined}
        onChangeText={setText}
        onSubmitEditing={sendCode}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        isLeftToRight
      />
      <ApiFailureNotice error={sending.error} onRetry={sendCode} />
      <Button label={t('auth.sendCode')} isBusy={sending.isPending} onPress={sendCode} />
      <Button
        role="link"
        label={t('auth.privacy')}
        variant="text"
        onPress={() => openUrl(`${linkBaseUrl}/privacy?lang=${language}`)}
      />
    </>
  );
}
