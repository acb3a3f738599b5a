import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useShowToast } from '../hooks/useShowToast';
import type { RootScreenProps } from '../navigation/routes';
import { useServices } from '../platform/services';
import { createSignInFlow } from '../services/signIn';

/** Returns to the screen that opened it once the user is signed in. */
export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices().config;
  const showToast = useShowToast();
  const [flow] = useState(() => createSignInFlow(apiBaseUrl));
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return (
    <Screen surface="document">
      <ScreenHeader title={t('auth.signIn')} hasBackButton />
      <ScreenScroll>
        {isCodeSent ? (
          <CodeStep
            flow={flow}
            email={email}
            onChangeEmail={() => setProgress({ email, isCodeSent: false })}
            onSignedIn={() => {
              showToast({ message: t('auth.signedIn') });
              navigation.goBack();
            }}
          />
        ) : (
          <EmailStep
            flow={flow}
            initialEmail={email}
            onCodeSent={(address) => setProgress({ email: address, isCodeSent: true })}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
