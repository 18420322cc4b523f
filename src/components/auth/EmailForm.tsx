import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useEmailLinkMutation } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { hasErrorCode } from '../../services/ApiError';
import {
  Button,
  Column,
  FormError,
  FormTextField,
  OfflineHint,
  useFormErrorHandler,
} from '../ui';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

export function EmailForm(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { email: '' } });
  const mutation = useEmailLinkMutation();
  const onError = useFormErrorHandler(form);

  const submitForm = form.handleSubmit(values => {
    const email = normalizeEmail(values.email);
    mutation.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError,
    });
  });

  return (
    <Column gap="md">
      <FormTextField
        form={form}
        name="email"
        icon="mail-outline"
        label={t('auth.signIn.email')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={mutation.isPending ? undefined : submitForm}
        rules={{
          validate: text =>
            EMAIL_PATTERN.test(normalizeEmail(text)) ||
            t('auth.signIn.emailInvalid'),
        }}
      />
      <FormError form={form} />
      <OfflineHint />
      <Button
        label={t('auth.signIn.sendLink')}
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
      {hasErrorCode(mutation.error, 'too_many_sign_in_requests') && (
        <Button
          variant="ghost"
          size="small"
          label={t('auth.signIn.enterCode')}
          onPress={() =>
            navigation.navigate('SignInCode', {
              email: normalizeEmail(form.getValues('email')),
            })
          }
        />
      )}
    </Column>
  );
}
