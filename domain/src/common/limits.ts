export const LIMITS = {
  lineCount: 500,
  nameLength: 200,
  barcodeLength: 1000,
  commentLength: 1000,
  quantity: 100_000,
  /** In minor units. */
  price: 100_000_000_000,
  shiftHours: 24,
  graceMinutes: 240,
  correctedShiftHours: 48,
} as const;

export const PAGE_SIZE = 50;
