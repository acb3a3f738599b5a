import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../stores/storesContext';
import { spacing } from '../../theme/metrics';
import { IconHeading } from '../auth/IconHeading';
import { SignInButton } from '../auth/SignInButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';

/** The top of Account: the invitation to sign in, or the account's address and its requests. */
export function IdentityCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAppStore('auth', (state) => state.session?.email);

  if (email === undefined) {
    return (
      <Card style={styles.invitation}>
        <IconHeading icon="shield-account-outline" title={t('auth.invitationTitle')} />
        <AppText tone="bodyText">{t('auth.invitation')}</AppText>
        <SignInButton />
      </Card>
    );
  }
  return (
    <Card style={styles.identity}>
      <IconHeading icon="account-outline" overline={t('auth.signedInAs')} title={email} />
      <Divider />
      <ListRow
        icon="text-box-outline"
        title={t('requests.mine')}
        onPress={() => navigation.navigate('MyRequests')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: spacing.medium },
  identity: { paddingBottom: spacing.small },
});
