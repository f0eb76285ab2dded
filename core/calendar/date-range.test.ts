import { getPastYearRange, getRemainingRange, getWeekend } from './date-range';

describe('getWeekend', () => {
  it.each([
    ['Monday', '2027-01-04', '2027-01-09', '2027-01-10'],
    ['Saturday', '2027-01-09', '2027-01-09', '2027-01-10'],
    ['Sunday', '2027-01-10', '2027-01-10', '2027-01-10'],
    ['the last Friday of a year', '2027-12-31', '2028-01-01', '2028-01-02'],
  ])('returns the remaining weekend on %s', (_description, today, startDate, endDate) => {
    expect(getWeekend(today)).toEqual({ startDate, endDate });
  });
});

describe('getRemainingRange', () => {
  const range = { startDate: '2027-04-03', endDate: '2027-04-09' };

  it('keeps a future range', () => {
    expect(getRemainingRange(range, '2027-01-08')).toEqual(range);
  });

  it('drops the days before today', () => {
    expect(getRemainingRange(range, '2027-04-09')).toEqual({
      startDate: '2027-04-09',
      endDate: '2027-04-09',
    });
  });

  it('returns null after endDate', () => {
    expect(getRemainingRange(range, '2027-04-10')).toBeNull();
  });
});

describe('getPastYearRange', () => {
  it('spans the same dates and the same weekdays', () => {
    const weekend = { startDate: '2027-04-03', endDate: '2027-04-04' };

    expect(getPastYearRange(weekend, 1)).toEqual({ startDate: '2026-04-03', endDate: '2026-04-05' });
  });

  it('maps 29 February into a common year', () => {
    const leapDay = { startDate: '2028-02-29', endDate: '2028-02-29' };

    expect(getPastYearRange(leapDay, 1)).toEqual({ startDate: '2027-02-28', endDate: '2027-03-02' });
  });
});
