import type { ReactNode } from 'react';

import type { OrderPreview } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Card, Column, ListRow, RowGroup, Section, Text } from '../ui';

const DOCUMENT_KINDS = ['terms', 'seller_notice'] as const;

/** The items that 特定商取引法 requires on the final confirmation screen. */
export function SaleTermsSection({
  saleTerms,
}: Pick<OrderPreview, 'saleTerms'>): ReactNode {
  const { t, localizeText } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Section title={t('order.review.saleTerms')}>
      <Card>
        {saleTerms.map(({ label, text }) => (
          <Column key={label.en} accessible>
            <Text variant="label">{localizeText(label)}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {localizeText(text)}
            </Text>
          </Column>
        ))}
      </Card>
      <RowGroup>
        {DOCUMENT_KINDS.map(kind => (
          <ListRow
            key={kind}
            title={t(`account.legal.${kind}`)}
            onPress={() => navigation.navigate('LegalDocument', { kind })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
