import {
  EMPTY_STOCK_FIGURES,
  RefusalError,
  STOCK_FIGURES_ID,
  addNoteToTotals,
  addQuantities,
  addReceivedQuantities,
  getMonth,
  getOrderStatus,
  revalueProduct,
  sumQuantitiesByProduct,
  type Day,
  type DayFigures,
  type Note,
  type Order,
  type PostedNote,
  type PostingSign,
  type Product,
  type StockFigures,
  type Supplier,
  type SupplierMonthFigures,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { recordActivity } from '../core/activity';
import type { MemberContext } from '../core/context';
import { getRef, getRefs, readRecords, requireRecord, updateRecord } from '../core/database';

/** Everything that posting or cancelling a note reads, apart from the note. */
export interface RelatedRecords {
  lastNoteNumber: number;
  supplier: Supplier;
  order: Order | undefined;
  products: Product[];
  stockFigures: StockFigures;
  dayFigures: DayFigures | undefined;
  supplierFigures: SupplierMonthFigures | undefined;
}

function getSupplierMonthId(note: Note, postedDay: Day): string {
  return `${note.supplierId}_${getMonth(postedDay)}`;
}

export async function readRelatedRecords(
  transaction: Transaction,
  context: MemberContext,
  note: Note,
  postedDay: Day,
): Promise<RelatedRecords> {
  const productIds = [...sumQuantitiesByProduct(note.lines).keys()];
  const [counter, supplier, order, stockFigures, dayFigures, supplierFigures, ...products] =
    await readRecords(transaction, [
      getRef(context, 'counters', 'notes'),
      getRef(context, 'suppliers', note.supplierId),
      note.orderId === null ? null : getRef(context, 'orders', note.orderId),
      getRef(context, 'figures', STOCK_FIGURES_ID),
      getRef(context, 'days', postedDay),
      getRef(context, 'supplierMonths', getSupplierMonthId(note, postedDay)),
      ...getRefs(context, 'products', productIds),
    ]);
  if (!products.every((product) => product !== undefined)) {
    throw new RefusalError(
      'product_missing',
      `Note ${note.id} refers to a product that does not exist`,
    );
  }
  return {
    lastNoteNumber: counter?.lastNumber ?? 0,
    supplier: requireRecord(supplier, `Supplier ${note.supplierId}`),
    order: note.orderId === null ? undefined : requireRecord(order, `Order ${note.orderId}`),
    products,
    stockFigures: stockFigures ?? EMPTY_STOCK_FIGURES,
    dayFigures,
    supplierFigures,
  };
}

function writeStock(
  transaction: Transaction,
  context: MemberContext,
  note: PostedNote,
  related: RelatedRecords,
  sign: PostingSign,
): void {
  const quantities = sumQuantitiesByProduct(note.lines);
  let { stockFigures } = related;
  for (const product of related.products) {
    const stock = addQuantities(product.stock, sign * (quantities.get(product.id) ?? 0));
    const { figures, stockValue } = revalueProduct(stockFigures, product, {
      stock,
      price: product.price,
    });
    stockFigures = figures;
    const next = { ...product, stock, stockValue, isInStock: stock > 0, wasReceived: true };
    updateRecord(transaction, context, 'products', { current: product, next });
  }
  transaction.set(getRef(context, 'figures', STOCK_FIGURES_ID), stockFigures);
}

/** Writes a note's effect on stock, figures, order and feed. A cancelled note's is negated. */
export function writeNoteEffect(
  transaction: Transaction,
  context: MemberContext,
  note: PostedNote,
  related: RelatedRecords,
): void {
  const sign = note.status === 'posted' ? 1 : -1;
  const { postedDay, supplierId } = note;
  writeStock(transaction, context, note, related, sign);
  transaction.set(getRef(context, 'days', postedDay), {
    day: postedDay,
    ...addNoteToTotals(related.dayFigures, note, sign),
  });
  transaction.set(getRef(context, 'supplierMonths', getSupplierMonthId(note, postedDay)), {
    supplierId,
    month: getMonth(postedDay),
    ...addNoteToTotals(related.supplierFigures, note, sign),
  });
  if (related.order) {
    const received = addReceivedQuantities(related.order.received, note.lines, sign);
    const order = { ...related.order, received, wasDelivered: true };
    transaction.set(getRef(context, 'orders', order.id), {
      ...order,
      status: getOrderStatus(order),
    });
  }
  recordActivity(transaction, context, {
    kind: note.status === 'posted' ? 'note_posted' : 'note_cancelled',
    memberId: context.caller.id,
    refId: note.id,
    at: context.now,
    noteNumber: note.number,
    supplierName: note.supplierName,
    total: note.total,
  });
}
