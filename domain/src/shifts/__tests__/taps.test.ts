import * as fc from 'fast-check';

import { HOUR_MS } from '../../calendar/calendar';
import { projectPendingTaps } from '../taps';
import { sortTimeline } from '../timeline';
import { buildContext } from './builders';

const SEEDED = { seed: 4, numRuns: 2000 };
const FIRST_INSTANT = Date.parse('2026-06-01T00:00:00Z');

/** Timelines built from taps that arrive in any order. */
const timelines = fc
  .array(fc.record({ kind: fc.constantFrom('start', 'end'), hour: fc.nat(60) }), {
    minLength: 2,
    maxLength: 14,
  })
  .map((taps) =>
    taps.map(({ kind, hour }, index) => ({
      clientId: `tap-${index}`,
      kind,
      at: FIRST_INSTANT + hour * HOUR_MS,
    })),
  )
  .map((taps) => sortTimeline(projectPendingTaps([], taps, buildContext())));

test('no order of taps makes shifts overlap', () => {
  fc.assert(
    fc.property(timelines, (shifts) => {
      expect(shifts.filter((shift, index) => shift.endAt > shifts[index + 1]?.startAt)).toEqual([]);
    }),
    SEEDED,
  );
});

test('no order of taps makes a duration negative or longer than 16 hours', () => {
  fc.assert(
    fc.property(timelines, (shifts) => {
      const hours = shifts
        .filter((shift) => shift.endAt)
        .map((shift) => (shift.endAt - shift.startAt) / HOUR_MS);
      expect(hours.filter((duration) => duration < 0 || duration > 16)).toEqual([]);
    }),
    SEEDED,
  );
});

test('only the newest shift can be open', () => {
  fc.assert(
    fc.property(timelines, (shifts) => {
      expect(shifts.slice(0, -1).map((shift) => shift.status)).not.toContain('open');
    }),
    SEEDED,
  );
});

test('projecting taps that the server has applied changes nothing', () => {
  const taps = [
    { clientId: 'a', kind: 'start', at: FIRST_INSTANT },
    { clientId: 'b', kind: 'end', at: FIRST_INSTANT + HOUR_MS },
  ];
  const serverShifts = projectPendingTaps([], taps, buildContext());
  expect(projectPendingTaps(serverShifts, taps, buildContext())).toEqual(serverShifts);
});
