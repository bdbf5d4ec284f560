import { zodResolver } from '@hookform/resolvers/zod';
import {
  HOUR_MS,
  addDays,
  clockTimeSchema,
  correctionReasonSchema,
  daySchema,
  exceedsTapLimit,
  getClockTime,
  getDay,
  getInstant,
  type ClockTime,
  type Day,
  type Instant,
  type Member,
  type Shift,
  type Team,
} from '@tallybay/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useCallable } from './queries/useCallable';
import { useMemberAccount } from './useAccount';

export const DEFAULT_START_TIME = '09:00';

const correctionFormSchema = z.object({
  startDay: daySchema,
  startTime: clockTimeSchema,
  hasEnded: z.boolean(),
  endDay: daySchema,
  endTime: clockTimeSchema,
  reason: correctionReasonSchema,
});

type CorrectionValues = z.infer<typeof correctionFormSchema>;

interface ShiftCorrectionForm {
  form: UseFormReturn<CorrectionValues>;
  isSaving: boolean;
  isVoiding: boolean;
  saveShift(): void;
  voidShift(): void;
}

function getInitialValues(
  { timeZone, shiftHours }: Team,
  member: Member,
  shift: Shift | undefined,
): CorrectionValues {
  const now = Date.now();
  const yesterday = addDays(getDay(now, timeZone), -1);
  const startAt =
    shift?.startAt ?? getInstant(yesterday, member.startTime ?? DEFAULT_START_TIME, timeZone);
  const endAt = shift?.endAt ?? Math.min(now, startAt + shiftHours * HOUR_MS);
  return {
    startDay: getDay(startAt, timeZone),
    startTime: getClockTime(startAt, timeZone),
    hasEnded: shift?.status !== 'open' || exceedsTapLimit(startAt, now),
    endDay: getDay(endAt, timeZone),
    endTime: getClockTime(endAt, timeZone),
    reason: '',
  };
}

/** Without `shift`, the form adds a missed one. */
export function useShiftCorrection(
  member: Member,
  shift: Shift | undefined,
  onSaved: () => void,
): ShiftCorrectionForm {
  const { team } = useMemberAccount();
  const [target] = useState(() => ({ memberId: member.id, shiftId: shift?.id ?? randomUUID() }));
  const correction = useCallable('correctShift', onSaved);
  const voiding = useCallable('voidShift', onSaved);
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: getInitialValues(team, member, shift),
  });

  // An unedited time keeps its seconds, and its side of a daylight-saving change.
  function resolveInstant(day: Day, time: ClockTime, original?: Instant | null): string {
    const isUnedited =
      original &&
      getDay(original, team.timeZone) === day &&
      getClockTime(original, team.timeZone) === time;
    return new Date(isUnedited ? original : getInstant(day, time, team.timeZone)).toISOString();
  }

  return {
    form,
    isSaving: correction.isPending,
    isVoiding: voiding.isPending,
    saveShift: form.handleSubmit(({ startDay, startTime, hasEnded, endDay, endTime, reason }) =>
      correction.mutate({
        ...target,
        startAt: resolveInstant(startDay, startTime, shift?.startAt),
        endAt: hasEnded ? resolveInstant(endDay, endTime, shift?.endAt) : null,
        reason,
      }),
    ),
    voidShift: form.handleSubmit(({ reason }) => voiding.mutate({ ...target, reason })),
  };
}
