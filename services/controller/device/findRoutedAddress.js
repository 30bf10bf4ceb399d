import { WHO_IS_INTERVAL_MS } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { createLinkedAbortController, waitForDelay } from '../../../utils/abortSignals.js';
import { encodeFrame } from '../../bacnet/codec/frame.js';
import { createWhoIsApdu, decodeIAm } from '../../bacnet/codec/whoIs.js';
import { ALL_NETWORKS, canMatchHost } from '../../bacnet/link/deviceAddress.js';
import { waitForFrame } from '../../bacnet/link/waitForFrame.js';

/** A router without a Device object answers no request of its own. */
const SILENCE_TIMEOUT_MS = 2000;
const SEARCH_TIMEOUT_MS = 2000;

function sendWhoIsToRouter(link, { host, port, deviceInstance }, signal) {
    const request = encodeFrame(createWhoIsApdu(deviceInstance), { destination: ALL_NETWORKS });
    return waitForFrame(link, {
        timeoutMs: SEARCH_TIMEOUT_MS,
        resendIntervalMs: WHO_IS_INTERVAL_MS,
        send: () => link.sendDatagram(request, { host, port }),
        matchFrame: ({ source, apdu }) =>
            canMatchHost(host, source.host) && decodeIAm(apdu)?.deviceInstance === deviceInstance
                ? source.routedAddress
                : null,
        signal,
    });
}

/**
 * Looks for a device instance behind the host, once `directAttempt` shows that the host is another
 * device or is silent. A search loads every field bus, so none is sent otherwise.
 *
 * @param {{host: string, port: number, deviceInstance: number}} target
 * @param {Promise} directAttempt The identification of the host itself.
 * @returns {Promise<?object>} The routed address, or null when `directAttempt` has the result.
 */
export async function findRoutedAddress(link, target, directAttempt, { signal }) {
    const search = createLinkedAbortController(signal);
    const attemptEnd = Promise.allSettled([directAttempt]).then(([{ reason }]) => {
        if (reason?.code !== ErrorCode.IDENTITY_MISMATCH) {
            search.abort();
        }
    });
    const [result] = await Promise.allSettled([
        Promise.race([attemptEnd, waitForDelay(SILENCE_TIMEOUT_MS, search.signal)]).then(() =>
            sendWhoIsToRouter(link, target, search.signal),
        ),
    ]);
    search.abort();
    return result.value ?? null;
}
