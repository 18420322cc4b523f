import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import type { Schemas } from '../../services/api';
import { Badge } from '../ui';

const TONES = {
  booked: 'primary',
  attended: 'success',
  cancelled: 'neutral',
  ended: 'neutral',
} as const;

export function BookingBadge({
  booking,
}: {
  booking: Schemas['TestDriveBooking'];
}): ReactNode {
  const { t } = useI18n();
  const status =
    booking.status === 'booked' && !booking.isUpcoming
      ? 'ended'
      : booking.status;
  return (
    <Badge tone={TONES[status]} label={t(`testDrive.statuses.${status}`)} />
  );
}
