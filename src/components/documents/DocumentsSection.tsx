import type { ReactNode } from 'react';

import { useDocumentsQuery } from '../../hooks/useDocuments';
import type { DocumentSummary } from '../../hooks/useDocuments';
import { formatYen, useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import { radii } from '../../theme';
import {
  ErrorNotice,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Section,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../ui';
import type { IconName } from '../ui';

const ICONS: Record<DocumentSummary['kind'], IconName> = {
  quote: 'calculator-outline',
  contract: 'create-outline',
  receipt: 'receipt-outline',
  invoice: 'document-text-outline',
};

interface DocumentsSectionProps {
  /** The id of an order or a shop order. */
  orderId: string;
  /** The query key of that order. */
  orderKey: readonly string[];
  /** The event that will issue the qualified invoice, while it is still to come. */
  invoiceEvent: 'delivery' | 'shipment' | null;
}

export function DocumentsSection({
  orderId,
  orderKey,
  invoiceEvent,
}: DocumentsSectionProps): ReactNode {
  const { t } = useI18n();
  const { data, error, isPaused, isLoading, refetch } = useDocumentsQuery(
    orderId,
    orderKey,
  );

  if (data?.length === 0) {
    return null;
  }
  return (
    <Section title={t('documents.title')}>
      {data && (
        <RowGroup>
          {data.map(summary => (
            <DocumentRow key={summary.id} summary={summary} />
          ))}
        </RowGroup>
      )}
      {isLoading && (
        <SkeletonGroup>
          <Skeleton height={136} radius={radii.card} />
        </SkeletonGroup>
      )}
      {!data && isPaused && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={t('common.offline.message')}
        />
      )}
      <ErrorNotice error={error} onRetry={() => refetch()} />
      {invoiceEvent && (
        <Text variant="caption" color="textSecondary">
          {t(`documents.invoiceHints.${invoiceEvent}`)}
        </Text>
      )}
    </Section>
  );
}

function DocumentRow({ summary }: { summary: DocumentSummary }): ReactNode {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const { id, kind, paymentKind, amountJpy, issuedAt, isVoid } = summary;
  return (
    <ListRow
      leading={
        isVoid ? (
          <IconTile name="close-circle-outline" tone="error" />
        ) : (
          <IconTile name={ICONS[kind]} />
        )
      }
      title={t(
        paymentKind
          ? `documents.receipts.${paymentKind}`
          : `documents.kinds.${kind}`,
      )}
      description={`${isVoid ? t('documents.void') : formatDate(issuedAt, 'date')} · ${formatYen(amountJpy)}`}
      onPress={() =>
        navigation.navigate('Document', { kind, source: { documentId: id } })
      }
    />
  );
}
