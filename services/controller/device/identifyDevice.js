import { Fallback } from '../../../constants/bacnetFallbacks.js';
import { PropertyId } from '../../../constants/bacnetProperties.js';
import {
    ConfirmedService,
    Segmentation,
    WHO_IS_INTERVAL_MS,
} from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createLinkedAbortController } from '../../../utils/abortSignals.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { isRefusal, isTransientFailure } from '../../bacnet/codec/deviceErrors.js';
import { getObjectInstance } from '../../bacnet/codec/objectRef.js';
import { WILDCARD_DEVICE_REF } from '../../bacnet/codec/readProperty.js';
import { decodeIAm, WHO_IS_APDU } from '../../bacnet/codec/whoIs.js';
import { waitForFrame } from '../../bacnet/link/waitForFrame.js';
import { REQUEST_TIMEOUT_MS } from '../../bacnet/transport/createTransport.js';
import { LOGIN_OBJECT_NAME, LOGIN_OBJECT_REF } from '../login/loginObject.js';
import { VIEW_FILE_NAME, VIEW_FILE_REF } from '../views/viewFile.js';
import { readText } from './readText.js';

const SILENCE_PROBE_DELAY_MS = 4000;
const SECOND_BATCH_TIMEOUT_MS = 4000;

const readUnsigned = (reader) => reader.readUnsigned();

const IDENTITY_READS = [
    { propertyId: PropertyId.OBJECT_IDENTIFIER, decode: (reader) => reader.readObjectRef() },
    { propertyId: PropertyId.VENDOR_IDENTIFIER, decode: readUnsigned },
    { propertyId: PropertyId.OBJECT_NAME, decode: readText },
];
const DEVICE_READS = [
    ...IDENTITY_READS,
    { propertyId: PropertyId.MAX_APDU_LENGTH_ACCEPTED, decode: readUnsigned },
    { propertyId: PropertyId.SEGMENTATION_SUPPORTED },
    {
        propertyId: PropertyId.PROTOCOL_SERVICES_SUPPORTED,
        decode: (reader) => reader.readBitString(),
    },
];
const EXTENSION_READS = [
    { ref: LOGIN_OBJECT_REF, propertyId: PropertyId.OBJECT_NAME, decode: readText },
    { ref: VIEW_FILE_REF, propertyId: PropertyId.OBJECT_NAME, decode: readText },
    { ref: VIEW_FILE_REF, propertyId: PropertyId.FILE_SIZE },
];

function bindReads(reads, ref) {
    return reads.map((read) => ({ ...read, ref }));
}

function assertNoTransientFailure(results) {
    const failure = results.find(({ error }) => isTransientFailure(error));
    if (failure) {
        throw failure.error;
    }
}

/** Returns null when `results` do not show that the device object exists. */
function toIdentity(results) {
    assertNoTransientFailure(results);
    const [{ value: deviceRef }, { value: vendorId }, { value: name }] = results;
    if (!deviceRef?.startsWith('device:') || deviceRef === WILDCARD_DEVICE_REF) {
        return null;
    }
    return {
        deviceInstance: getObjectInstance(deviceRef),
        vendorId: vendorId ?? null,
        name: name ?? deviceRef,
    };
}

/** Sends Who-Is to the device alone. Resolves with the ref in its I-Am, or null without one. */
async function findDeviceRef({ link, peer }, signal) {
    const iAm = await waitForFrame(link, {
        timeoutMs: REQUEST_TIMEOUT_MS,
        resendIntervalMs: WHO_IS_INTERVAL_MS,
        send: () => peer.sendApdu(WHO_IS_APDU),
        matchFrame: ({ source, apdu }) => (peer.isKnownSource(source) ? decodeIAm(apdu) : null),
        signal,
    });
    return iAm && `device:${iAm.deviceInstance}`;
}

/**
 * Reads the device object when `failedRef` does not name it: by the wildcard instance, which
 * older devices refuse, and then by the instance in an I-Am.
 */
async function readUnknownDevice(connection, failedRef, createReads, options) {
    if (failedRef !== WILDCARD_DEVICE_REF) {
        const results = await connection.readProperties(createReads(WILDCARD_DEVICE_REF), options);
        if (toIdentity(results)) {
            return results;
        }
    }
    const deviceRef = await findDeviceRef(connection, options.signal);
    const results = deviceRef && (await connection.readProperties(createReads(deviceRef), options));
    if (!results || !toIdentity(results)) {
        const message = `The device does not know ${failedRef}, and no I-Am named its instance`;
        throw new PlenumError(ErrorCode.UNREACHABLE, message);
    }
    return results;
}

const createAllReads = (ref) => [...bindReads(DEVICE_READS, ref), ...EXTENSION_READS];

/**
 * Some devices ignore a service or an instance that they do not know. After a long silence, this
 * asks two simpler questions; `stop()` returns the device ref that got an answer, or null.
 */
