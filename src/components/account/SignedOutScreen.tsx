import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { Screen, SignedOutState } from '../ui';

/** Replaces a screen whose session ended while it was open. */
export function SignedOutScreen({ title }: { title: string }): ReactNode {
  const { t } = useI18n();
  return (
    <Screen title={title}>
      <SignedOutState icon="person-outline" title={t('account.signedOut')} />
    </Screen>
  );
}
