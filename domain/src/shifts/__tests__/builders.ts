import { getInstant } from '../../calendar/calendar';
import { projectPendingTaps } from '../taps';

export function buildContext(timeZone = 'Europe/Moscow') {
  return {
    team: { timeZone, shiftHours: 8, graceMinutes: 15, policyHistory: [] },
    member: { id: 'member', scheduleHistory: [] },
  };
}

/** Builds shifts from alternating Start and End times, each `yyyy-mm-dd HH:MM`. */
export function buildShifts(times, timeZone = 'Europe/Moscow') {
  const taps = times.map((time, index) => ({
    clientId: `tap-${index}`,
    kind: index % 2 === 0 ? 'start' : 'end',
    at: getInstant(...time.split(' '), timeZone),
  }));
  return projectPendingTaps([], taps, buildContext(timeZone));
}
