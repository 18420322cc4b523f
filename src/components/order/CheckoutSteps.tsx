import type { ReactNode } from 'react';

import { useI18n } from '../../i18n';
import { StepIndicator } from '../ui';

const STEPS = ['review', 'sign', 'deposit'] as const;

export function CheckoutSteps({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactNode {
  const { t } = useI18n();
  return (
    <StepIndicator
      labels={STEPS.map(name => t(`order.checkoutSteps.${name}`))}
      currentIndex={STEPS.indexOf(step)}
    />
  );
}
