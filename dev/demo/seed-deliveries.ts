import { randomUUID } from 'node:crypto';

import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  calculateCheckDigit,
  getInstant,
  type Day,
  type LineInput,
} from '@tallybay/domain';

import { DEMO_SUPPLIERS, DEMO_TIME_ZONE } from './demo-data';
import { createRandom } from './random';
import type { CallHandler } from '../emulators/connect-server';

interface SeededSupplier {
  supplierId: string;
  products: { productId: string; price: number }[];
}

async function seedCatalogue(callAsManager: CallHandler): Promise<SeededSupplier[]> {
  const suppliers: SeededSupplier[] = [];
  // The prefix 200 is reserved for in-store codes, so none of these is a real product's.
  let barcodeData = 200_000_000_000;
  for (const { name: supplierName, products } of DEMO_SUPPLIERS) {
    const supplier: SeededSupplier = { supplierId: randomUUID(), products: [] };
    await callAsManager('saveSupplier', { supplierId: supplier.supplierId, name: supplierName });
    for (const [name, unit, price] of products) {
      const productId = randomUUID();
      barcodeData++;
      const barcode = `${barcodeData}${calculateCheckDigit(String(barcodeData))}`;
      await callAsManager('saveProduct', {
        productId,
        name,
        unit,
        price,
        barcode: unit === 'kg' ? null : barcode,
      });
      supplier.products.push({ productId, price });
    }
    suppliers.push(supplier);
  }
  return suppliers;
}

export async function seedDeliveries(
  callAsManager: CallHandler,
  callAsReceiver: CallHandler,
  days: Day[],
): Promise<void> {
  const getRandomInteger = createRandom(7);
  const suppliers = await seedCatalogue(callAsManager);
  let orderCount = 0;

  async function createOrder(
    { supplierId, products }: SeededSupplier,
    date: Day,
  ): Promise<{ orderId: string; lines: LineInput[] }> {
    const order = {
      orderId: randomUUID(),
      lines: products.map((product) => ({
        ...product,
        id: randomUUID(),
        qty: getRandomInteger(1, 8) * 6,
      })),
    };
    await callAsManager('saveOrder', {
      ...order,
      supplierId,
      number: `PO-${100 + ++orderCount}`,
      date,
    });
    return order;
  }

  async function receiveOrder(
    supplier: SeededSupplier,
    day: Day,
    isShort: boolean,
  ): Promise<string> {
    const { orderId, lines } = await createOrder(supplier, addDays(day, -2));
    const plannedAt = getInstant(day, '10:00', DEMO_TIME_ZONE) + getRandomInteger(0, 5 * HOUR_MS);
    const postedAt = Math.min(plannedAt, Date.now() - MINUTE_MS);
    const note = { noteId: randomUUID(), revision: randomUUID() };
    await callAsReceiver(
      'saveDraft',
      {
        ...note,
        baseRevision: null,
        supplierId: supplier.supplierId,
        orderId,
        supplierDocumentNumber: `INV-${4000 + orderCount}`,
        lines: lines.map((line, index) =>
          isShort && index === 0 ? { ...line, qty: line.qty - 2 } : line,
        ),
      },
      postedAt,
    );
    await callAsReceiver(
      'postNote',
      { ...note, comment: isShort ? 'Two damaged, sent back.' : null },
      postedAt,
    );
    return orderId;
  }

  for (const [dayIndex, day] of days.entries()) {
    const isToday = dayIndex === days.length - 1;
    for (const [supplierIndex, supplier] of suppliers.entries()) {
      if (dayIndex % suppliers.length === supplierIndex) {
        const isShort = isToday || getRandomInteger(1, 6) === 1;
        const orderId = await receiveOrder(supplier, day, isShort);
        if (isShort && !isToday)
          await callAsManager('setOrderClosedShort', { orderId, isClosedShort: true });
      } else if (isToday) {
        await createOrder(supplier, day);
      }
    }
  }
}
