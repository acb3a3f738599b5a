import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any navigation, Android's back and the iOS swipe included, drops an edited form. */
export function DiscardGuard({ isSaved }: { isSaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('requests.discard.question')}
      message={t('requests.discard.body')}
      confirmLabel={t('requests.discard.confirm')}
      cancelLabel={t('requests.discard.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
