import type { ReactNode } from 'react';

import type { OrderPreview } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { Button, Card, Column, Row, Section, Text } from '../ui';

export function BuyerSection({
  buyer,
}: Pick<OrderPreview, 'buyer'>): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('order.review.buyer')}
      description={t('order.review.buyerHint')}
    >
      <Card>
        <Row gap="sm" align="flex-start">
          <Column fill>
            <Text variant="caption" color="textSecondary">
              {buyer.nameKana}
            </Text>
            <Text variant="heading">{buyer.nameKanji}</Text>
          </Column>
          <Button
            size="small"
            variant="secondary"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {`${buyer.phone}\n${buyer.email}`}
        </Text>
      </Card>
    </Section>
  );
}
