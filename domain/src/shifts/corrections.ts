import { isUnended, type Shift, type ShiftCorrection } from './records';
import { upsertEndedShift, type ShiftUpdate } from './taps';
import {
  createShift,
  getStartFields,
  sortTimeline,
  upsertShift,
  type ShiftContext,
} from './timeline';
import { HOUR_MS } from '../calendar/calendar';
import type { Instant } from '../common/instants';
import { LIMITS } from '../common/limits';
import { RefusalError } from '../common/refusal';

interface CorrectionAuthor {
  managerId: string;
  reason: string;
}

interface ShiftInterval {
  startAt: Instant;
  /** `null` keeps an unended shift unended. */
  endAt: Instant | null;
}

export interface CorrectionRequest extends CorrectionAuthor, ShiftInterval {
  shiftId: string;
}

/** An open shift occupies all later time. A shift awaiting its end occupies only its start. */
function getOccupiedUntil({ status, startAt, endAt }: Shift): Instant {
  return endAt ?? (status === 'open' ? Infinity : startAt + 1);
}

function validateInterval({ startAt, endAt }: ShiftInterval, now: Instant): void {
  if (Math.max(startAt, endAt ?? 0) > now) {
    throw new RefusalError('shift_in_future', 'startAt and endAt must not be later than now');
  }
  if (endAt === null) return;
  if (endAt <= startAt) {
    throw new RefusalError('shift_end_before_start', 'endAt must be later than startAt');
  }
  if (endAt - startAt > LIMITS.correctedShiftHours * HOUR_MS) {
    throw new RefusalError(
      'shift_too_long',
      `Duration exceeds ${LIMITS.correctedShiftHours} hours`,
    );
  }
}

function validateNoOverlap(shifts: Shift[], corrected: Shift): void {
  const overlappingShift = sortTimeline(shifts).find(
    (other) =>
      other.id !== corrected.id &&
      other.startAt < getOccupiedUntil(corrected) &&
      corrected.startAt < getOccupiedUntil(other),
  );
  if (overlappingShift) {
    throw new RefusalError('shift_overlap', `The interval overlaps shift ${overlappingShift.id}`);
  }
}

function getCorrectionFields(
  previous: Shift | undefined,
  kind: ShiftCorrection['kind'],
  { managerId, reason }: CorrectionAuthor,
  now: Instant,
): Pick<Shift, 'source' | 'correctedBy' | 'correctionReason' | 'corrections'> {
  const correction: ShiftCorrection = {
    kind,
    at: now,
    memberId: managerId,
    reason,
    previousStartAt: previous?.startAt ?? null,
    previousEndAt: previous?.endAt ?? null,
  };
  return {
    source: 'correction',
    correctedBy: managerId,
    correctionReason: reason,
    corrections: [...(previous?.corrections ?? []), correction],
  };
}

function createCorrectionUpdate(
  shifts: Shift[],
  { shiftId, managerId }: { shiftId: string; managerId: string },
  { member, now }: ShiftContext,
): ShiftUpdate {
  return {
    shifts,
    events: [
      {
        kind: 'shift_corrected',
        memberId: managerId,
        subjectMemberId: member.id,
        refId: shiftId,
        at: now,
      },
    ],
  };
}

/** Changes the times of shift `request.shiftId`, or adds it if `shifts` has no such shift. */
export function applyShiftCorrection(
  shifts: Shift[],
  request: CorrectionRequest,
  context: ShiftContext,
): ShiftUpdate {
  const { shiftId, startAt, endAt } = request;
  const previous = shifts.find(({ id }) => id === shiftId);
  const isUnchanged =
    previous?.startAt === startAt && previous.endAt === endAt && previous.status !== 'void';
  if (isUnchanged) return { shifts, events: [] };

  validateInterval(request, context.now);
  if (endAt === null && !(previous && isUnended(previous))) {
    throw new RefusalError('shift_end_required', 'endAt may be null only for an unended shift');
  }
  const base = previous ?? createShift(shiftId, startAt, context);
  const corrected: Shift = {
    ...base,
    // An unchanged start keeps its day, even if the team's time zone has changed since.
    ...(startAt !== base.startAt && getStartFields(startAt, context)),
    ...getCorrectionFields(previous, previous ? 'changed' : 'added', request, context.now),
    endAt,
    startReceivedAt: startAt === base.startAt ? base.startReceivedAt : null,
    endReceivedAt: endAt === base.endAt ? base.endReceivedAt : null,
  };
  validateNoOverlap(shifts, corrected);

  const nextShifts =
    endAt === null
      ? upsertShift(shifts, corrected)
      : upsertEndedShift(shifts, { ...corrected, endAt }, context);
  return createCorrectionUpdate(nextShifts, request, context);
}

export function applyShiftVoid(
  shifts: Shift[],
  request: CorrectionAuthor & { shiftId: string },
  context: ShiftContext,
): ShiftUpdate {
  const previous = shifts.find(({ id }) => id === request.shiftId);
  if (!previous) throw new RefusalError('not_found', `Shift ${request.shiftId} does not exist`);
  if (previous.status === 'void') return { shifts, events: [] };

  const voided: Shift = {
    ...previous,
    ...getCorrectionFields(previous, 'voided', request, context.now),
    status: 'void',
  };
  return createCorrectionUpdate(upsertShift(shifts, voided), request, context);
}
