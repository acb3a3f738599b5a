import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

const ICON = 'text-box-plus-outline';

/** Opens an empty request form. */
export function NewRequestButton({ isIconOnly }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Control = isIconOnly ? IconButton : Button;
  return (
    <Control
      icon={ICON}
      label={t('requests.create')}
      onPress={() => navigation.navigate('RequestForm')}
    />
  );
}
