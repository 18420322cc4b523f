import { PaymentRecovery } from '../components/payment/PaymentRecovery';
import type { AreaDefinition } from './areaDefinition';

export type PaymentRoutes = { DepositPayment: { orderId: string } };

export const paymentArea: AreaDefinition<PaymentRoutes> = {
  screens: {},
  Background: PaymentRecovery,
};
