import type { ReactNode } from 'react';
import { get, useController, useFormState } from 'react-hook-form';
import type {
  FieldPath,
  FieldValues,
  UseControllerProps,
  UseFormReturn,
} from 'react-hook-form';

import { useI18n } from '../../i18n';
import { ApiError } from '../../services/ApiError';
import { Notice } from './Notice';
import { SelectField } from './SelectField';
import type { SelectFieldProps } from './SelectField';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export interface FormControlProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
  /** `required: true` uses the shared message; other rules give their own. */
  rules?: UseControllerProps<Values>['rules'];
}

export interface FormTextFieldProps<Values extends FieldValues>
  extends
    FormControlProps<Values>,
    Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  /** The field that the keyboard's Next key focuses. */
  nextName?: FieldPath<Values>;
  /** Rewrites each keystroke. Not for Japanese text: it interrupts IME composition on iOS. */
  formatOnChange?: (text: string) => string;
  formatOnBlur?: (text: string) => string;
}

function useFormField<Values extends FieldValues>({
  form,
  name,
  rules,
}: FormControlProps<Values>): ReturnType<
  typeof useController<Values>
>['field'] & { error?: string } {
  const { t } = useI18n();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules,
  });
  return {
    ...field,
    error:
      fieldState.error && (fieldState.error.message || t('common.required')),
  };
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  rules,
  nextName,
  formatOnChange,
  formatOnBlur,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useFormField({
    form,
    name,
    rules,
  });
  const text: string = value ?? '';
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: props.multiline ? 'default' : 'done' };

  return (
    <TextField
      {...returnKeyProps}
      {...props}
      ref={ref}
      value={text}
      error={error ?? props.error}
      onChangeText={typed => onChange(formatOnChange?.(typed) ?? typed)}
      onBlur={() => {
        const formatted = formatOnBlur?.(text) ?? text;
        if (formatted !== text) {
          onChange(formatted);
        }
        onBlur();
      }}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  rules,
  ...props
}: FormControlProps<Values> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange'>): ReactNode {
  const { value, onChange, error } = useFormField({ form, name, rules });
  return (
    <SelectField {...props} value={value} onChange={onChange} error={error} />
  );
}

/**
 * Returns a mutation's `onError`. It shows the problem beside the field that it names,
 * and in `FormError` when the form has no such field.
 */
export function useFormErrorHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): (error: unknown) => void {
  const { getErrorMessage } = useI18n();
  return error => {
    const message = getErrorMessage(error);
    const field = error instanceof ApiError ? error.field : null;
    // A request may nest a flat form: `address.postcode` is then the form's `postcode`.
    const name = [field, field?.split('.').at(-1)].find(
      candidate => candidate && get(form.getValues(), candidate) !== undefined,
    );
    if (name) {
      form.setError(
        name as FieldPath<Values>,
        { type: 'server', message },
        { shouldFocus: true },
      );
    } else {
      form.setError('root.server', { message });
    }
  };
}

/** Shows a failed submission that no single field caused. */
export function FormError<Values extends FieldValues>({
  form,
}: Pick<FormControlProps<Values>, 'form'>): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.server
    ?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
