import type { Day, Month } from '../calendar/calendar';
import type { Product, Unit } from '../catalogue/records';
import type { Note } from '../notes/records';
import { addAmounts, calculateAmount } from '../numbers/money';
import { addQuantities, subtractQuantities } from '../numbers/quantity';
import type { PostingSign } from '../orders/order-progress';

export interface StockFigures {
  units: Record<Unit, number>;
  value: number;
}

export interface ReceiptTotals {
  notes: number;
  value: number;
  discrepancies: number;
}

export interface DayFigures extends ReceiptTotals {
  day: Day;
}

export interface SupplierMonthFigures extends ReceiptTotals {
  supplierId: string;
  month: Month;
}

export const STOCK_FIGURES_ID = 'stock';
export const EMPTY_STOCK_FIGURES: StockFigures = {
  units: { pcs: 0, kg: 0, l: 0, box: 0 },
  value: 0,
};
export const EMPTY_RECEIPT_TOTALS: ReceiptTotals = { notes: 0, value: 0, discrepancies: 0 };

export function addReceiptTotals(left: ReceiptTotals, right: ReceiptTotals): ReceiptTotals {
  return {
    notes: left.notes + right.notes,
    value: addAmounts(left.value, right.value),
    discrepancies: left.discrepancies + right.discrepancies,
  };
}

export function addNoteToTotals(
  totals: ReceiptTotals | undefined,
  note: Pick<Note, 'total' | 'hasDiscrepancy'>,
  sign: PostingSign,
): ReceiptTotals {
  return addReceiptTotals(totals ?? EMPTY_RECEIPT_TOTALS, {
    notes: sign,
    value: sign * note.total,
    discrepancies: note.hasDiscrepancy ? sign : 0,
  });
}

/** Applies a new stock or price to one product's value and to the team's totals. */
export function revalueProduct(
  figures: StockFigures,
  product: Pick<Product, 'unit' | 'stock' | 'stockValue'>,
  { stock, price }: Pick<Product, 'stock' | 'price'>,
): { figures: StockFigures; stockValue: number } {
  const stockValue = calculateAmount(stock, price);
  const unitTotal = addQuantities(
    figures.units[product.unit],
    subtractQuantities(stock, product.stock),
  );
  return {
    stockValue,
    figures: {
      units: { ...figures.units, [product.unit]: unitTotal },
      value: addAmounts(figures.value - product.stockValue, stockValue),
    },
  };
}
