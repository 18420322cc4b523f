import type { ParseKeys, TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/ApiError';
import { formatTokyoDate } from './format';
import type { DateInput, DateStyle, Language } from './format';
import { i18n } from './instance';
import { en } from './resources';

export type LocalizedText = Record<Language, string>;

export interface I18n {
  t: TFunction;
  language: Language;
  localizeText(text: LocalizedText): string;
  formatDate(value: DateInput, style?: DateStyle): string;
  /** Translates an `ApiError` by its code, with its `parameters`. Anything else gets a general message. */
  getErrorMessage(error: unknown): string;
}

function translateError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    const area = Object.entries(en).find(([, { errors }]) =>
      Object.hasOwn(errors, error.code),
    )?.[0];
    if (area) {
      return t(`${area}.errors.${error.code}` as ParseKeys, {
        replace: error.parameters,
      });
    }
  }
  return t('common.errors.unexpected_response');
}

export function useI18n(): I18n {
  const { t } = useTranslation(undefined, { i18n });
  const language = i18n.language as Language;

  return useMemo(
    () => ({
      t,
      language,
      localizeText: text => text[language],
      formatDate: (value, style) => formatTokyoDate(value, language, style),
      getErrorMessage: error => translateError(t, error),
    }),
    [t, language],
  );
}
