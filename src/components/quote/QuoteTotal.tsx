import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatYen, useI18n } from '../../i18n';
import { sizes, spacing } from '../../theme';
import {
  Column,
  Icon,
  PressableScale,
  Price,
  Row,
  Text,
  useChangeAnnouncement,
} from '../ui';
import { MonthlyEstimateSheet } from './MonthlyEstimateSheet';

interface QuoteTotalProps {
  /** `undefined` until the server has calculated the quote. */
  totalJpy: number | undefined;
  /** The car and its accessories at catalogue prices, shown until there is a total. */
  subtotalJpy: number;
  isStale: boolean;
}

/** The footer's price line, with the link to the monthly estimate. */
export function QuoteTotal({
  totalJpy,
  subtotalJpy,
  isStale,
}: QuoteTotalProps): ReactNode {
  const { t } = useI18n();
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  useChangeAnnouncement(
    totalJpy !== undefined &&
      !isStale &&
      `${t('quote.total')} ${formatYen(totalJpy)}`,
  );

  return (
    <Row gap="xs" justify="space-between" wrap>
      {totalJpy === undefined ? (
        <Column justify="center" style={styles.label}>
          <Text variant="label">{t('quote.subtotal')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('quote.subtotalNote')}
          </Text>
        </Column>
      ) : (
        <PressableScale
          aria-label={t('quote.monthly.title')}
          disabled={isStale}
          onPress={() => setIsEstimateOpen(true)}
          style={styles.label}
        >
          <Text variant="label">{t('quote.total')}</Text>
          <Row>
            <Text variant="caption" color="primaryText">
              {t('quote.monthly.title')}
            </Text>
            <Icon name="chevron-forward" size={14} color="primaryText" />
          </Row>
        </PressableScale>
      )}
      <Price
        testID="quote-total"
        amountJpy={totalJpy ?? subtotalJpy}
        variant="title"
        aria-busy={isStale}
        style={isStale && styles.stale}
      />
      {totalJpy !== undefined && (
        <MonthlyEstimateSheet
          totalJpy={totalJpy}
          isOpen={isEstimateOpen}
          onClose={() => setIsEstimateOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xxs,
  },
  stale: { opacity: 0.4 },
});
