import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { formatDayAndTime, formatTimeOfDay, formatWallClock } from '../../../utils/formatTime.js';
import { countDecimals, formatDecimal } from '../../../utils/numbers.js';
import { countDaysBetween } from '../../../utils/wallClock.js';

const STATUS_LABELS = {
    fault: 'Fault',
    'in-alarm': 'In alarm',
    'out-of-service': 'Out of service',
    overridden: 'Overridden',
};

/** "9:37 AM" on the day of `referenceWallClockMs`, and otherwise "Yesterday 9:37 AM". */
export function formatTimeNear(wallClockMs, referenceWallClockMs, nowWallClockMs) {
    return countDaysBetween(wallClockMs, referenceWallClockMs) === 0
        ? formatTimeOfDay(wallClockMs)
        : formatDayAndTime(wallClockMs, nowWallClockMs);
}

/** "Mon", "3 PM" or "3:15 PM", by the distance between ticks. */
export function formatTimeTick(wallClockMs, stepMs) {
    if (stepMs >= millisecondsInDay) {
        return formatWallClock(wallClockMs, { weekday: 'short' });
    }
    if (stepMs < millisecondsInHour) {
        return formatTimeOfDay(wallClockMs);
    }
    return formatWallClock(wallClockMs, { hour: 'numeric' });
}

/** Labels for value ticks. Analog ticks are in display units, and share one number of decimals. */
export function formatValueTicks(tickValues, pointType, format) {
    if (pointType !== 'analog') {
        return tickValues.map((value) => format.formatReading(value));
    }
    const decimalCount = Math.max(...tickValues.map((value) => countDecimals(value)));
    const suffix = format.unitSymbol.startsWith('°') ? '°' : '';
    return tickValues.map((value) => `${formatDecimal(value, decimalCount)}${suffix}`);
}

/** Words for a result of inspectSeries: `{ time, value, status }`, where `status` may be absent. */
export function describeInspection({ sample, gap }, { log, format, nowWallClockMs }) {
    const formatTime = (wallClockMs) => formatDayAndTime(wallClockMs, nowWallClockMs);
    if (gap) {
        const end = formatTimeNear(gap.endMs, gap.startMs, nowWallClockMs);
        return { time: `${formatTime(gap.startMs)} to ${end}`, value: 'No data' };
    }
    let time = formatTime(sample.t);
    if (log.isChangeOfValue) {
        time = `${sample.isHeldValue ? 'Since before' : 'Since'} ${time}`;
    }
    return { time, value: format.formatValue(sample.v), status: STATUS_LABELS[sample.status] };
}
