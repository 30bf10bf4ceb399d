import { PropertyId } from '../../../constants/bacnetProperties.js';
import {
    ApduHeaderLength,
    ConfirmedService,
    Segmentation,
} from '../../../constants/bacnetProtocol.js';
import { hasDeviceReason } from '../codec/deviceErrors.js';
import { encodeWriteProperty } from '../codec/writeProperty.js';
import { MAX_SEGMENT_COUNT } from '../transport/Transaction.js';

/** Some devices advertise that they receive segments, and abort the first one. */
const NOT_RECEIVED_REASONS = ['segmentation-not-supported', 'buffer-overflow', 'apdu-too-long'];

/** Returns how many segments of a request the device accepts; 1 when it accepts none. */
async function readMaxSegmentCount(connection, signal) {
    const ref = connection.deviceRef;
    const [segmentation, maxSegmentCount] = await connection.readProperties(
        [
            { ref, propertyId: PropertyId.SEGMENTATION_SUPPORTED },
            { ref, propertyId: PropertyId.MAX_SEGMENTS_ACCEPTED },
        ],
        { signal, isUserAction: true },
    );
    if (![Segmentation.BOTH, Segmentation.RECEIVE].includes(segmentation.value)) {
        return 1;
    }
    return Math.min(maxSegmentCount.value ?? MAX_SEGMENT_COUNT, MAX_SEGMENT_COUNT);
}

/**
 * Sends a `write` (see codec/writeProperty.js) that exceeds one APDU, and fails as writeProperty
 * does. Resolves with false, with nothing written, when the device cannot receive that much.
 */
export async function writeInSegments(connection, write, { signal }) {
    const payload = encodeWriteProperty(write);
    const segmentLength = connection.maxApduLength - ApduHeaderLength.REQUEST_SEGMENT;
    if (payload.length > segmentLength * (await readMaxSegmentCount(connection, signal))) {
        return false;
    }
    try {
        await connection.sendRequest({
            serviceChoice: ConfirmedService.WRITE_PROPERTY,
            payload,
            segmentLength,
            isCommand: true,
            signal,
        });
        return true;
    } catch (error) {
        if (hasDeviceReason(error, ...NOT_RECEIVED_REASONS)) {
            return false;
        }
        throw error;
    }
}
