/** Epoch milliseconds. Stored as a Firestore Timestamp in any field named `at` or `…At`. */
export type Instant = number;

function isPlainObject(value: unknown): value is Record<string, unknown> {
  if (typeof value !== 'object' || value === null) return false;
  const prototype: unknown = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

function mapLeafValues(
  value: unknown,
  field: string,
  mapLeaf: (leaf: unknown, field: string) => unknown,
): unknown {
  if (Array.isArray(value)) return value.map((item) => mapLeafValues(item, field, mapLeaf));
  if (!isPlainObject(value)) return mapLeaf(value, field);
  const mapped = { ...value };
  for (const key in mapped) mapped[key] = mapLeafValues(mapped[key], key, mapLeaf);
  return mapped;
}

/** Both Firestore SDKs store a Date as a Timestamp. */
export function encodeFieldValue(value: unknown, field: string): unknown {
  const isInstant = typeof value === 'number' && (field === 'at' || field.endsWith('At'));
  return isInstant ? new Date(value) : value;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

export function encodeInstants(record: object): Record<string, unknown> {
  return mapLeafValues(record, '', encodeFieldValue) as Record<string, unknown>;
}

export function decodeInstants<Decoded>(data: object): Decoded {
  return mapLeafValues(data, '', (leaf) =>
    isTimestamp(leaf) ? Math.floor(leaf.toMillis()) : leaf,
  ) as Decoded;
}
