import { Card, Timeline } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { TextPair } from '../../../components/TextPair';
import { formatDateTime } from '../../../utils/format';

export function HistoryCard({
  events,
}: {
  events: Schemas['OrderEvent'][];
}): ReactNode {
  const { t } = useTranslation();
  const items = events.toReversed().map((event, index) => ({
    color: index === 0 ? 'blue' : 'gray',
    content: (
      <>
        <TextPair
          primary={t(`orders.status.${event.status}`)}
          secondary={`${formatDateTime(event.createdAt)} · ${t(`orders.actor.${event.actor}`)}`}
        />
        <span className="multiline">{event.reason}</span>
      </>
    ),
  }));
  return (
    <Card title={t('orders.history')}>
      <Timeline items={items} />
    </Card>
  );
}
