import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { User } from '../../hooks/useUser';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { createThemedStyles, radii } from '../../theme';
import { Card, Column, Icon, Row, Skeleton, SkeletonGroup, Text } from '../ui';

const AVATAR_SIZE = 60;
const REFERRAL_CARD_HEIGHT = 204;

export function ProfileHeader({ user }: { user: User }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const name = user.nameKanji ?? t('account.myPage.completeProfile');
  // Spreading keeps a character outside the Basic Multilingual Plane, such as 𠮷, whole.
  const [initial] = [...(user.nameKanji ?? '')];

  return (
    <Card
      accessibilityLabel={`${name}, ${user.email}, ${t('account.myPage.editProfile')}`}
      onPress={() => navigation.navigate('ProfileForm')}
    >
      <Row gap="md">
        <View style={styles.avatar}>
          {initial ? (
            <Text variant="title" color="primaryText">
              {initial}
            </Text>
          ) : (
            <Icon name="person-outline" size={26} color="primaryText" />
          )}
        </View>
        <Column fill>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}

/** Stands in for the header and the referral card below it. */
export function ProfileSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card>
        <Row gap="md">
          <Skeleton
            width={AVATAR_SIZE}
            height={AVATAR_SIZE}
            radius={radii.full}
          />
          <Column fill gap="sm">
            <Skeleton width="50%" />
            <Skeleton width="75%" height={12} />
          </Column>
        </Row>
      </Card>
      <Skeleton height={REFERRAL_CARD_HEIGHT} radius={radii.banner} />
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primarySurface,
  },
}));
