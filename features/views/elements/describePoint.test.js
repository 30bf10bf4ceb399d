import { ErrorCode } from '../../../constants/errorCodes.js';
import { createValueFormat } from '../../../utils/valueFormat.js';
import { describePoint } from './describePoint.js';

const ELEMENT = { text: 'Zone temp', pointRef: 'analog-input:5' };
const POINT = {
    name: 'ZN-T',
    type: 'analog',
    value: 72,
    units: 'degrees-fahrenheit',
    statusFlags: [],
    activePriority: null,
    errorCode: null,
    isStale: false,
};

function describeWith({ element, point, isRenamed = false }) {
    const options = { format: createValueFormat(POINT), isRenamed, writePriority: 8 };
    return describePoint({ ...ELEMENT, ...element }, { ...POINT, ...point }, options);
}

test.each([
    [{}, 'Zone temp, 72.0 °F'],
    [{ isStale: true }, 'Zone temp, 72.0 °F, Not live'],
    [{ activePriority: 8 }, 'Zone temp, 72.0 °F, Override · priority 8'],
    [{ statusFlags: ['in-alarm', 'fault'] }, 'Zone temp, 72.0 °F, Fault, In alarm'],
    [{ statusFlags: ['out-of-service'] }, 'Zone temp, 72.0 °F, Out of service'],
    [{ value: null }, 'Zone temp, No reading'],
    [{ value: null, errorCode: ErrorCode.POINT_NOT_FOUND }, 'Zone temp, Point not found'],
])('describes a point with %j as "%s"', (point, expectedLabel) => {
    expect(describeWith({ point }).accessibilityLabel).toBe(expectedLabel);
});

test('shows no number and no unit without a reading', () => {
    expect(describeWith({ point: { value: null } })).toMatchObject({
        text: '–',
        unitSymbol: '',
        isLive: false,
    });
});

test('flags a renamed point and gives its current name', () => {
    const display = describeWith({ element: { pointName: 'RM-T' }, isRenamed: true });

    expect(display.accessibilityLabel).toBe('Zone temp, ZN-T, 72.0 °F, Renamed · review');
});

test('labels an element without text with the name of its point', () => {
    expect(describeWith({ element: { text: null } })).toMatchObject({
        label: 'ZN-T',
        ownName: null,
    });
});
