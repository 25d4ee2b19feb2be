import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isErrorReason } from '../../features/errors/AppError';
import { TextField, type TextFieldProps } from './TextField';

export type FormFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A text field of a react-hook-form form whose schema uses ErrorReason values as messages. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { control, name, ...fieldProps } = props;
  const { t } = useTranslation('errors');
  const { field, fieldState } = useController({ control, name });
  const reason = fieldState.error?.message;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(isErrorReason(reason) ? reason : 'invalidInput')}
    />
  );
}
