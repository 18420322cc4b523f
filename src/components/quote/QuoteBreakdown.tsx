import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QuoteDraft } from '../../hooks/useQuoteDraft';
import { useI18n } from '../../i18n';
import { Card, Notice, Row, Section, Skeleton, SkeletonGroup } from '../ui';
import { QuoteLineList } from './QuoteLineList';

const SKELETON_LABEL_WIDTHS = [
  '45%',
  '60%',
  '35%',
  '55%',
  '40%',
  '50%',
] as const;

export function QuoteBreakdown({
  draft,
  expiresAt,
}: {
  draft: QuoteDraft;
  expiresAt?: string;
}): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { pricing, isStale } = draft;

  function renderContent(): ReactNode {
    if (pricing) {
      return (
        <QuoteLineList
          lines={pricing.lines}
          totalJpy={pricing.totalJpy}
          isStale={isStale}
        />
      );
    }
    if (!isStale) {
      return <Notice tone="neutral" message={t('quote.enterPostcode')} />;
    }
    if (!isOnline) {
      return (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={t('common.offline.message')}
        />
      );
    }
    return (
      <Card>
        <SkeletonGroup>
          {SKELETON_LABEL_WIDTHS.map(width => (
            <Row key={width} justify="space-between">
              <Skeleton width={width} />
              <Skeleton width="22%" />
            </Row>
          ))}
        </SkeletonGroup>
      </Card>
    );
  }

  // The footer shows a failed calculation, where it is visible at any scroll position.
  if (draft.requestError && !pricing) {
    return null;
  }
  return (
    <Section
      title={t('quote.breakdown')}
      description={expiresAt && t('quote.validUntil', { expiresAt })}
    >
      {renderContent()}
    </Section>
  );
}
