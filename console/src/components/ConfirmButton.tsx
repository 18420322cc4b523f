import { Form, Input } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextRules, MAX_NOTE_LENGTH } from '../utils/rules';
import { FormButton, type FormButtonProps } from './FormModal';

/** Asks before an action that needs no input. The submit button repeats `label`. */
export function ConfirmButton(props: FormButtonProps<object>): ReactNode {
  return <FormButton submitLabel={props.label} width={460} {...props} />;
}

/** Asks for the `reason` of an action. `children` are further fields, above it. */
export function ReasonButton<Values extends { reason: string }>({
  children,
  ...props
}: FormButtonProps<Values>): ReactNode {
  return (
    <FormButton<Values> submitLabel={props.label} {...props}>
      {children}
      <ReasonField />
    </FormButton>
  );
}

export function ReasonField({ extra }: { extra?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Form.Item
      name="reason"
      label={t('common.reason')}
      extra={extra}
      rules={createTextRules(MAX_NOTE_LENGTH)}
    >
      <Input.TextArea autoSize={{ minRows: 3, maxRows: 8 }} />
    </Form.Item>
  );
}