function startSilenceProbes(connection, deviceRef, parentSignal) {
    const abortController = createLinkedAbortController(parentSignal);
    const { signal } = abortController;
    let answeredRef = null;
    const timer = setTimeout(() => {
        const reads = bindReads(IDENTITY_READS.slice(0, 1), deviceRef);
        Promise.allSettled([
            connection.readProperties(reads, { signal }).then(() => (answeredRef ??= deviceRef)),
            findDeviceRef(connection, signal).then((ref) => (answeredRef = ref ?? answeredRef)),
        ]);
    }, SILENCE_PROBE_DELAY_MS);

    return {
        stop() {
            clearTimeout(timer);
            abortController.abort();
            return answeredRef;
        },
    };
}

/** Reads everything in one request, or the device object alone when the device refuses that. */
async function readFirstResults(connection, firstRef, signal) {
    const readAll = (ref, timeoutMs) =>
        connection.readBatch(createAllReads(ref), { signal, timeoutMs }).then(
            (results) => ({ results }),
            (error) => ({ error }),
        );
    const probes = startSilenceProbes(connection, firstRef, signal);
    let batch = await readAll(firstRef);
    const answeredRef = probes.stop();
    const isIgnored = () => answeredRef !== null && batch.error?.code === ErrorCode.TIMEOUT;
    if (isIgnored()) {
        batch = await readAll(answeredRef, SECOND_BATCH_TIMEOUT_MS);
    }
    if (isIgnored()) {
        connection.addFallback(Fallback.SINGLE_READS);
    } else if (batch.error && !isRefusal(batch.error)) {
        throw batch.error;
    }
    const deviceReads = bindReads(DEVICE_READS, answeredRef ?? firstRef);
    return batch.results ?? connection.readProperties(deviceReads, { signal });
}

/**
 * Learns who answers at the connection's address and what it supports, and applies that to the
 * connection. A `deviceInstance` of null accepts any device.
 *
 * @returns {Promise<{identity: object, isLoginRequired: boolean, hasViewFile: boolean}>}
 */
export async function identifyDevice(connection, { deviceInstance, signal }) {
    const firstRef = deviceInstance === null ? WILDCARD_DEVICE_REF : `device:${deviceInstance}`;
    let results = await readFirstResults(connection, firstRef, signal);
    if (toIdentity(results) === null) {
        results = await readUnknownDevice(connection, firstRef, createAllReads, { signal });
    }
    const identity = toIdentity(results);
    if (deviceInstance !== null && identity.deviceInstance !== deviceInstance) {
        throw new PlenumError(
            ErrorCode.IDENTITY_MISMATCH,
            `Expected device instance ${deviceInstance}, got ${identity.deviceInstance}`,
            { details: { expected: { deviceInstance }, actual: identity } },
        );
    }

    const [maxApduLength, segmentation, services] = results.slice(IDENTITY_READS.length);
    connection.peer.pinReplyHost();
    connection.setCapabilities({
        deviceRef: `device:${identity.deviceInstance}`,
        maxApduLength: maxApduLength.value ?? null,
        canSegmentReplies: [Segmentation.BOTH, Segmentation.TRANSMIT].includes(segmentation.value),
        // For this service, the bit number equals the service choice.
        isCovSupported: services.value?.[ConfirmedService.SUBSCRIBE_COV] ?? true,
    });

    const extensionResults =
        results.length > DEVICE_READS.length
            ? results.slice(DEVICE_READS.length)
            : await connection.readProperties(EXTENSION_READS, { signal });
    assertNoTransientFailure(extensionResults);
    const [loginName, viewFileName, viewFileSize] = extensionResults;
    connection.hasViewFile = viewFileName.value === VIEW_FILE_NAME && viewFileSize.value !== 0;
    return {
        identity,
        isLoginRequired: loginName.value === LOGIN_OBJECT_NAME,
        hasViewFile: connection.hasViewFile,
    };
}

/** Returns `{ deviceInstance, vendorId, name }` of whichever device now answers at the address. */
export async function readIdentity(connection, { signal } = {}) {
    // The heartbeat goes ahead of a scan, or a busy connection would look like a lost one.
    const options = { signal, isUserAction: true };
    const createReads = (ref) => bindReads(IDENTITY_READS, ref);
    const { deviceRef } = connection;
    return (
        toIdentity(await connection.readProperties(createReads(deviceRef), options)) ??
        toIdentity(await readUnknownDevice(connection, deviceRef, createReads, options))
    );
}

/** Returns the identity of the device at the address, or null when it refuses the wildcard. */
export async function readWildcardIdentity(connection, { signal }) {
    const reads = bindReads(IDENTITY_READS, WILDCARD_DEVICE_REF);
    return toIdentity(await connection.readProperties(reads, { signal }));
}
