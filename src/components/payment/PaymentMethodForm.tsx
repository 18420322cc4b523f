import { useState } from 'react';
import type { ReactNode } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useConfirmPaymentMutation } from '../../hooks/usePayments';
import { useI18n } from '../../i18n';
import type { PaymentCard, PaymentDetail } from '../../services/paymentGateway';
import {
  Button,
  Column,
  Notice,
  OfflineHint,
  Price,
  RadioCard,
  SheetFooter,
  Text,
} from '../ui';

export function PaymentMethodForm({
  payment,
}: {
  payment: PaymentDetail;
}): ReactNode {
  const { t, localizeText, getErrorMessage } = useI18n();
  const isOnline = useIsOnline();
  const { paymentGateway } = useDependencies();
  const confirmation = useConfirmPaymentMutation(payment.id);
  const [selectedCard, setSelectedCard] = useState<PaymentCard>();
  const cards = payment.availableMethods.includes('card')
    ? paymentGateway.cards
    : [];

  const submitLabel = selectedCard
    ? t('payment.payAmount', { amountJpy: payment.remainingJpy })
    : t('payment.startTransfer');

  // Another method is a new choice, so the button names its action again instead of Retry.
  function selectCard(card: PaymentCard | undefined): void {
    confirmation.reset();
    setSelectedCard(card);
  }

  return (
    <>
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          {t('payment.targetNumber', { number: payment.targetNumber })}
        </Text>
        <Price amountJpy={payment.remainingJpy} variant="display" />
      </Column>
      <Column role="radiogroup" aria-label={t('payment.method')} gap="xs">
        <RadioCard
          label={t('payment.methods.bank_transfer')}
          description={t('payment.transfer.description')}
          icon="business-outline"
          isSelected={!selectedCard}
          disabled={confirmation.isPending}
          onPress={() => selectCard(undefined)}
        />
        {cards.map(card => (
          <RadioCard
            key={card.paymentToken}
            label={localizeText(card.name)}
            description={localizeText(card.description)}
            icon="card-outline"
            isSelected={card === selectedCard}
            disabled={confirmation.isPending}
            onPress={() => selectCard(card)}
          />
        ))}
      </Column>
      <SheetFooter>
        {confirmation.error && (
          <Notice
            tone="error"
            title={getErrorMessage(confirmation.error)}
            message={t('payment.safeToRetry')}
          />
        )}
        <OfflineHint />
        <Button
          label={confirmation.error ? t('common.retry') : submitLabel}
          isLoading={confirmation.isPending}
          disabled={!isOnline}
          onPress={() => confirmation.mutate(selectedCard)}
        />
      </SheetFooter>
    </>
  );
}
