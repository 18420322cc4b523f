import { useState } from 'react';
import type { ReactNode } from 'react';

import { Introduction } from '../../components/account/Introduction';
import { CODE_LENGTH, CodeInput } from '../../components/auth/CodeInput';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  IconTile,
  OfflineHint,
  Row,
  Screen,
  Text,
  useToast,
} from '../../components/ui';
import { useEmailLinkMutation, useVerifyMutation } from '../../hooks/useAuth';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/ApiError';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({
  navigation,
  route,
}: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t, getErrorMessage } = useI18n();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const verification = useVerifyMutation();
  const resend = useEmailLinkMutation();

  function verifyCode(enteredCode: string): void {
    verification.mutate(
      { email, code: enteredCode },
      {
        // After a connection failure the code is kept, to be sent again.
        onError: error =>
          hasErrorCode(
            error,
            'sign_in_code_incorrect',
            'sign_in_code_expired',
          ) && setCode(''),
      },
    );
  }

  function handleCodeChange(enteredCode: string): void {
    if (verification.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH) {
      verifyCode(enteredCode);
    } else {
      verification.reset();
    }
  }

  function handleResent(): void {
    restartCountdown();
    setCode('');
    verification.reset();
    showToast({ message: t('auth.code.resent') });
  }

  return (
    <Screen
      title={t('common.signIn')}
      footer={
        <>
          <OfflineHint />
          <Button
            label={t('common.signIn')}
            isLoading={verification.isPending}
            disabled={!isOnline || code.length < CODE_LENGTH}
            onPress={() => verifyCode(code)}
          />
        </>
      }
    >
      <Introduction
        title={t('auth.code.title')}
        message={t('auth.code.message')}
      >
        <IconTile name="mail-unread-outline" size={72} />
      </Introduction>
      <Card>
        <Row gap="xs">
          <Column fill>
            <Text variant="bodyStrong">{email}</Text>
          </Column>
          <Button
            variant="secondary"
            size="small"
            label={t('common.edit')}
            accessibilityLabel={t('auth.code.editEmail')}
            onPress={() => navigation.goBack()}
          />
        </Row>
        <CodeInput
          value={code}
          onChange={handleCodeChange}
          error={
            verification.error ? getErrorMessage(verification.error) : undefined
          }
        />
      </Card>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.code.hint')}
        </Text>
        <ErrorNotice error={resend.error} />
        <Button
          variant="ghost"
          size="small"
          label={
            remainingSeconds > 0
              ? t('auth.code.resendIn', { seconds: remainingSeconds })
              : t('auth.code.resend')
          }
          isLoading={resend.isPending}
          disabled={remainingSeconds > 0 || !isOnline}
          onPress={() => resend.mutate(email, { onSuccess: handleResent })}
        />
      </Column>
    </Screen>
  );
}
