import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/account/FormScreen';
import { PhoneField } from '../../components/account/PhoneField';
import { Column, FormTextField, Text, useToast } from '../../components/ui';
import {
  MAX_NAME_LENGTH,
  useTextValidators,
} from '../../hooks/useTextValidators';
import { useUpdateProfileMutation, useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import { completeSignIn } from '../../navigation/signInFlow';
import { isKanaName, normalizeKana } from '../../utils/kana';

/** Asks for the profile after the first sign-in, and edits it later. */
export function ProfileFormScreen(): ReactNode {
  const { t } = useI18n();
  const showToast = useToast();
  const userQuery = useUserQuery();
  const user = userQuery.data;
  const mutation = useUpdateProfileMutation();
  const validators = useTextValidators(MAX_NAME_LENGTH);
  const [isFirstEntry] = useState(user?.nameKanji === null);
  const form = useForm({
    values: {
      nameKanji: user?.nameKanji ?? '',
      nameKana: user?.nameKana ?? '',
      phone: user?.phone ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });

  function handleSaved(): void {
    if (!isFirstEntry) {
      showToast({ message: t('account.saved') });
    }
    void completeSignIn();
  }

  return (
    <FormScreen
      title={t('account.profile.title')}
      form={form}
      query={userQuery}
      mutation={mutation}
      toRequest={values => values}
      submitLabel={isFirstEntry ? t('account.profile.continue') : undefined}
      onSaved={handleSaved}
    >
      <Column gap="xxs">
        {isFirstEntry && (
          <Text role="heading" variant="title">
            {t('account.profile.introductionTitle')}
          </Text>
        )}
        <Text color="textSecondary">{t('account.profile.introduction')}</Text>
      </Column>
      <Column gap="md">
        <FormTextField
          form={form}
          name="nameKanji"
          nextName="nameKana"
          icon="person-outline"
          label={t('account.profile.nameKanji')}
          hint={t('account.profile.nameKanjiHint')}
          placeholder={t('account.profile.nameKanjiPlaceholder')}
          autoComplete="name"
          rules={{ validate: validators }}
        />
        <FormTextField
          form={form}
          name="nameKana"
          nextName="phone"
          icon="text-outline"
          label={t('account.profile.nameKana')}
          placeholder={t('account.profile.nameKanaPlaceholder')}
          autoComplete="off"
          formatOnBlur={normalizeKana}
          rules={{
            validate: {
              ...validators,
              kana: text =>
                isKanaName(text) || t('account.profile.nameKanaInvalid'),
            },
          }}
        />
        <PhoneField form={form} name="phone" />
      </Column>
    </FormScreen>
  );
}
