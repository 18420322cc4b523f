import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { useReferralCheckQuery } from '../../hooks/useOrders';
import type { OrderPreview } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useTheme } from '../../theme';
import {
  parseReferralCode,
  writeInvitedReferralCode,
} from '../../utils/referralCode';
import { FormTextField, Icon } from '../ui';

export interface ReferralFormValues {
  referralCode: string;
}

interface ReferralCodeFieldProps {
  form: UseFormReturn<ReferralFormValues>;
  preview: OrderPreview;
}

/** Checks a code as soon as it is complete, and stores it for the next visit to Order Review. */
export function ReferralCodeField({
  form,
  preview,
}: ReferralCodeFieldProps): ReactNode {
  const { t, getErrorMessage } = useI18n();
  const { colors } = useTheme();
  const text = useWatch({ control: form.control, name: 'referralCode' });
  const checkQuery = useReferralCheckQuery(parseReferralCode(text ?? ''));
  const hintName = checkQuery.isSuccess ? 'accepted' : 'hint';

  return (
    <FormTextField
      form={form}
      name="referralCode"
      isOptional
      label={t('order.referral.label')}
      icon="gift-outline"
      placeholder={t('order.referral.placeholder')}
      keyboardType="ascii-capable"
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      formatOnBlur={value => parseReferralCode(value) ?? value}
      rules={{
        validate: value =>
          value.trim() === '' ||
          parseReferralCode(value) !== null ||
          t('order.referral.invalid'),
        onChange: ({ target }) =>
          void writeInvitedReferralCode(parseReferralCode(target.value)),
      }}
      hint={
        preview.canUseReferralCode
          ? t(`order.referral.${hintName}`, {
              rewardJpy: preview.referralRewardJpy,
            })
          : t('order.referral.firstOrderOnly')
      }
      error={checkQuery.error ? getErrorMessage(checkQuery.error) : undefined}
      trailing={
        checkQuery.isFetching ? (
          <ActivityIndicator color={colors.primaryText} />
        ) : (
          checkQuery.isSuccess && (
            <Icon name="checkmark-circle" size={22} color="success" />
          )
        )
      }
    />
  );
}
