import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function SignInButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button label={t('auth.signIn')} icon="login" onPress={() => navigation.navigate('SignIn')} />
  );
}
