import type { Day } from '../calendar/calendar';
import type { Line } from '../notes/lines';

export const ORDER_STATUSES = ['open', 'partial', 'closed'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Quantity by product id. */
export type ReceivedQuantities = Record<string, number>;

export interface Order {
  id: string;
  supplierId: string;
  number: string;
  date: Day;
  status: OrderStatus;
  lines: Line[];
  total: number;
  /** Includes unordered products, so that adding one to the order counts its earlier receipts. */
  received: ReceivedQuantities;
  /** Set by the first posted note. It locks `supplierId`. */
  wasDelivered: boolean;
  isClosedShort: boolean;
}
