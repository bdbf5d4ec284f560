import {
  MAX_TAPPED_SHIFT_MS,
  exceedsTapLimit,
  isUnended,
  type ReceivedTap,
  type Shift,
  type ShiftTap,
} from './records';
import {
  createShift,
  getStartFields,
  sortTimeline,
  upsertShift,
  type ShiftContext,
} from './timeline';
import type { ActivityEvent } from '../activity/records';
import { RefusalError, hasRefusalCode } from '../common/refusal';

/** Bounds the shift document's size. */
const MAX_MERGED_START_COUNT = 50;

export interface ShiftUpdate {
  /** All input shifts and any new one. Unchanged shifts keep their identity. */
  shifts: Shift[];
  events: ActivityEvent[];
}

function createTappedShift(id: string, start: ReceivedTap, context: ShiftContext): Shift {
  return {
    ...createShift(id, start.at, context),
    clientId: start.clientId,
    startReceivedAt: start.receivedAt,
  };
}

function mergeStart(shift: Shift, start: ReceivedTap, context: ShiftContext): Shift {
  const rememberStart = (laterStart: ReceivedTap): ReceivedTap[] =>
    [...shift.mergedStarts, laterStart].slice(-MAX_MERGED_START_COUNT);

  if (start.at >= shift.startAt) return { ...shift, mergedStarts: rememberStart(start) };
  if (shift.source === 'correction') return shift;
  return {
    ...shift,
    ...getStartFields(start.at, context),
    clientId: start.clientId,
    startReceivedAt: start.receivedAt,
    mergedStarts: rememberStart({
      clientId: shift.clientId,
      at: shift.startAt,
      receivedAt: shift.startReceivedAt ?? shift.startAt,
    }),
  };
}

function applyStart(shifts: Shift[], tap: ReceivedTap, context: ShiftContext): ShiftUpdate {
  const event = { memberId: context.member.id, at: tap.at };
  const timeline = sortTimeline(shifts);
  const previousShift = timeline.findLast(({ startAt }) => startAt <= tap.at);
  const nextShift = timeline.find(({ startAt }) => startAt > tap.at);

  if (previousShift?.endAt && tap.at < previousShift.endAt) {
    return { shifts, events: [{ ...event, kind: 'shift_conflict', refId: previousShift.id }] };
  }

  // Only an adjacent shift can merge; any other would then overlap the shifts in between.
  const getDistanceMs = (shift: Shift): number => Math.abs(shift.startAt - tap.at);
  const [conflictingShift] = [previousShift, nextShift]
    .filter((shift) => shift !== undefined)
    .filter((shift) => isUnended(shift) && getDistanceMs(shift) <= MAX_TAPPED_SHIFT_MS)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
  if (conflictingShift) {
    return {
      shifts: upsertShift(shifts, mergeStart(conflictingShift, tap, context)),
      events: [{ ...event, kind: 'shift_conflict', refId: conflictingShift.id }],
    };
  }

  // The member id prefix keeps two members' equal clientIds from sharing a document.
  const shift = createTappedShift(`${context.member.id}_${tap.clientId}`, tap, context);
  return {
    shifts: upsertShift(shifts, shift),
    events: [{ ...event, kind: 'shift_start', refId: shift.id }],
  };
}

/** Stores an ended shift, and opens a new one from the first merged Start at or after its end. */
export function upsertEndedShift(
  shifts: Shift[],
  endedShift: Shift & { endAt: number },
  context: ShiftContext,
): Shift[] {
  const nextShifts = upsertShift(shifts, {
    ...endedShift,
    status: 'ended',
    mergedStarts: [],
    lateEndTapAt: null,
  });
  const isInsideEndedShift = ({ at }: ReceivedTap): boolean =>
    sortTimeline(nextShifts).some(
      ({ startAt, endAt }) => endAt !== null && startAt <= at && at < endAt,
    );
  const [nextStart, ...mergedStarts] = endedShift.mergedStarts
    .filter((start) => start.at >= endedShift.endAt && start.at > endedShift.startAt)
    .filter((start) => !isInsideEndedShift(start))
    .sort((left, right) => left.at - right.at);
  if (!nextStart) return nextShifts;

  const shiftId = `${context.member.id}_${nextStart.clientId}_${endedShift.endAt}`;
  const nextShift = { ...createTappedShift(shiftId, nextStart, context), mergedStarts };
  // An End that was too late for the original shift belongs to this one.
  const { lateEndTapAt } = endedShift;
  return lateEndTapAt !== null && lateEndTapAt >= nextShift.startAt
    ? endShiftByTap(nextShifts, nextShift, { at: lateEndTapAt, receivedAt: lateEndTapAt }, context)
    : upsertShift(nextShifts, nextShift);
}

function endShiftByTap(
  shifts: Shift[],
  shift: Shift,
  { at, receivedAt }: Omit<ReceivedTap, 'clientId'>,
  context: ShiftContext,
): Shift[] {
  const hasShiftInBetween = sortTimeline(shifts).some(
    ({ startAt }) => shift.startAt < startAt && startAt < at,
  );
  return exceedsTapLimit(shift.startAt, at) || hasShiftInBetween
    ? upsertShift(shifts, {
        ...shift,
        status: 'awaitingEnd',
        lateEndTapAt: shift.lateEndTapAt ?? at,
      })
    : upsertEndedShift(shifts, { ...shift, endAt: at, endReceivedAt: receivedAt }, context);
}

function applyEnd(shifts: Shift[], tap: ReceivedTap, context: ShiftContext): ShiftUpdate {
  const shift = sortTimeline(shifts).findLast(({ startAt }) => startAt <= tap.at);
  if (!shift || !isUnended(shift)) {
    throw new RefusalError('no_open_shift', `No unended shift precedes tap ${tap.clientId}`);
  }
  const durationMs = exceedsTapLimit(shift.startAt, tap.at) ? null : tap.at - shift.startAt;
  return {
    shifts: endShiftByTap(shifts, shift, tap, context),
    events: [
      { kind: 'shift_end', memberId: context.member.id, refId: shift.id, at: tap.at, durationMs },
    ],
  };
}

/** `shifts` must include the member's nearest non-void shift on each side of the tap. */
export function applyShiftTap(shifts: Shift[], tap: ShiftTap, context: ShiftContext): ShiftUpdate {
  const receivedTap = {
    clientId: tap.clientId,
    at: Math.min(tap.at, context.now),
    receivedAt: context.now,
  };
  return tap.kind === 'start'
    ? applyStart(shifts, receivedTap, context)
    : applyEnd(shifts, receivedTap, context);
}

/** Predicts the server's shifts after unsent taps. */
export function projectPendingTaps(
  serverShifts: Shift[],
  pendingTaps: readonly ShiftTap[],
  context: Omit<ShiftContext, 'now'>,
): Shift[] {
  return pendingTaps.reduce((shifts, tap) => {
    try {
      return applyShiftTap(shifts, tap, { ...context, now: tap.at }).shifts;
    } catch (error) {
      // An End whose reply was lost is still pending although the server has applied it.
      if (hasRefusalCode(error, 'no_open_shift')) return shifts;
      throw error;
    }
  }, serverShifts);
}
