import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { Screen, SignedOutState } from '../ui';

export function SignedOutBookings({ title }: { title: string }): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={title}>
      <SignedOutState
        icon="ticket-outline"
        title={t('testDrive.bookings.signedOut')}
      />
    </Screen>
  );
}
