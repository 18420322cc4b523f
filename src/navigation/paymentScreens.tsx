import { PaymentRecovery } from '../components/payment/PaymentRecovery';
import { DepositPaymentScreen } from '../screens/order/DepositPaymentScreen';
import type { AreaDefinition } from './areaDefinition';

export type PaymentRoutes = { DepositPayment: { orderId: string } };

export const paymentArea: AreaDefinition<PaymentRoutes> = {
  screens: { DepositPayment: DepositPaymentScreen },
  Background: PaymentRecovery,
};
