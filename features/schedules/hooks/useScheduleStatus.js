import { useMemo } from 'react';

import {
    evaluateSchedule,
    listExceptionsOn,
} from '../../../services/controller/schedules/evaluateSchedule.js';
import { NO_READING_TEXT } from '../../../utils/valueFormat.js';
import { describePeriod } from '../wording/describePeriod.js';
import { describeNextChange } from '../wording/describeTimes.js';

function getNotice(schedule, isInEffect, nowWallClockMs) {
    if (schedule.isOutOfService) {
        return { tone: 'warning', icon: 'wrench-outline', label: 'Out of service' };
    }
    if (!isInEffect) {
        const periodText = describePeriod(schedule.effectivePeriod, {}, nowWallClockMs);
        return {
            tone: 'warning',
            icon: 'calendar-remove-outline',
            label: `Outside its effective period (${periodText})`,
        };
    }
    const hasException = listExceptionsOn(schedule, nowWallClockMs).some(
        ({ entries }) => entries.length > 0,
    );
    return hasException
        ? { tone: 'information', icon: 'calendar-star', label: 'An exception applies today' }
        : null;
}

function describeStatus(schedule, nowWallClockMs, formatValue) {
    const { isInEffect } = evaluateSchedule(schedule, nowWallClockMs);
    return {
        isInEffect,
        notice: getNotice(schedule, isInEffect, nowWallClockMs),
        nextChangeText: schedule.isOutOfService
            ? 'Not following its entries'
            : describeNextChange(schedule, isInEffect, nowWallClockMs, formatValue),
    };
}

/** Returns the `status` of ScheduleStatus. `presentValue` is the controller's own. */
export function useScheduleStatus(schedule, presentValue, display, nowWallClockMs) {
    const { format, formatValue } = display;
    const status = useMemo(
        () => describeStatus(schedule, nowWallClockMs, formatValue),
        [schedule, nowWallClockMs, formatValue],
    );
    if (!status.isInEffect) {
        return { ...status, valueText: 'Not in effect', unitSymbol: '' };
    }
    const isNumber = typeof presentValue === 'number';
    return isNumber
        ? {
              ...status,
              valueText: format.formatExactReading(presentValue),
              unitSymbol: format.unitSymbol,
          }
        : {
              ...status,
              valueText: presentValue === undefined ? NO_READING_TEXT : formatValue(presentValue),
              unitSymbol: '',
          };
}
