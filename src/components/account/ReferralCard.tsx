import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useShare } from '../../hooks/useShare';
import { useI18n } from '../../i18n';
import { radii, spacing, useTheme } from '../../theme';
import { REFERRAL_REWARD_JPY } from '../../utils/referralCode';
import { Button, Column, Icon, Row, Text, useCopyText } from '../ui';

export function ReferralCard({ code }: { code: string }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { apiBaseUrl } = useDependencies();
  const shareContent = useShare();
  const copyText = useCopyText();
  const values = { code, rewardJpy: REFERRAL_REWARD_JPY };

  function shareCode(): void {
    shareContent({
      title: t('account.referrals.cardTitle'),
      message: t('account.referrals.shareMessage', values),
      url: `${apiBaseUrl}/referral?code=${code}`,
    });
  }

  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Column gap="xxs">
        <Row gap="xs">
          <Icon name="gift-outline" color="onPrimary" />
          <Text
            role="heading"
            variant="heading"
            color="onPrimary"
            style={styles.title}
          >
            {t('account.referrals.cardTitle')}
          </Text>
        </Row>
        <Text variant="bodySmall" color="onPrimary">
          {t('account.referrals.cardMessage', values)}
        </Text>
      </Column>
      <Text
        variant="display"
        color="onPrimary"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        selectable
        style={styles.code}
      >
        {code}
      </Text>
      <Row gap="xs">
        <Button
          variant="onPrimary"
          size="small"
          icon="copy-outline"
          label={t('account.referrals.copy')}
          accessibilityLabel={t('common.copy', {
            label: t('account.referrals.code'),
          })}
          onPress={() => copyText(code)}
          style={styles.button}
        />
        <Button
          variant="onPrimary"
          size="small"
          icon="share-outline"
          label={t('common.share')}
          onPress={shareCode}
          style={styles.button}
        />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.banner },
  title: { flexShrink: 1 },
  // Eight of the widest letters fit a screen that is 320 wide.
  code: { fontSize: 28, letterSpacing: 3 },
  button: { flex: 1 },
});
