export const UNITS = ['pcs', 'kg', 'l', 'box'] as const;
export type Unit = (typeof UNITS)[number];

/** The fields of a product that the phone replicates. */
export interface ProductSummary {
  id: string;
  name: string;
  barcode: string | null;
  unit: Unit;
  price: number;
  stock: number;
  archived: boolean;
  /** Set by the first posted note. It locks `unit`. */
  wasReceived: boolean;
}

export interface Product extends ProductSummary {
  teamId: string;
  barcodeKey: string | null;
  stockValue: number;
  /** `stock > 0`, stored so that one query can filter by it and sort by `stockValue`. */
  isInStock: boolean;
}

export interface BarcodeClaim {
  productId: string;
}

export interface Supplier {
  id: string;
  teamId: string;
  name: string;
  taxId: string | null;
  phone: string | null;
}
