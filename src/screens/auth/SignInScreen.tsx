import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Introduction } from '../../components/account/Introduction';
import { EmailForm } from '../../components/auth/EmailForm';
import { IdentityButtons } from '../../components/auth/IdentityButtons';
import {
  Button,
  Card,
  Column,
  IconButton,
  LogoTile,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useI18n();
  return (
    <Screen
      title={t('common.signIn')}
      headerLeft={
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Column justify="center" gap="xl" style={styles.content}>
        <Introduction
          isImageOptional
          title={t('auth.signIn.title')}
          message={t('auth.signIn.message')}
        >
          <LogoTile />
        </Introduction>
        <Card style={styles.card}>
          <EmailForm />
          <IdentityButtons />
        </Card>
        <Column>
          <Text variant="caption" color="textSecondary" align="center">
            {t('auth.signIn.consent')}
          </Text>
          <Row justify="center" wrap>
            {(['terms', 'privacy_policy'] as const).map(kind => (
              <Button
                key={kind}
                variant="ghost"
                size="small"
                label={t(`account.legal.${kind}`)}
                onPress={() => navigation.navigate('LegalDocument', { kind })}
              />
            ))}
          </Row>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  card: { gap: spacing.md, padding: spacing.lg },
});
