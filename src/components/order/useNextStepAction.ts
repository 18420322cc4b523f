import { useIsOnline } from '../../hooks/useIsOnline';
import type { OrderSummary } from '../../hooks/useOrders';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/rootNavigation';
import type { ButtonProps } from '../ui';

/** The one button for an order's next step, or `null` when Ruri acts next. */
export function useNextStepAction({
  id: orderId,
  status,
  nextStep,
}: OrderSummary): ButtonProps | null {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  function openPaymentSheet(): void {
    navigation.navigate('OrderDetail', {
      orderId,
      paymentKind: status === 'awaiting_deposit' ? 'deposit' : 'balance',
    });
  }

  function openDocuments(): void {
    navigation.navigate('RegistrationDocuments', { orderId });
  }

  const handlers = {
    sign_contract: () => navigation.navigate('Signature', { orderId }),
    pay_deposit: () => navigation.navigate('DepositPayment', { orderId }),
    pay_balance: openPaymentSheet,
    complete_transfer: openPaymentSheet,
    send_documents: openDocuments,
    resend_documents: openDocuments,
    set_up_delivery: () => navigation.navigate('DeliverySetup', { orderId }),
    inspect_vehicle: () => navigation.navigate('Inspection', { orderId }),
    add_payout_account: () => navigation.navigate('PayoutAccount'),
  };
  if (!nextStep || !(nextStep.action in handlers)) {
    return null;
  }
  const action = nextStep.action as keyof typeof handlers;
  return {
    label: t(`order.actions.${action}`),
    disabled: !isOnline,
    onPress: handlers[action],
  };
}
