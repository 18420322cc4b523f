import { Alert } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/errors';
import { getErrorMessage } from '../i18n/messages';

interface ErrorAlertProps {
  error: unknown;
  action?: ReactNode;
}

export function ErrorAlert({ error, action }: ErrorAlertProps): ReactNode {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  // Outside its field, the translation of `invalid_field` does not say which value it means.
  const isInvalidField =
    error instanceof ApiError && error.code === 'invalid_field';
  return (
    <Alert
      type="error"
      showIcon
      title={getErrorMessage(error)}
      description={
        isInvalidField
          ? t('common.invalidFieldPath', { path: error.field })
          : action
      }
      style={{ marginBottom: 16 }}
    />
  );
}
