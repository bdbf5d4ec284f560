import { HOUR_MS, MINUTE_MS, type Day } from '../calendar/calendar';
import type { Instant } from '../common/instants';

/** Beyond this duration only a manager can set a shift's end time. */
export const MAX_TAPPED_SHIFT_MS = 16 * HOUR_MS;
const SENT_LATER_THRESHOLD_MS = 5 * MINUTE_MS;

export type ShiftStatus = 'open' | 'ended' | 'awaitingEnd' | 'void';

export interface ShiftTap {
  clientId: string;
  kind: 'start' | 'end';
  /** Device time. */
  at: Instant;
}

/** A tap whose time has been capped at the time of receipt. */
export interface ReceivedTap {
  clientId: string;
  at: Instant;
  receivedAt: Instant;
}

export interface ShiftCorrection {
  kind: 'added' | 'changed' | 'voided';
  at: Instant;
  memberId: string;
  reason: string;
  previousStartAt: Instant | null;
  previousEndAt: Instant | null;
}

export interface Shift {
  id: string;
  memberId: string;
  status: ShiftStatus;
  startAt: Instant;
  endAt: Instant | null;
  /** The day of `startAt`, to which the whole shift counts. */
  day: Day;
  /** The team's shift length on `day`. */
  shiftHours: number;
  late: boolean;
  source: 'tap' | 'correction';
  clientId: string;
  startReceivedAt: Instant | null;
  endReceivedAt: Instant | null;
  /** The time of an End tap that came after the 16 h limit. */
  lateEndTapAt: Instant | null;
  /** Conflicting later Starts. One that turns out to follow the End opens a new shift. */
  mergedStarts: ReceivedTap[];
  correctedBy: string | null;
  correctionReason: string | null;
  corrections: ShiftCorrection[];
}

export interface DayOff {
  id: string;
  memberId: string;
  date: Day;
  note: string | null;
}

export function isUnended(shift: Shift): boolean {
  return shift.status === 'open' || shift.status === 'awaitingEnd';
}

/** Only an ended shift has a duration. */
export function getShiftDurationMs(shift: Shift): number {
  return shift.status === 'ended' && shift.endAt !== null ? shift.endAt - shift.startAt : 0;
}

export function exceedsTapLimit(startAt: Instant, tapAt: Instant): boolean {
  return tapAt - startAt > MAX_TAPPED_SHIFT_MS;
}

export function wasSentLater(tapAt: Instant | null, receivedAt: Instant | null): boolean {
  return tapAt !== null && receivedAt !== null && receivedAt - tapAt > SENT_LATER_THRESHOLD_MS;
}
