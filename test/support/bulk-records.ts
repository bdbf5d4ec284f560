import { randomUUID } from 'node:crypto';

import { createMemberContact, getBarcodeKey, splitIntoChunks } from '@tallybay/domain';

import { createBarcode, createProduct } from './factories';
import { db, readDocument } from './server';
import { getRef } from '../../functions/src/core/database';

/** Copies a record that a callable wrote, which is far faster than calling it `count` times. */
export async function cloneRecord(team, collection, templateId, count, getFields) {
  const template = await readDocument(team, `${collection}/${templateId}`);
  const records = Array.from({ length: count }, (_, index) => ({
    ...template,
    id: randomUUID(),
    ...getFields(index),
  }));
  for (const chunk of splitIntoChunks(records, 500)) {
    const batch = db.batch();
    for (const record of chunk)
      batch.set(getRef({ db, teamId: team.id }, collection, record.id), record);
    await batch.commit();
  }
  return records.map(({ id }) => id);
}

export function cloneMembers(team, count, fields = {}) {
  return cloneRecord(team, 'members', team.owner.memberId, count, (index) => ({
    ...createMemberContact(`Worker ${String(index).padStart(4, '0')}`, null),
    role: 'employee',
    userId: randomUUID(),
    email: null,
    ...fields,
  }));
}

/** Product `index` has the barcode `createBarcode(index)`. */
export async function cloneProducts(team, count, fields = {}) {
  const template = await createProduct(team, { name: 'Template' });
  const productIds = await cloneRecord(team, 'products', template.productId, count, (index) => ({
    name: `Крупа гречневая ядрица, фасовка ${index}`,
    barcode: createBarcode(index),
    barcodeKey: getBarcodeKey(createBarcode(index)),
    ...fields,
  }));
  return productIds.map((productId) => ({ productId, price: template.price }));
}
