import { parseDayFirstDate } from '../parse-date';

describe('parseDayFirstDate', () => {
  it.each([
    '1/11/2026',
    '01/11/2026',
    '1-11-2026',
    '1.11.26',
    '1 Nov 2026',
    '01-NOV-26',
    '1st November, 2026',
    '2026-11-01',
    ' 2026/11/1 ',
  ])('reads "%s" as 1 November 2026', (text) => {
    expect(parseDayFirstDate(text)).toBe('2026-11-01');
  });

  it('reads the Australian abbreviation of September', () => {
    expect(parseDayFirstDate('30 Sept 2026')).toBe('2026-09-30');
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseDayFirstDate('29/2/2028')).toBe('2028-02-29');
  });

  it.each(['31/11/2026', '29/2/2027', '0/1/2027', '11/30/2026', '2026-13-01', '1 Nox 2026'])(
    'rejects the impossible date "%s"',
    (text) => {
      expect(parseDayFirstDate(text)).toBeNull();
    },
  );

  it.each(['', '1/11', '1/11/2', '1/11/202', '1/11/20266', '1/11/1926', 'Nov 1 2026', 'today'])(
    'rejects the incomplete or unsupported text "%s"',
    (text) => {
      expect(parseDayFirstDate(text)).toBeNull();
    },
  );
});
