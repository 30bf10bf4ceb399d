import { LogDatumKind } from '../../bacnet/codec/logRecord.js';

/** When a sample has several flags, the one that says most about its value. */
const STATUS_FLAG_PRECEDENCE = ['fault', 'out-of-service', 'overridden', 'in-alarm'];

function readDatum({ kind, value, statusFlags }) {
    if (kind === LogDatumKind.LOG_STATUS) {
        return { v: null, status: value[0] ?? 'log-enabled' };
    }
    if (kind === LogDatumKind.FAILURE) {
        return { v: null, status: 'failure' };
    }
    const v = typeof value === 'boolean' ? Number(value) : value;
    if (!Number.isFinite(v)) {
        return { v: null, status: 'no-value' };
    }
    return { v, status: STATUS_FLAG_PRECEDENCE.find((flag) => statusFlags.includes(flag)) ?? 'ok' };
}

/**
 * Converts a decoded log record to `{ sequenceNumber, t, v, status }`: `t` is wall-clock ms, and `v`
 * a number, or null for a gap. Returns null for a record that has no position on a chart, which is
 * a clock change or one without a valid timestamp.
 */
export function toTrendRecord(logRecord, sequenceNumber) {
    if (logRecord.kind === LogDatumKind.TIME_CHANGE || logRecord.wallClockMs === null) {
        return null;
    }
    const { v, status } = readDatum(logRecord);
    return { sequenceNumber, t: logRecord.wallClockMs, v, status };
}
