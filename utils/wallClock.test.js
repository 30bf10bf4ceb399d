import { splitWallClockMs, toWallClockMs } from './wallClock.js';

const DATE = { year: 2024, month: 3, day: 10, weekday: 7 };
const TIME = { hour: 2, minute: 30, second: 15, hundredths: 50 };

test('keeps a time that falls in a daylight-saving gap', () => {
    expect(splitWallClockMs(toWallClockMs(DATE, TIME))).toEqual({ date: DATE, time: TIME });
});

test('counts unspecified seconds as 0', () => {
    const time = { ...TIME, second: null, hundredths: null };

    expect(toWallClockMs(DATE, time)).toBe(Date.UTC(2024, 2, 10, 2, 30));
});

test.each([{ year: null }, { month: 13 }, { day: 0 }, { day: 32 }, { month: 2, day: 30 }])(
    'has no instant for a date with %j',
    (fields) => {
        expect(toWallClockMs({ ...DATE, ...fields }, TIME)).toBeNull();
    },
);

test.each([{ hour: null }, { hour: 24 }, { second: 60 }])(
    'has no instant for a time with %j',
    (fields) => {
        expect(toWallClockMs(DATE, { ...TIME, ...fields })).toBeNull();
    },
);
