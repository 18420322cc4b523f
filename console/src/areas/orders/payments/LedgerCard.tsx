import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { DataTable } from '../../../components/DataTable';
import { TextPair } from '../../../components/TextPair';
import { formatDate, formatYen } from '../../../utils/format';
import { ReverseReceiptButton } from './ReverseReceiptButton';

interface LedgerCardProps {
  entries: Schemas['LedgerEntry'][];
  reversibleEntryIds: string[];
}

export function LedgerCard({
  entries,
  reversibleEntryIds,
}: LedgerCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    entries.length > 0 && (
      <DataTable<Schemas['LedgerEntry']>
        title={t('orders.ledger.title')}
        dataSource={entries}
        columns={[
          {
            title: t('common.date'),
            className: 'nowrap',
            render: (_, entry) => formatDate(entry.bookedDate),
          },
          {
            title: t('orders.ledger.entry'),
            render: (_, { kind, source, note }) => (
              <TextPair
                primary={`${t(`orders.ledger.${kind}`)} · ${t(`orders.ledger.${source}`)}`}
                secondary={note}
              />
            ),
          },
          {
            title: t('common.amount'),
            align: 'end',
            className: 'nowrap',
            render: (_, entry) => formatYen(entry.amountJpy),
          },
          {
            align: 'end',
            hidden: reversibleEntryIds.length === 0,
            render: (_, { id, amountJpy }) =>
              reversibleEntryIds.includes(id) && (
                <ReverseReceiptButton entryId={id} amountJpy={amountJpy} />
              ),
          },
        ]}
      />
    )
  );
}
