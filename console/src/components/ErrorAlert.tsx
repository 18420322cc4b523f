import { Alert } from 'antd';
import type { ReactNode } from 'react';

import { ApiError } from '../api/errors';
import { getErrorMessage } from '../i18n/messages';

interface ErrorAlertProps {
  error: unknown;
  action?: ReactNode;
}

export function ErrorAlert({ error, action }: ErrorAlertProps): ReactNode {
  if (!error) {
    return null;
  }
  // The translation of `invalid_field` does not name the field or the cause.
  const isInvalidField =
    error instanceof ApiError && error.code === 'invalid_field';
  return (
    <Alert
      type="error"
      showIcon
      title={getErrorMessage(error)}
      description={isInvalidField ? error.message : action}
      style={{ marginBottom: 16 }}
    />
  );
}
