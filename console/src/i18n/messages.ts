import i18next from 'i18next';

import { ApiError, NetworkError } from '../api/errors';
import { en } from './en';

/** Looks up a server-side identifier in the same section of every area's translations. */
function translateIdentifier(
  section: 'errors' | 'invalidFields' | 'auditActions',
  identifier: string,
  defaultValue: string,
  parameters: Record<string, unknown> = {},
): string {
  const keys = Object.keys(en).map(area => `${area}.${section}.${identifier}`);
  return i18next.t(keys, { defaultValue, replace: parameters });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return i18next.t('common.networkError');
  }
  if (!(error instanceof ApiError)) {
    return i18next.t('common.errors.internal_error');
  }
  if (error.code === 'invalid_field') {
    const fieldName = error.field?.split('.').at(-1) ?? '';
    return translateIdentifier(
      'invalidFields',
      fieldName,
      i18next.t('common.errors.invalid_field'),
    );
  }
  const defaultMessage = i18next.t('common.requestRefused', {
    code: error.code,
  });
  return translateIdentifier(
    'errors',
    error.code,
    defaultMessage,
    error.parameters,
  );
}

export function getAuditActionLabel(action: string): string {
  return translateIdentifier('auditActions', action, action);
}
