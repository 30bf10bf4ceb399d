import {
    parseTimeFields,
    setHourText,
    stepMinutes,
    toEntryTime,
    toTimeFields,
} from './timeFields.js';

test.each([true, false])(
    'every minute survives the fields when uses12HourClock is %s',
    (uses12HourClock) => {
        const allMinutes = [...Array(24 * 60).keys()];
        const parsed = allMinutes.map(
            (minutes) =>
                parseTimeFields(toTimeFields(toEntryTime(minutes), uses12HourClock)).minutes,
        );
        expect(parsed).toEqual(allMinutes);
    },
);

test.each([
    ['19', '09:00', '19:00'],
    ['00', '15:00', '00:00'],
    ['07', '15:00', '19:00'],
    [' 7', '09:00', '07:00'],
])('typing the hour "%s" over %s on a 12-hour clock gives %s', (hourText, time, expected) => {
    const fields = setHourText(setHourText(toTimeFields(time, true), hourText[0]), hourText);
    expect(toEntryTime(parseTimeFields(fields).minutes)).toBe(expected);
});

test.each([
    ['24', '00', null, 'Enter an hour from 0 to 23.'],
    ['', '00', 'AM', 'Enter an hour from 1 to 12.'],
    ['0', '00', 'PM', 'Enter an hour from 1 to 12.'],
    ['8', '60', 'AM', 'Enter minutes from 00 to 59.'],
])('rejects "%s:%s" with meridiem %s', (hourText, minuteText, meridiem, error) => {
    expect(parseTimeFields({ hourText, minuteText, meridiem })).toEqual({ error });
});

test.each([
    [487, 1, 495],
    [487, -1, 480],
    [0, -1, 0],
    [1425, 1, 1425],
])('stepping %i minutes in direction %i gives %i', (minutes, direction, expected) => {
    expect(stepMinutes(minutes, direction)).toBe(expected);
});
