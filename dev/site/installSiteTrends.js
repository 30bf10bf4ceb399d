import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { LogDatumKind } from '../../services/bacnet/codec/logRecord.js';
import { createSample } from '../simulator/trends/createTrendLog.js';
import { installTrendLogs } from '../simulator/trends/installTrendLogs.js';
import { getWave } from './equipment/physics.js';

const HISTORY_HOURS = 7 * 24;
/** The equipment's day is placed relative to now, so that each history ends at the live value. */
const HOURS_SINCE_START = 3.5;
const RUNNING_HOURS = 12;
const CHANGE_OF_VALUE = 0;
const CHANGE_SCAN_INTERVAL_MS = 15 * millisecondsInMinute;

function getRipple(hoursAgo) {
    return (
        0.6 * getWave(-hoursAgo, 4.3) +
        0.3 * getWave(-hoursAgo, 1.1) +
        0.1 * getWave(-hoursAgo, 0.37)
    );
}

function getHoursIntoCycle(hoursAgo) {
    return (HOURS_SINCE_START - hoursAgo + 2 * HISTORY_HOURS) % 24;
}

function isRunning(hoursAgo) {
    return getHoursIntoCycle(hoursAgo) < RUNNING_HOURS;
}

/** A value that settles quickly at `runningValue` after the start, and drifts to `idleValue`. */
function followCycle(runningValue, idleValue, ripple) {
    return (hoursAgo) => {
        const hours = getHoursIntoCycle(hoursAgo);
        const idleShare = isRunning(hoursAgo)
            ? Math.exp(-((hours / 0.6) ** 2))
            : 1 - Math.exp((RUNNING_HOURS - hours) / 2.2);
        const rippleSize = ripple * (1 - 0.85 * idleShare);
        return (
            runningValue + (idleValue - runningValue) * idleShare + rippleSize * getRipple(hoursAgo)
        );
    };
}

function followRunningState(value, ripple) {
    return (hoursAgo) => (isRunning(hoursAgo) ? value + ripple * getWave(-hoursAgo, 5.3) : 0);
}

function followWeather(value, swing) {
    return (hoursAgo) =>
        value +
        swing *
            (getWave(-hoursAgo, 24) + 0.3 * getWave(-hoursAgo, 79) + 0.03 * getRipple(hoursAgo));
}

function getOperatingState(hoursAgo) {
    const [off, heating, cooling, economizing] = [1, 2, 3, 4];
    const hours = getHoursIntoCycle(hoursAgo);
    if (!isRunning(hoursAgo)) {
        return off;
    }
    if (hours < 0.75) {
        return heating;
    }
    return hours < 2.5 ? economizing : cooling;
}

/** `gapHoursAgo` is [from, to]: logging was interrupted between them. */
function createHistory({ pointRef, intervalMs, getValue, gapHoursAgo }, nowMs) {
    const stepMs = intervalMs === CHANGE_OF_VALUE ? CHANGE_SCAN_INTERVAL_MS : intervalMs;
    const firstMs = Math.ceil((nowMs - HISTORY_HOURS * millisecondsInHour) / stepMs) * stepMs;
    const records = [];
    for (let wallClockMs = firstMs; wallClockMs <= nowMs; wallClockMs += stepMs) {
        const hoursAgo = (nowMs - wallClockMs) / millisecondsInHour;
        const lastRecord = records[records.length - 1];
        const value = getValue(hoursAgo);
        if (gapHoursAgo && hoursAgo < gapHoursAgo[0] && hoursAgo > gapHoursAgo[1]) {
            if (lastRecord.kind !== LogDatumKind.LOG_STATUS) {
                records.push({
                    wallClockMs,
                    kind: LogDatumKind.LOG_STATUS,
                    value: ['log-interrupted'],
                });
            }
        } else if (intervalMs !== CHANGE_OF_VALUE || value !== lastRecord?.value) {
            records.push(createSample(pointRef, wallClockMs, value));
        }
    }
    return records;
}

/** Rows are [pointRef, minutes between records, getValue(hoursAgo), gapHoursAgo?]. */
const AHU_PANEL_LOGS = [
    ['analog-input:1', 1, followCycle(55.4, 70.9, 0.6), [9.3, 7.7]],
    ['analog-input:5', 5, followWeather(76.4, 1.8)],
    ['analog-input:4', 15, followWeather(84.6, 7)],
    ['analog-output:1', 5, followRunningState(64, 14)],
    ['analog-output:4', 5, followRunningState(78, 4)],
    ['analog-input:6', 5, followRunningState(1.48, 0.04)],
    ['analog-input:7', 15, followRunningState(1.3, 0.03)],
    ['analog-input:8', 15, followWeather(46, -4)],
    ['binary-input:1', CHANGE_OF_VALUE, (hoursAgo) => Number(isRunning(hoursAgo))],
    ['multi-state-input:1', CHANGE_OF_VALUE, getOperatingState],
    // Without getValue the log is disabled and empty.
    ['analog-input:9', 15],
];
const CHILLER_PLANT_LOGS = [
    ['analog-input:1', 5, followCycle(44.2, 58, 0.4)],
    ['analog-input:5', 15, followRunningState(68, 12)],
];

function installLogs(device, rows) {
    const definitions = rows.map(([pointRef, minutes, getValue, gapHoursAgo], index) => {
        const intervalMs = minutes * millisecondsInMinute;
        return {
            ref: `trend-log:${index + 1}`,
            name: `${device.getPoint(pointRef).name} log`,
            pointRef,
            intervalMs,
            isEnabled: getValue !== undefined,
            createHistory:
                getValue &&
                ((nowMs) => createHistory({ pointRef, intervalMs, getValue, gapHoursAgo }, nowMs)),
        };
    });
    installTrendLogs(device, definitions);
}

/** Gives the air handler and the chiller plant seven days of history. */
export function installSiteTrends({ ahuPanel, chillerPlant }) {
    installLogs(ahuPanel, AHU_PANEL_LOGS);
    installLogs(chillerPlant, CHILLER_PLANT_LOGS);
}
