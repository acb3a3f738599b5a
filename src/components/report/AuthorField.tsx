import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_AUTHOR_TEXT_LENGTH, type ReportAuthor } from '../../domain/reportAuthor';
import { TextField } from '../common/TextField';

const TEXT_PROPS = {
  autoCapitalize: 'words',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

const INPUT_PROPS: Record<keyof ReportAuthor, Partial<ComponentProps<typeof TextField>>> = {
  name: { ...TEXT_PROPS, autoComplete: 'name' },
  firm: { ...TEXT_PROPS, textContentType: 'organizationName' },
  phone: { inputMode: 'tel', autoComplete: 'tel', returnKeyType: 'done', isLeftToRight: true },
};

export function AuthorField({
  name,
  onSubmit,
}: {
  name: keyof ReportAuthor;
  onSubmit: () => void;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ReportAuthor>({ name });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage =
    name === 'phone'
      ? t('report.author.errors.phone')
      : t('report.author.errors.tooLong', { limit: MAX_AUTHOR_TEXT_LENGTH });
  return (
    <TextField
      {...INPUT_PROPS[name]}
      ref={ref}
      label={t(`report.author.${name}`)}
      value={value}
      error={fieldState.error && errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
