import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasUnsyncedEdits } from '../../domain/follows/followList';
import { useAccountId } from '../../hooks/useAuth';
import { useAppStore } from '../../stores/storesContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** Says where the list is stored, unless the account has all of it. */
export function FollowSyncNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAccountId() !== null;
  const isSynced = useAppStore('follows', (state) => !hasUnsyncedEdits(state.list));
  if (isSignedIn && isSynced) return null;
  return (
    <View style={styles.note}>
      <AppText variant="caption" tone="secondaryText" isCentered>
        {t(isSignedIn ? 'follows.notSynced' : 'follows.signInHint')}
      </AppText>
      {!isSignedIn && (
        <Button
          variant="text"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', paddingTop: spacing.small, paddingHorizontal: spacing.page },
});
