import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useI18n } from '../../i18n';
import { formatPartialPhone, parsePhone } from '../../utils/phone';
import { FormTextField } from '../ui';
import type { FormTextFieldProps } from '../ui';

type PhoneFieldProps<Values extends FieldValues> = Pick<
  FormTextFieldProps<Values>,
  'form' | 'name' | 'nextName' | 'hint' | 'editable' | 'onSubmitEditing'
> & { label?: string };

/** A required Japanese phone number. */
export function PhoneField<Values extends FieldValues>({
  label,
  ...props
}: PhoneFieldProps<Values>): ReactNode {
  const { t } = useI18n();
  return (
    <FormTextField
      {...props}
      label={label ?? t('account.phone.label')}
      icon="call-outline"
      placeholder={t('account.phone.placeholder')}
      inputMode="tel"
      autoComplete="tel"
      formatOnChange={formatPartialPhone}
      formatOnBlur={text => parsePhone(text) ?? text}
      rules={{
        required: true,
        validate: text =>
          parsePhone(text) !== null || t('account.phone.invalid'),
      }}
    />
  );
}
