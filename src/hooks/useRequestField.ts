import { type FieldPath, useController, type UseControllerReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RequestFormInput, RequestProblem } from '../domain/requestForm';

/** Binds one field of the enclosing request form, with its error in the user's language. */
export function useRequestField<Name extends FieldPath<RequestFormInput>>(
  name: Name,
): UseControllerReturn<RequestFormInput, Name>['field'] & { error: string | undefined } {
  const { t } = useTranslation();
  const { field, fieldState } = useController<RequestFormInput, Name>({ name });
  const problem = fieldState.error?.message as RequestProblem | undefined;
  return { ...field, error: problem && t(`requests.problems.${problem}`) };
}
