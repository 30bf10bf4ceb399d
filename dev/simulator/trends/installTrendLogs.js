import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { LoggingType } from '../../../services/bacnet/codec/logRecord.js';
import { PropertyReferenceTag } from '../../../services/bacnet/codec/propertyReference.js';
import { MS_PER_HUNDREDTH } from '../../../utils/wallClock.js';
import { DevicePropertyId as Id } from '../objects/properties.js';
import { createErrorReply } from '../refusals.js';
import { answerReadRange } from './answerReadRange.js';
import { createTrendLog } from './createTrendLog.js';

function writeLogSource(writer, { pointRef, sourceDeviceRef }) {
    writer
        .writeObjectRef(pointRef, PropertyReferenceTag.OBJECT)
        .writeEnumerated(Id.PRESENT_VALUE, PropertyReferenceTag.PROPERTY);
    if (sourceDeviceRef !== undefined) {
        writer.writeObjectRef(sourceDeviceRef, PropertyReferenceTag.DEVICE);
    }
}

function refuseLogBufferRead() {
    throw createErrorReply('property', 'read-access-denied');
}

function createProperties(log, definition) {
    const { intervalMs } = definition;
    const loggingType = intervalMs === 0 ? LoggingType.COV : LoggingType.POLLED;
    const encoders = {
        [Id.LOG_DEVICE_OBJECT_PROPERTY]: (writer) => writeLogSource(writer, definition),
        [Id.ENABLE]: (writer) => writer.writeBoolean(log.isEnabled),
        [Id.LOGGING_TYPE]: (writer) => writer.writeEnumerated(loggingType),
        [Id.LOG_INTERVAL]: (writer) => writer.writeUnsigned(intervalMs / MS_PER_HUNDREDTH),
        [Id.BUFFER_SIZE]: (writer) => writer.writeUnsigned(log.bufferSize),
        [Id.RECORD_COUNT]: (writer) => writer.writeUnsigned(log.getBuffer().records.length),
        [Id.TOTAL_RECORD_COUNT]: (writer) =>
            writer.writeUnsigned(log.getBuffer().getTotalRecordCount()),
        [Id.LOG_BUFFER]: refuseLogBufferRead,
    };
    return Object.fromEntries(
        Object.entries(encoders).map(([propertyId, encode]) => [propertyId, { encode }]),
    );
}

/**
 * Adds Trend Log objects and the ReadRange service to `device`.
 *
 * @param {{ref: string, name: string, pointRef: string, intervalMs: number, isEnabled?: boolean,
 *     bufferSize?: number, firstSequenceNumber?: number, sourceDeviceRef?: string,
 *     createHistory?: (wallClockMs: number) => object[]}[]} definitions An `intervalMs` of 0 logs
 *     each change of value. `createHistory` returns the records up to `wallClockMs`, oldest first.
 * @param {object} [options] By default a reply holds as many records as fit in one APDU.
 * @param {number} [options.maxRecordsPerReply] Returns fewer still.
 * @param {boolean} [options.returnsWholeRange] Never shortens a reply: it is segmented or aborted.
 * @param {boolean} [options.keepsOldestOfLongRange] Shortens a backward read at the wrong end.
 * @param {boolean} [options.omitsStatusFlags] Leaves the status flags out of samples.
 * @param {boolean} [options.readsOnlyByPosition] Rejects a range by time or sequence number.
 * @returns {Map<string, {getBuffer: Function}>} The logs by ref.
 */
export function installTrendLogs(device, definitions, options = {}) {
    const logsByRef = new Map();
    for (const definition of definitions) {
        const log = createTrendLog(device, definition);
        logsByRef.set(definition.ref, log);
        device.addObject(definition.ref, {
            name: definition.name,
            properties: createProperties(log, definition),
        });
        device.addTickListener(log.logPoint);
    }
    device.addService(ConfirmedService.READ_RANGE, (request) =>
        answerReadRange({ device, logsByRef, options }, request),
    );
    return logsByRef;
}
