import {
  getMonth,
  getMonthRange,
  listAbsences,
  queries,
  summarizeMonth,
  type Day,
  type Member,
  type Month,
  type MonthSummary,
} from '@tallybay/domain';
import { useState } from 'react';

import { combineLoadStates, type Loadable } from './queries/loadable';
import { useAllRecords } from './queries/useTeamQuery';
import { useMemberAccount } from './useAccount';
import { useToday } from './useClock';
import { useOwnShifts, type QueuedTap } from './useOwnShifts';

export interface Attendance {
  month: Month;
  setMonth(month: Month): void;
  /** Computed from every shift of the month, not from one page. */
  summary: Loadable<MonthSummary & { absences?: Day[] }>;
}

export function useOwnAttendance(): Attendance & { queuedTaps: QueuedTap[] } {
  const { member } = useMemberAccount();
  const [month, setMonth] = useState(getMonth(useToday()));
  const serverShifts = useAllRecords(
    queries.selectShiftsByDays(member.id, ...getMonthRange(month)),
  );
  const { shifts, queuedTaps } = useOwnShifts(serverShifts.data);
  return {
    month,
    setMonth,
    queuedTaps,
    summary: { ...serverShifts, data: serverShifts.data && summarizeMonth(month, shifts) },
  };
}

export function useMemberAttendance(member: Member, initialDay?: Day): Attendance {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(initialDay ?? today));
  const shifts = useAllRecords(queries.selectShiftsByDays(member.id, ...getMonthRange(month)));
  const daysOff = useAllRecords(queries.selectDaysOff(member.id, ...getMonthRange(month)));
  const data = shifts.data &&
    daysOff.data && {
      ...summarizeMonth(month, shifts.data),
      absences: listAbsences(month, {
        member,
        today,
        shifts: shifts.data,
        daysOff: daysOff.data.map(({ date }) => date),
      }),
    };
  return { month, setMonth, summary: { ...combineLoadStates(shifts, daysOff), data } };
}
