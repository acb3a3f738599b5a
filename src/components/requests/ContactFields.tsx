import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RequestFormInput } from '../../domain/requestForm';
import { useRequestField } from '../../hooks/useRequestField';
import { TextField } from '../common/TextField';
import { maskPhoneNumber, PHONE_PLACEHOLDER } from './phoneMask';

export function NameField() {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<RequestFormInput>();
  const { ref, value, error, onChange, onBlur } = useRequestField('name');
  return (
    <TextField
      {...{ ref, value, error, onBlur }}
      label={t('requests.name')}
      onChangeText={onChange}
      onSubmitEditing={() => setFocus('phone')}
      submitBehavior="submit"
      enterKeyHint="next"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function PhoneField() {
  const { t } = useTranslation();
  const { ref, value, error, onChange, onBlur } = useRequestField('phone');
  return (
    <TextField
      {...{ ref, value, error, onBlur }}
      label={t('requests.phone')}
      hint={t('requests.phoneHint')}
      placeholder={PHONE_PLACEHOLDER}
      onChangeText={(text) => onChange(maskPhoneNumber(text))}
      enterKeyHint="done"
      inputMode="tel"
      autoComplete="tel"
      isLeftToRight
    />
  );
}
