import {
  EMPTY_STOCK_FIGURES,
  RefusalError,
  STOCK_FIGURES_ID,
  extractBarcode,
  getBarcodeKey,
  isManager,
  revalueProduct,
  type Product,
} from '@tallybay/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Handler, MemberContext } from '../core/context';
import { hashText } from '../core/crypto';
import { getRef, readRecord, readRequiredRecord, runTransaction } from '../core/database';

type BarcodeFields = Pick<Product, 'barcode' | 'barcodeKey'>;

function getBarcodeFields(scannedText: string | null | undefined): BarcodeFields {
  const barcode = extractBarcode(scannedText ?? '') || null;
  return { barcode, barcodeKey: barcode && getBarcodeKey(barcode) };
}

/** Moves a product's uniqueness claim to `newKey`. Reads before it writes, so call it after other reads. */
async function moveBarcodeClaim(
  transaction: Transaction,
  context: MemberContext,
  productId: string,
  oldKey: string | null,
  newKey: string | null,
): Promise<void> {
  if (oldKey === newKey) return;
  if (newKey !== null) {
    const claimRef = getRef(context, 'barcodes', hashText(newKey));
    const claim = await readRecord(transaction, claimRef);
    if (claim) {
      const holder = await readRequiredRecord(
        transaction,
        getRef(context, 'products', claim.productId),
      );
      throw new RefusalError('barcode_taken', `The barcode belongs to product "${holder.name}"`, {
        productId: holder.id,
        productName: holder.name,
        unit: holder.unit,
      });
    }
    transaction.set(claimRef, { productId });
  }
  if (oldKey !== null) transaction.delete(getRef(context, 'barcodes', hashText(oldKey)));
}

function hasEqualEditableFields(left: Product, right: Product): boolean {
  return (['name', 'barcodeKey', 'unit', 'price', 'archived'] as const).every(
    (field) => left[field] === right[field],
  );
}

export const saveProduct: Handler<'saveProduct'> = (payload, context) =>
  runTransaction(context.db, async (transaction) => {
    const { productId, name, unit, price } = payload;
    const productRef = getRef(context, 'products', productId);
    const current = await readRecord(transaction, productRef);
    const product: Product = {
      id: productId,
      teamId: context.teamId,
      stock: 0,
      stockValue: 0,
      isInStock: false,
      wasReceived: false,
      ...current,
      name,
      unit,
      price,
      ...getBarcodeFields(payload.barcode === undefined ? current?.barcode : payload.barcode),
      archived: payload.archived ?? current?.archived ?? false,
    };
    if (current && (payload.createOnly || hasEqualEditableFields(current, product))) return;
    if ((current || product.archived) && !isManager(context.caller)) {
      throw new RefusalError('permission_denied', 'Only a manager can edit or archive a product');
    }
    if (current?.wasReceived && current.unit !== unit) {
      throw new RefusalError('unit_locked', 'unit cannot change after the product is received');
    }

    const figuresRef = getRef(context, 'figures', STOCK_FIGURES_ID);
    const isRevalued = product.isInStock && current?.price !== price;
    const figures = isRevalued ? await readRecord(transaction, figuresRef) : undefined;
    await moveBarcodeClaim(
      transaction,
      context,
      productId,
      current?.barcodeKey ?? null,
      product.barcodeKey,
    );
    const revaluation = revalueProduct(figures ?? EMPTY_STOCK_FIGURES, product, product);
    if (isRevalued) transaction.set(figuresRef, revaluation.figures);
    transaction.set(productRef, { ...product, stockValue: revaluation.stockValue });
  });

export const assignBarcode: Handler<'assignBarcode'> = ({ productId, barcode }, context) =>
  runTransaction(context.db, async (transaction) => {
    const productRef = getRef(context, 'products', productId);
    const product = await readRequiredRecord(transaction, productRef);
    const barcodeFields = getBarcodeFields(barcode);
    if (product.barcodeKey === barcodeFields.barcodeKey) return;
    if (product.barcodeKey !== null) {
      throw new RefusalError('product_has_barcode', `Product ${productId} already has a barcode`, {
        productName: product.name,
      });
    }
    await moveBarcodeClaim(transaction, context, productId, null, barcodeFields.barcodeKey);
    transaction.set(productRef, { ...product, ...barcodeFields });
  });
