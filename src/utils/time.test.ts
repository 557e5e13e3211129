import {
  formatCountdown,
  formatDay,
  formatDuration,
  formatTimeZone,
} from './time';

test.each([
  [900_000, '15:00'],
  [60_001, '1:01'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formats a countdown of %i ms as %s', (milliseconds, expected) => {
  expect(formatCountdown(milliseconds)).toBe(expected);
});

test.each([
  [5000, '1 min'],
  [3_599_999, '59 min'],
  [3_600_000, '1 h'],
])('formats a duration of %i ms as %s', (milliseconds, expected) => {
  expect(formatDuration(milliseconds)).toBe(expected);
});

test.each([
  ['2027-01-08T00:00:00', 'Today'],
  ['2027-01-07T23:59:59', 'Yesterday'],
])('names the day of %s by the local calendar', (instant, expected) => {
  expect(formatDay(instant, new Date(2027, 0, 8, 0, 5).getTime())).toBe(
    expected,
  );
});

test('names a time zone by its city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires time',
  );
});
