import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInButton } from '../components/auth/SignInButton';
import { ApiFailureNotice } from '../components/common/ApiFailure';
import { Button } from '../components/common/Button';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { ListGroup, ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Screen, ScreenScroll } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateMessage } from '../components/common/StateMessage';
import type { RootScreenProps } from '../navigation/routes';
import { useAppStore } from '../stores/storesContext';

function Consequences() {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup title={t('auth.deletion.removed')}>
        <ListRow icon="account-remove-outline" title={t('auth.deletion.account')} />
        <ListRow icon="text-box-remove-outline" title={t('auth.deletion.requests')} />
        <ListRow icon="bell-off-outline" title={t('auth.deletion.follows')} />
      </ListGroup>
      <ListGroup title={t('auth.deletion.kept')}>
        <ListRow
          icon="lightning-bolt-outline"
          title={t('auth.deletion.credits')}
          subtitle={t('auth.deletion.creditsBody')}
        />
      </ListGroup>
      <Notice tone="warning" message={t('auth.deletion.subscription')} />
    </>
  );
}

/** The first step states the consequences. The second names the account and asks again. */
export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const isDeleted = useAppStore('auth', (state) => state.signOutReason === 'deleted');
  const email = useAppStore('auth', (state) => state.session?.email);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: useAppStore('auth', (state) => state.deleteAccount),
  });

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function deleteAccount(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  const needsSignIn = email === undefined && !isDeleted;
  return (
    <Screen surface="document">
      <ScreenHeader title={t('auth.deletion.title')} hasBackButton />
      <ScreenScroll>
        {needsSignIn ? (
          <StateMessage icon="account-lock-outline" title={t('auth.deletion.signedOut')}>
            <SignInButton />
          </StateMessage>
        ) : (
          <>
            <Consequences />
            <ApiFailureNotice error={deletion.error} onRetry={deleteAccount} />
            <Button
              label={t('auth.deletion.proceed')}
              variant="danger"
              isBusy={deletion.isPending}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </ScreenScroll>
      {isConfirming && email !== undefined && (
        <ConfirmSheet
          isDestructive
          title={t('auth.deletion.question')}
          message={t('auth.deletion.confirmBody', { email })}
          confirmLabel={t('auth.deletion.confirm')}
          onConfirm={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
