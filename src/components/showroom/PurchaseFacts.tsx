import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatYen, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { ListRow, RowGroup, Text } from '../ui';

/** A grade's lead time and subsidy. The subsidy is information and is never subtracted from a price. */
export function PurchaseFacts({
  leadTime,
  subsidyJpy,
}: Pick<Schemas['Grade'], 'leadTime' | 'subsidyJpy'>): ReactNode {
  const { t } = useI18n();
  return (
    (leadTime !== null || subsidyJpy > 0) && (
      <RowGroup>
        {leadTime && (
          <ListRow
            icon="calendar-outline"
            title={t('showroom.leadTime.title')}
            trailing={
              <Text variant="label" align="right" style={styles.leadTime}>
                {t('showroom.leadTime.weeks', leadTime)}
              </Text>
            }
          />
        )}
        {subsidyJpy > 0 && (
          <ListRow
            icon="leaf-outline"
            title={t('showroom.subsidy.amount', {
              amount: formatYen(subsidyJpy),
            })}
            description={t('showroom.subsidy.description')}
          />
        )}
      </RowGroup>
    )
  );
}

const styles = StyleSheet.create({ leadTime: { maxWidth: '40%' } });
