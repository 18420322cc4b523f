import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
import { spacing } from '../../theme';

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
        isImageOptional
        title={t('auth.code.title')}
        message={t('auth.code.message')}
      >
        <IconTile name="mail-unread-outline" size={56} />
      </Introduction>
      <Card>
        <Row>
          <Column fill>
            <Text variant="caption" color="textSecondary">
              {t('auth.code.sentTo')}
            </Text>
            <Text variant="label">{email}</Text>
          </Column>
          <Button
            variant="ghost"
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
        {remainingSeconds > 0 ? (
          <Text
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.countdown}
          >
            {t('auth.code.resendIn', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="ghost"
            size="small"
            label={t('auth.code.resend')}
            isLoading={resend.isPending}
            disabled={!isOnline}
            onPress={() => resend.mutate(email, { onSuccess: handleResent })}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.sm, fontVariant: ['tabular-nums'] },
});
