import { Button, Form } from 'antd';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import {
  useFormSubmission,
  type FormSubmissionOptions,
} from './useFormSubmission';

interface PageFormProps<Values> extends FormSubmissionOptions<Values> {
  submitLabel?: string;
  children: ReactNode;
}

/** A form that stays on its page. The router supports one per page. */
export function PageForm<Values>({
  submitLabel,
  children,
  ...options
}: PageFormProps<Values>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { form, formProps, isSubmitting, errorAlert } = useFormSubmission(
    options,
    savedForm => savedForm.resetFields(),
  );

  // An unedited form follows the server; an edited one keeps the version that it began with.
  const serializedValues = JSON.stringify(options.initialValues);
  useEffect(() => {
    if (!form.isFieldsTouched()) {
      form.resetFields();
    }
  }, [form, serializedValues]);

  const blocker = useBlocker(() => !isSubmitting && form.isFieldsTouched());
  useEffect(() => {
    if (blocker.state === 'blocked') {
      void confirmDiscard().then(isConfirmed =>
        isConfirmed ? blocker.proceed() : blocker.reset(),
      );
    }
  }, [blocker, confirmDiscard]);
  useBeforeUnload(event => {
    if (form.isFieldsTouched()) {
      event.preventDefault();
    }
  });

  return (
    <Form {...formProps}>
      {children}
      {errorAlert}
      <Button type="primary" htmlType="submit" loading={isSubmitting}>
        {submitLabel ?? t('common.save')}
      </Button>
    </Form>
  );
}
