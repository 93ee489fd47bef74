import {
  calculatePeriodMonths,
  formatPeriod,
  formatPeriodEnd,
  getPreviousMonthPeriod,
} from '../period';

describe('calculatePeriodMonths', () => {
  it.each([
    ['2027-02-01', '2027-02-28', 1],
    ['2028-02-01', '2028-02-29', 1],
    ['2026-11-01', '2027-01-31', 3],
  ])('counts calendar months from %s to %s', (periodStart, periodEnd, expectedMonths) => {
    expect(calculatePeriodMonths({ periodStart, periodEnd })).toBe(expectedMonths);
  });

  it.each([
    ['2026-11-03', '2026-11-03', 1],
    ['2026-10-01', '2026-10-14', 14],
    ['2026-12-15', '2027-01-14', 31],
    ['2028-02-01', '2028-02-28', 28],
  ])('counts days, with both ends, from %s to %s', (periodStart, periodEnd, expectedDays) => {
    expect(calculatePeriodMonths({ periodStart, periodEnd })).toBe((expectedDays * 12) / 365);
  });
});

test.each([
  ['2026-11-01', '2026-11-30', 'Nov 2026'],
  ['2026-10-01', '2026-12-31', 'Oct – Dec 2026'],
  ['2026-11-01', '2027-11-30', 'Nov 2026 – Nov 2027'],
  ['2026-11-03', '2026-11-03', '3 Nov 2026'],
  ['2026-11-03', '2026-11-16', '3 – 16 Nov 2026'],
  ['2026-10-15', '2026-11-14', '15 Oct – 14 Nov 2026'],
  ['2026-12-15', '2027-01-14', '15 Dec 2026 – 14 Jan 2027'],
])('formatPeriod writes %s to %s as "%s"', (periodStart, periodEnd, expectedLabel) => {
  expect(formatPeriod({ periodStart, periodEnd })).toBe(expectedLabel);
});

test.each([
  ['2026-10-01', '2026-12-31', 'Dec 2026'],
  ['2026-11-03', '2026-11-16', '16 Nov 2026'],
])('formatPeriodEnd writes %s to %s as "%s"', (periodStart, periodEnd, expectedLabel) => {
  expect(formatPeriodEnd({ periodStart, periodEnd })).toBe(expectedLabel);
});

test.each([
  ['2027-01-08', '2026-12-01', '2026-12-31'],
  ['2027-03-31', '2027-02-01', '2027-02-28'],
])('the month before %s runs from %s to %s', (today, periodStart, periodEnd) => {
  expect(getPreviousMonthPeriod(today)).toEqual({ periodStart, periodEnd });
});
