import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountId } from '../../hooks/useAuth';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppStore } from '../../stores/storesContext';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListGroup, ListRow } from '../common/ListRow';

function SignedInActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useMutation({
    mutationFn: useAppStore('auth', (state) => state.signOut),
    onError() {
      setIsConfirming(false);
      showToast({ message: t('common.saveFailed') });
    },
  });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('auth.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t('auth.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('auth.signOut.question')}
          message={t('auth.signOut.body')}
          confirmLabel={t('auth.signOut.confirm')}
          isBusy={signingOut.isPending}
          onConfirm={() => signingOut.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The bottom of Account. Renders nothing while signed out. */
export function SessionActions() {
  return useAccountId() === null ? null : <SignedInActions />;
}
