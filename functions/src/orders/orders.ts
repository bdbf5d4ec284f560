import {
  RefusalError,
  calculateTotal,
  createLine,
  getOrderStatus,
  removeDuplicates,
} from '@tallybay/domain';

import type { Handler } from '../core/context';
import {
  getRef,
  getRefs,
  readRecord,
  readRecords,
  readRequiredRecord,
  requireRecord,
  runTransaction,
} from '../core/database';

export const saveOrder: Handler<'saveOrder'> = async ({ orderId, ...fields }, context) => {
  const lines = fields.lines.map(createLine);
  const total = calculateTotal(lines);
  // Suppliers and products are never deleted, so their existence needs no lock.
  const [supplier, ...products] = await readRecords(context.db, [
    getRef(context, 'suppliers', fields.supplierId),
    ...getRefs(context, 'products', removeDuplicates(lines.map((line) => line.productId))),
  ]);
  requireRecord(supplier, `Supplier ${fields.supplierId}`);
  if (products.includes(undefined)) {
    throw new RefusalError('product_missing', 'A line refers to a product that does not exist');
  }

  const orderRef = getRef(context, 'orders', orderId);
  await runTransaction(context.db, async (transaction) => {
    const current = await readRecord(transaction, orderRef);
    if (current?.wasDelivered && current.supplierId !== fields.supplierId) {
      throw new RefusalError('order_supplier_locked', 'supplierId cannot change after a delivery');
    }
    const order = {
      id: orderId,
      received: {},
      wasDelivered: false,
      isClosedShort: false,
      ...current,
      ...fields,
      lines,
      total,
    };
    transaction.set(orderRef, { ...order, status: getOrderStatus(order) });
  });
};

export const setOrderClosedShort: Handler<'setOrderClosedShort'> = (
  { orderId, isClosedShort },
  context,
) =>
  runTransaction(context.db, async (transaction) => {
    const orderRef = getRef(context, 'orders', orderId);
    const order = { ...(await readRequiredRecord(transaction, orderRef)), isClosedShort };
    transaction.set(orderRef, { ...order, status: getOrderStatus(order) });
  });
