import type { ReactNode } from 'react';

import { formatYen, useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { Column, Notice, Text } from '../ui';

type Quote = Schemas['Quote'];

interface QuoteStatusNoticeProps {
  quote: Quote;
  /** Accepts the updated prices. */
  onAcknowledge: () => void;
  onRecalculate: () => void;
  /** Absent when the grade or a colour is unavailable too. */
  onRemoveUnavailable?: () => void;
}

/** Says what has happened to a saved quote since it was saved. */
export function QuoteStatusNotice({
  quote,
  onAcknowledge,
  onRecalculate,
  onRemoveUnavailable,
}: QuoteStatusNoticeProps): ReactNode {
  const { t, localizeText } = useI18n();

  if (quote.status === 'ordered') {
    return <Notice tone="success" message={t('quote.ordered.message')} />;
  }
  if (quote.status === 'unavailable') {
    const names = quote.unavailableItems
      .map(item => localizeText(item.name))
      .join(t('common.listSeparator'));
    return (
      <Notice
        tone="error"
        title={t('quote.unavailable.title')}
        message={
          names
            ? t('quote.unavailable.message', { names })
            : t('quote.errors.delivery_not_available')
        }
        action={
          names && onRemoveUnavailable
            ? {
                label: t('quote.unavailable.remove'),
                onPress: onRemoveUnavailable,
              }
            : undefined
        }
      />
    );
  }
  if (quote.status === 'expired') {
    return (
      <Notice
        tone="warning"
        icon="time"
        title={t('quote.expired.title')}
        message={t('quote.expired.message', { expiresAt: quote.expiresAt })}
        action={{ label: t('quote.recalculate'), onPress: onRecalculate }}
      />
    );
  }
  return (
    quote.priceUpdate && (
      <Notice
        title={t('quote.status.pricesUpdated')}
        message={t('quote.priceUpdate.message', {
          previousTotalJpy: quote.priceUpdate.previousTotalJpy,
          totalJpy: quote.totalJpy,
        })}
        action={{
          label: t('quote.priceUpdate.acknowledge'),
          onPress: onAcknowledge,
        }}
      >
        {quote.priceUpdate.changedLines.map(
          ({ key, label, previousAmountJpy, amountJpy }) => (
            <Column key={key} accessible>
              <Text variant="caption" color="textSecondary">
                {localizeText(label)}
              </Text>
              <Text variant="label">
                {formatYen(previousAmountJpy ?? 0)} →{' '}
                {formatYen(amountJpy ?? 0)}
              </Text>
            </Column>
          ),
        )}
      </Notice>
    )
  );
}
