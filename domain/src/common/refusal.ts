/** Maps each refusal code to the callable protocol status that carries it. */
export const REFUSAL_STATUSES = {
  signed_out: 'unauthenticated',
  account_deleted: 'unauthenticated',
  rate_limited: 'resource-exhausted',
  server_busy: 'aborted',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  no_team: 'permission-denied',
  permission_denied: 'permission-denied',

  code_sign_in_unavailable: 'failed-precondition',
  code_delivery_failed: 'unavailable',
  sign_in_code_invalid: 'invalid-argument',
  password_sign_in_required: 'failed-precondition',
  already_in_team: 'already-exists',
  invite_invalid: 'not-found',
  owner_must_transfer: 'failed-precondition',
  owner_role_locked: 'permission-denied',
  member_inactive: 'failed-precondition',
  team_deleting: 'failed-precondition',
  currency_locked: 'failed-precondition',
  currency_decimals_differ: 'failed-precondition',

  no_open_shift: 'failed-precondition',
  shift_overlap: 'failed-precondition',
  shift_in_future: 'invalid-argument',
  shift_end_before_start: 'invalid-argument',
  shift_end_required: 'invalid-argument',
  shift_too_long: 'invalid-argument',

  amount_too_large: 'invalid-argument',
  quantity_too_large: 'invalid-argument',
  too_many_lines: 'invalid-argument',
  barcode_taken: 'already-exists',
  product_has_barcode: 'failed-precondition',
  product_missing: 'not-found',
  unit_locked: 'failed-precondition',
  order_supplier_locked: 'failed-precondition',
  order_supplier_mismatch: 'failed-precondition',
  order_differs: 'failed-precondition',
  draft_changed: 'failed-precondition',
  draft_posted: 'failed-precondition',
  draft_discarded: 'not-found',
  note_empty: 'failed-precondition',
  note_not_posted: 'failed-precondition',
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;
export type RefusalDetails = Record<string, string>;

/** An expected rejection of a request. The rejected request changes no data. */
export class RefusalError extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.name = 'RefusalError';
    this.code = code;
    this.details = details;
  }
}

const TRANSIENT_REFUSAL_CODES: readonly RefusalCode[] = [
  'signed_out',
  'rate_limited',
  'server_busy',
];

export function isRefusalCode(value: unknown): value is RefusalCode {
  return typeof value === 'string' && value in REFUSAL_STATUSES;
}

/** Whether retrying the same request unchanged is pointless. */
export function isFinalRefusal(error: unknown): error is RefusalError {
  return error instanceof RefusalError && !TRANSIENT_REFUSAL_CODES.includes(error.code);
}

export function hasRefusalCode(error: unknown, code: RefusalCode): boolean {
  return error instanceof RefusalError && error.code === code;
}
