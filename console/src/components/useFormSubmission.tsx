import { useMutation } from '@tanstack/react-query';
import { App, Button, Form, type FormInstance, type FormProps } from 'antd';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode } from '../api/errors';
import { getErrorMessage } from '../i18n/messages';
import { ErrorAlert } from './ErrorAlert';
import { hasPendingUpload } from './formUploads';

export interface FormSubmissionOptions<Values> {
  /** Values without a field, such as `version`, reach `onSubmit` as they were when editing began. */
  initialValues?: Partial<Values>;
  /** Rejects with the API's error. Every query is refetched after it resolves. */
  onSubmit(values: Values, form: FormInstance<Values>): Promise<unknown>;
  /** Defaults to "Saved"; `null` shows none. */
  successMessage?: string | null;
}

interface FormSubmission<Values> {
  form: FormInstance<Values>;
  formProps: FormProps<Values>;
  isSubmitting: boolean;
  hasFailed: boolean;
  /** An error that belongs to no field of the form. */
  errorAlert: ReactNode;
}

/** Converts `lines[2].name.ja` to `['lines', 2, 'name', 'ja']`. */
function parseFieldPath(field: string): (string | number)[] {
  return field
    .split(/[.[\]]+/)
    .filter(Boolean)
    .map(part => (/^\d+$/.test(part) ? Number(part) : part));
}

/** Returns false if the error names no field of `form`. */
function showFieldError(form: FormInstance, error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === 'version_conflict') {
    return false;
  }
  const name = parseFieldPath(error.field ?? '');
  if (!form.getFieldsError().some(field => `${field.name}` === `${name}`)) {
    return false;
  }
  form.setFields([{ name, errors: [getErrorMessage(error)] }]);
  form.scrollToField(name, { focus: true });
  return true;
}

export function useFormSubmission<Values>(
  { initialValues, onSubmit, successMessage }: FormSubmissionOptions<Values>,
  onSuccess?: (form: FormInstance<Values>) => void,
): FormSubmission<Values> {
  const { t } = useTranslation();
  const { message } = App.useApp();
  const [form] = Form.useForm<Values>();
  const name = useId();
  const [formError, setFormError] = useState<unknown>(null);
  const mutation = useMutation({
    mutationFn: (values: Values) => onSubmit(values, form),
    onMutate: () => setFormError(null),
    onSuccess: () => {
      if (successMessage !== null) {
        message.success(successMessage ?? t('common.saved'));
      }
      onSuccess?.(form);
    },
    onError: error => {
      if (!showFieldError(form, error)) {
        setFormError(error);
      }
    },
  });

  function loadLatestVersion(): void {
    form.resetFields();
    setFormError(null);
  }

  function submitForm(): void {
    if (hasPendingUpload(form)) {
      message.warning(t('common.upload.pending'));
    } else if (!mutation.isPending) {
      mutation.mutate(form.getFieldsValue(true) as Values);
    }
  }

  const conflictAction = hasErrorCode(formError, 'version_conflict') && (
    <Button size="small" onClick={loadLatestVersion}>
      {t('common.loadLatest')}
    </Button>
  );
  return {
    form,
    formProps: {
      form,
      name,
      initialValues,
      layout: 'vertical',
      scrollToFirstError: { focus: true },
      onFinish: submitForm,
    },
    isSubmitting: mutation.isPending,
    hasFailed: mutation.isError,
    errorAlert: <ErrorAlert error={formError} action={conflictAction} />,
  };
}
