import { createScanFilter } from '../scan-filter';

function listCountedScans(source, scans) {
  const isCounted = createScanFilter();
  return scans.filter(([key, timeMs]) => isCounted(key, source, timeMs));
}

test('a code visible for 5 s counts once, and again after a 2 s absence', () => {
  const detections = [0, 650, 1300, 1950, 2600, 3250, 3900, 4550, 5000, 7000].map((timeMs) => [
    'A',
    timeMs,
  ]);
  expect(listCountedScans('camera', detections)).toEqual([
    ['A', 0],
    ['A', 7000],
  ]);
});

test('A, B, A within a second counts each code once', () => {
  expect(
    listCountedScans('camera', [
      ['A', 0],
      ['B', 400],
      ['A', 800],
    ]),
  ).toEqual([
    ['A', 0],
    ['B', 400],
  ]);
});

test("a keyboard scanner's window starts at the last counted scan", () => {
  expect(
    listCountedScans('keyboard', [
      ['A', 0],
      ['A', 1000],
      ['A', 1600],
    ]),
  ).toEqual([
    ['A', 0],
    ['A', 1600],
  ]);
});
