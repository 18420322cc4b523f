import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Introduction } from '../../components/account/Introduction';
import {
  Column,
  IconTile,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonGroup,
  useCopyText,
} from '../../components/ui';
import { useSellerQuery } from '../../hooks/useSeller';
import { useI18n } from '../../i18n';
import { radii } from '../../theme';

const ICON_SIZE = 72;
const CONTACT_CARD_HEIGHT = 204;

export function SupportScreen(): ReactNode {
  const { t, localizeText } = useI18n();
  const sellerQuery = useSellerQuery();
  const copyText = useCopyText();

  /** A device without a phone or mail app gets the value on its clipboard instead. */
  function openContact(scheme: 'tel' | 'mailto', value: string): void {
    Linking.openURL(`${scheme}:${value}`).catch(() => copyText(value));
  }

  return (
    <Screen title={t('account.support.title')}>
      <QueryState query={sellerQuery} skeleton={<SupportSkeleton />}>
        {({ phone, supportEmail, supportHours }) => (
          <>
            <Introduction
              title={t('account.support.heading')}
              message={t('account.support.message')}
            >
              <IconTile name="chatbubble-ellipses-outline" size={ICON_SIZE} />
            </Introduction>
            <RowGroup>
              <ListRow
                icon="call-outline"
                title={phone}
                description={t('account.support.phone')}
                onPress={() => openContact('tel', phone)}
              />
              <ListRow
                icon="mail-outline"
                title={supportEmail}
                description={t('account.support.email')}
                onPress={() => openContact('mailto', supportEmail)}
              />
              <ListRow
                icon="time-outline"
                title={localizeText(supportHours)}
                description={t('account.support.hours')}
              />
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function SupportSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Column align="center" gap="xl">
        <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={radii.full} />
        <Skeleton width="60%" height={24} />
        <Skeleton width="75%" />
        <Skeleton height={CONTACT_CARD_HEIGHT} radius={radii.card} />
      </Column>
    </SkeletonGroup>
  );
}
