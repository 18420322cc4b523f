import type { Schemas } from '../../../api/client';

export type Order = Schemas['OperatorOrderDetail'];

export interface OrderProps {
  order: Order;
}
