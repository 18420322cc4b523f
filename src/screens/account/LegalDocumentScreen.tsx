import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components/ui';
import { useLegalDocumentQuery, useSellerQuery } from '../../hooks/useSeller';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const HEADING_PREFIX = '# ';

const textSkeleton = (
  <SkeletonGroup>
    {(['45%', '100%', '100%', '70%', '40%', '100%', '85%'] as const).map(
      (width, index) => (
        <Skeleton key={index} width={width} />
      ),
    )}
  </SkeletonGroup>
);

export function LegalDocumentScreen({
  route,
}: ScreenProps<'LegalDocument'>): ReactNode {
  const { kind } = route.params;
  const { t, localize } = useI18n();
  const documentQuery = useLegalDocumentQuery(kind);

  return (
    <Screen title={t(`account.legal.${kind}`)}>
      {kind === 'seller_notice' && <SellerDetails />}
      <QueryState query={documentQuery} skeleton={textSkeleton}>
        {({ text, updatedAt }) => (
          <Column gap="xs">
            <Text variant="caption" color="textSecondary">
              {t('account.legal.updatedAt', { updatedAt })}
            </Text>
            {localize(text)
              .split(/\n+/)
              .map((line, index) =>
                line.startsWith(HEADING_PREFIX) ? (
                  <Text
                    key={index}
                    role="heading"
                    variant="heading"
                    style={styles.heading}
                  >
                    {line.slice(HEADING_PREFIX.length)}
                  </Text>
                ) : (
                  <Text key={index} color="textSecondary" selectable>
                    {line}
                  </Text>
                ),
              )}
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}

function SellerDetails(): ReactNode {
  const { t, localize } = useI18n();
  const sellerQuery = useSellerQuery();
  return (
    <QueryState query={sellerQuery} skeleton={textSkeleton}>
      {seller => (
        <Card>
          {[
            [t('account.legal.seller'), localize(seller.name)],
            [t('account.legal.representative'), seller.representative],
            [t('account.legal.address'), localize(seller.address)],
            [t('account.support.phone'), seller.phone],
            [t('account.support.email'), seller.supportEmail],
            [t('account.support.hours'), localize(seller.supportHours)],
            [
              t('account.legal.registrationNumber'),
              seller.invoiceRegistrationNumber,
            ],
          ].map(([label, value]) => (
            <Column key={label} accessible>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text selectable>{value}</Text>
            </Column>
          ))}
        </Card>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
