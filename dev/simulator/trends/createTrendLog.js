import { millisecondsInSecond } from 'date-fns/constants';
import { LogDatumKind } from '../../../services/bacnet/codec/logRecord.js';
import { getObjectTypeName } from '../../../services/bacnet/codec/objectRef.js';
import { createLogBuffer } from './createLogBuffer.js';

const DEFAULT_BUFFER_SIZE = 12_000;

/** Returns the record that a log of `pointRef` holds for `value`. */
export function createSample(pointRef, wallClockMs, value) {
    const typeName = getObjectTypeName(pointRef);
    let kind = LogDatumKind.REAL;
    if (typeName.startsWith('binary')) {
        kind = LogDatumKind.ENUMERATED;
    } else if (typeName.startsWith('multi-state')) {
        kind = LogDatumKind.UNSIGNED;
    }
    return { wallClockMs, kind, value, statusFlags: [] };
}

/** The state of one trend log. Its history is created at the first read, and logging starts then. */
export function createTrendLog(device, definition) {
    const { pointRef, intervalMs, isEnabled = true, createHistory = () => [] } = definition;
    const bufferSize = definition.bufferSize ?? DEFAULT_BUFFER_SIZE;
    let buffer = null;
    let clockOffsetMs;
    let loggedUntilMs;

    function getBuffer() {
        if (buffer === null) {
            clockOffsetMs = device.options.clockOffsetMs;
            loggedUntilMs = device.getWallClockMs();
            buffer = createLogBuffer({
                bufferSize,
                firstSequenceNumber: definition.firstSequenceNumber ?? 1,
                initialRecords: createHistory(loggedUntilMs),
            });
        }
        return buffer;
    }

    function logClockChange(wallClockMs) {
        const changeMs = device.options.clockOffsetMs - clockOffsetMs;
        if (changeMs !== 0) {
            clockOffsetMs += changeMs;
            loggedUntilMs = wallClockMs;
            const value = changeMs / millisecondsInSecond;
            buffer.appendRecord({ wallClockMs, kind: LogDatumKind.TIME_CHANGE, value });
        }
    }

    /** The device skips ticks while nobody reads it, so one tick may cover several intervals. */
    function logIntervals(wallClockMs, value) {
        const firstDueMs = (Math.floor(loggedUntilMs / intervalMs) + 1) * intervalMs;
        for (let dueMs = firstDueMs; dueMs <= wallClockMs; dueMs += intervalMs) {
            buffer.appendRecord(createSample(pointRef, dueMs, value));
            loggedUntilMs = dueMs;
        }
    }

    function logChange(wallClockMs, value) {
        if (buffer.records[buffer.records.length - 1]?.value !== value) {
            buffer.appendRecord(createSample(pointRef, wallClockMs, value));
        }
    }

    function logPoint({ wallClockMs }) {
        if (buffer === null || !isEnabled) {
            return;
        }
        logClockChange(wallClockMs);
        const logValue = intervalMs === 0 ? logChange : logIntervals;
        logValue(wallClockMs, device.getPoint(pointRef).getValue());
    }

    return { isEnabled, bufferSize, getBuffer, logPoint };
}
