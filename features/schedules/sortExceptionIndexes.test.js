import { buildException } from '../../dev/simulator/schedules/scheduleBuilders.js';
import { sortExceptionIndexes } from './sortExceptionIndexes.js';

test('lists new exceptions, then upcoming, recurring and past ones', () => {
    const periods = [
        '2026-12-01',
        { calendarRef: 'calendar:1' },
        '2027-05-01',
        '2027-02-01',
        '2027-09-01',
    ];
    const exceptions = periods.map((period) => buildException(period, { '00:00': 60 }));
    const original = { exceptions: exceptions.slice(0, 4) };
    expect(sortExceptionIndexes({ exceptions }, original, '2027-01-11')).toEqual([4, 3, 2, 1, 0]);
});
