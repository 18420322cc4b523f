import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, type Schemas } from '../../api/client';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DataTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { StatusTag } from '../../components/StatusTag';
import {
  formatDateTime,
  formatDateWithWeekday,
  getTodayInJapan,
  toJapanTime,
} from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { getModelName, useRecordsQuery } from '../catalogue/records';
import { DayNavigator } from './DayNavigator';
import { formatPeriod } from './format';

export function SlotTable({
  store,
}: {
  store: Schemas['StoreRecord'];
}): ReactNode {
  const { t } = useTranslation();
  const today = getTodayInJapan();
  const { openFromDate } = store.details;
  const [date = today > openFromDate ? today : openFromDate, setDate] =
    useSearchParameter('date');
  const records = useRecordsQuery().data;
  const query = api.useQuery('get', '/operator/stores/{id}/slots', {
    params: { path: { id: store.id }, query: { date } },
  });

  return (
    <>
      <DayNavigator date={date} onChange={setDate} />
      <QueryState query={query}>
        {({ items }) => (
          <DataTable
            title={formatDateWithWeekday(date)}
            dataSource={items}
            empty={t('stores.slots.empty')}
            columns={[
              {
                title: t('stores.time'),
                render: (_, slot) => formatPeriod(slot),
              },
              {
                title: t('stores.model'),
                render: (_, { modelId }) =>
                  records && getModelName(records, modelId),
              },
              {
                title: t('stores.slots.booked'),
                render: (_, { bookedCount, capacity }) => (
                  <Flex gap={12} align="center">
                    {`${bookedCount} / ${capacity}`}
                    {bookedCount === capacity && (
                      <StatusTag tone="processing">
                        {t('stores.slots.full')}
                      </StatusTag>
                    )}
                  </Flex>
                ),
              },
              {
                align: 'end',
                render: (_, slot) =>
                  toJapanTime().isBefore(slot.startsAt) && (
                    <RemoveSlotButton slot={slot} />
                  ),
              },
            ]}
          />
        )}
      </QueryState>
    </>
  );
}

function RemoveSlotButton({
  slot,
}: {
  slot: Schemas['TestDriveSlot'];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      isDestructive
      label={t('common.remove')}
      title={t('stores.slots.removeTitle', {
        time: formatDateTime(slot.startsAt),
      })}
      description={t('stores.slots.removeDescription', {
        bookedCount: slot.bookedCount,
      })}
      buttonProps={{ size: 'small', type: 'text' }}
      successMessage={t('common.deleted')}
      onSubmit={() =>
        client.DELETE('/operator/slots/{id}', {
          params: { path: { id: slot.id } },
        })
      }
    />
  );
}
