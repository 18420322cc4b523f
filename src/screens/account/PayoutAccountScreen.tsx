import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormScreen } from '../../components/account/FormScreen';
import {
  Column,
  Field,
  FormTextField,
  SegmentedControl,
  Text,
  useToast,
} from '../../components/ui';
import {
  MAX_NAME_LENGTH,
  useTextValidators,
} from '../../hooks/useTextValidators';
import {
  useUpdatePayoutAccountMutation,
  useUserQuery,
} from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { isHolderName, normalizeKana } from '../../utils/kana';
import { extractDigits } from '../../utils/digits';

const ACCOUNT_TYPES = ['ordinary', 'current'] as const;

export function PayoutAccountScreen({
  navigation,
}: ScreenProps<'PayoutAccount'>): ReactNode {
  const { t } = useI18n();
  const showToast = useToast();
  const userQuery = useUserQuery();
  const mutation = useUpdatePayoutAccountMutation();
  const validators = useTextValidators(MAX_NAME_LENGTH);
  const form = useForm<Schemas['BankAccount']>({
    values: userQuery.data?.payoutAccount ?? {
      bankName: '',
      branchName: '',
      accountType: 'ordinary',
      accountNumber: '',
      holderName: userQuery.data?.nameKana ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const accountType = useController({
    control: form.control,
    name: 'accountType',
  }).field;

  function handleSaved(): void {
    showToast({ message: t('account.saved') });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('account.payout.title')}
      form={form}
      query={userQuery}
      mutation={mutation}
      toRequest={values => values}
      onSaved={handleSaved}
    >
      <Text color="textSecondary">{t('account.payout.introduction')}</Text>
      <Column gap="md">
        <FormTextField
          form={form}
          name="bankName"
          nextName="branchName"
          label={t('account.payout.bankName')}
          placeholder={t('account.payout.bankNamePlaceholder')}
          autoComplete="off"
          rules={{ validate: validators }}
        />
        <FormTextField
          form={form}
          name="branchName"
          nextName="accountNumber"
          label={t('account.payout.branchName')}
          placeholder={t('account.payout.branchNamePlaceholder')}
          hint={t('account.payout.branchNameHint')}
          autoComplete="off"
          rules={{ validate: validators }}
        />
        <Field label={t('account.payout.accountType')}>
          <SegmentedControl
            label={t('account.payout.accountType')}
            options={ACCOUNT_TYPES.map(value => ({
              value,
              label: t(`account.payout.${value}`),
            }))}
            value={accountType.value}
            onChange={accountType.onChange}
          />
        </Field>
        <FormTextField
          form={form}
          name="accountNumber"
          nextName="holderName"
          label={t('account.payout.accountNumber')}
          placeholder={t('account.payout.accountNumberPlaceholder')}
          inputMode="numeric"
          autoComplete="off"
          formatOnChange={extractDigits}
          rules={{
            required: true,
            maxLength: {
              value: 7,
              message: t('account.payout.accountNumberInvalid'),
            },
          }}
        />
        <FormTextField
          form={form}
          name="holderName"
          label={t('account.payout.holderName')}
          hint={t('account.payout.holderNameHint')}
          autoComplete="off"
          formatOnBlur={normalizeKana}
          rules={{
            validate: {
              ...validators,
              characters: text =>
                isHolderName(text) || t('account.payout.holderNameInvalid'),
            },
          }}
        />
      </Column>
    </FormScreen>
  );
}
