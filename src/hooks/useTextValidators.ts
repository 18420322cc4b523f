import { useI18n } from '../i18n';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LINE_LENGTH = 200;

type Validator = (text: string) => true | string;

type TextValidators = {
  required: Validator;
  maxLength: Validator;
};

/** Validators for a field's `rules.validate`. Like the server, they ignore surrounding spaces and count code points. */
export function useTextValidators(maxLength: number): TextValidators {
  const { t } = useI18n();
  return {
    required: text => text.trim() !== '' || t('common.required'),
    maxLength: text =>
      [...text.trim()].length <= maxLength ||
      t('account.tooLong', { maxLength }),
  };
}
