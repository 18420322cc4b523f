import type { ReactNode } from 'react';

import {
  Card,
  Column,
  DocumentSkeleton,
  DocumentText,
  QueryState,
  Screen,
  Text,
} from '../../components/ui';
import { useLegalDocumentQuery, useSellerQuery } from '../../hooks/useSeller';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function LegalDocumentScreen({
  route,
}: ScreenProps<'LegalDocument'>): ReactNode {
  const { kind } = route.params;
  const { t, localizeText } = useI18n();
  const documentQuery = useLegalDocumentQuery(kind);

  return (
    <Screen title={t(`account.legal.${kind}`)}>
      <QueryState query={documentQuery} skeleton={<DocumentSkeleton />}>
        {({ text, updatedAt }) => (
          <>
            {kind === 'seller_notice' && <SellerDetails />}
            <Column gap="xs">
              <Text variant="caption" color="textSecondary">
                {t('account.legal.updatedAt', { updatedAt })}
              </Text>
              <DocumentText text={localizeText(text)} />
            </Column>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function SellerDetails(): ReactNode {
  const { t, localizeText } = useI18n();
  const sellerQuery = useSellerQuery();
  return (
    <QueryState query={sellerQuery} skeleton={<DocumentSkeleton />}>
      {seller => (
        <Card>
          {[
            [t('account.legal.seller'), localizeText(seller.name)],
            [t('account.legal.representative'), seller.representative],
            [t('account.legal.address'), localizeText(seller.address)],
            [t('account.support.phone'), seller.phone],
            [t('account.support.email'), seller.supportEmail],
            [t('account.support.hours'), localizeText(seller.supportHours)],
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
