import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { ConfirmButton } from '../../components/ConfirmButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { StatusTag } from '../../components/StatusTag';
import { TextPair } from '../../components/TextPair';
import {
  formatDateWithWeekday,
  getTodayInJapan,
  getLocalizedText,
} from '../../utils/format';
import { useSearchParameter } from '../../utils/useSearchParameter';
import { DayNavigator } from './DayNavigator';
import { formatPeriod } from './format';

type Booking = Schemas['OperatorBooking'];

const STATUS_TONES = {
  booked: 'processing',
  attended: 'success',
  cancelled: 'default',
} as const;

export function BookingsPage(): ReactNode {
  const { t } = useTranslation();
  const [date = getTodayInJapan(), setDate] = useSearchParameter('date');
  const query = api.useInfiniteQuery(
    'get',
    '/operator/bookings',
    { params: { query: { date } } },
    CURSOR_PAGING,
  );

  return (
    <Page
      title={t('stores.bookings.title')}
      description={formatDateWithWeekday(date)}
      actions={<DayNavigator date={date} onChange={setDate} />}
    >
      <PagedTable<Booking>
        query={query}
        empty={t('stores.bookings.empty')}
        columns={[
          {
            title: t('stores.time'),
            className: 'nowrap',
            render: (_, { details }) => formatPeriod(details),
          },
          {
            title: t('stores.store'),
            render: (_, { details }) => (
              <TextPair
                primary={
                  <Link to={`/stores/${details.storeId}?date=${date}`}>
                    {getLocalizedText(details.storeName)}
                  </Link>
                }
                secondary={getLocalizedText(details.modelName)}
              />
            ),
          },
          {
            title: t('stores.bookings.customer'),
            render: (_, { nameKanji, nameKana }) => (
              <TextPair
                primary={nameKanji ?? t('stores.bookings.deletedAccount')}
                secondary={nameKana}
              />
            ),
          },
          {
            title: t('stores.bookings.contact'),
            render: (_, { phone, email }) => (
              <TextPair primary={phone} secondary={email} />
            ),
          },
          {
            title: t('common.status'),
            render: (_, { details: { status, isCancelledByStore } }) => (
              <StatusTag tone={STATUS_TONES[status]}>
                {t(
                  `stores.bookings.statuses.${isCancelledByStore ? 'slotRemoved' : status}`,
                )}
              </StatusTag>
            ),
          },
          {
            align: 'end',
            render: (_, booking) =>
              booking.canMarkAttended && <AttendButton booking={booking} />,
          },
        ]}
      />
    </Page>
  );
}

function AttendButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { id, details, nameKanji } = booking;
  return (
    <ConfirmButton
      label={t('stores.bookings.markAttended')}
      description={[
        nameKanji,
        formatPeriod(details),
        getLocalizedText(details.storeName),
      ]
        .filter(Boolean)
        .join(' · ')}
      buttonProps={{ size: 'small' }}
      onSubmit={() =>
        client.POST('/operator/bookings/{id}/attend', {
          params: { path: { id } },
        })
      }
    />
  );
}
