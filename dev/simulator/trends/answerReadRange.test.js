import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import {
    decodeReadRangeAck,
    encodeReadRange,
    RangeKind,
} from '../../../services/bacnet/codec/readRange.js';
import { TagReader } from '../../../services/bacnet/codec/TagReader.js';
import { formatHex, parseHex } from '../../hex.js';
import { createDevice } from '../createDevice.js';
import { LOG_REF, POINT_REF } from './connectToTrendLog.js';
import { createSample } from './createTrendLog.js';
import { installTrendLogs } from './installTrendLogs.js';

const INTERVAL_MS = 15 * 60_000;

/** Answers from the records of trend-log:1 in the demo server of bacnet-stack 1.9. */
function answerRequest(payload) {
    const device = createDevice();
    const createHistory = () =>
        Array.from({ length: 1000 }, (_, index) =>
            createSample(POINT_REF, Date.UTC(2009, 1, 1) + index * INTERVAL_MS, 1000 + index),
        );
    const definition = {
        ref: LOG_REF,
        name: 'Log',
        pointRef: POINT_REF,
        intervalMs: INTERVAL_MS,
        firstSequenceNumber: 9001,
        createHistory,
    };
    installTrendLogs(device, [definition], { omitsStatusFlags: true });
    return device.getService(ConfirmedService.READ_RANGE)({
        reader: new TagReader(payload),
        maxUnsegmentedLength: 1473,
    });
}

function readRange(kind, reference, count) {
    return decodeReadRangeAck(
        new TagReader(answerRequest(encodeReadRange(LOG_REF, { kind, reference, count }))),
    );
}

test.each([
    [
        'by sequence number',
        '0c0500000119836e22251c31036f',
        '0c0500000119833a050049035e0ea46d020605b4042d00000f1e2c44bb60001f0ea46d020605b4050000000f1e2c44bb80001f0ea46d020605b4050f00000f1e2c44bba0001f5f6a251c',
    ],
    [
        'by time, backwards',
        '0c0500000119837ea46d020201b40100000031fd7f',
        '0c0500000119833a050049035e0ea46d020201b4000f00000f1e2c448920001f0ea46d020201b4001e00000f1e2c448940001f0ea46d020201b4002d00000f1e2c448960001f5f6a238a',
    ],
    [
        'after the last record',
        '0c0500000119837ea482010102b40100000031037f',
        '0c0500000119833a050049005e5f',
    ],
])('answers a read %s with the bytes recorded from bacnet-stack', (_, request, reply) => {
    expect(formatHex(answerRequest(parseHex(request)))).toBe(reply);
});

test('a read by position returns the 76 records that fit, with moreItems', () => {
    const ack = readRange(RangeKind.BY_POSITION, 10, 200);

    expect(ack).toMatchObject({ hasMoreItems: true, firstSequenceNumber: null });
    expect(ack.records).toHaveLength(76);
    expect(ack.records[0].value).toBe(1009);
});

test('a sequence number that the log no longer holds matches no record', () => {
    expect(readRange(RangeKind.BY_SEQUENCE_NUMBER, 9000, 10).records).toEqual([]);
});
