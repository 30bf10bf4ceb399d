import { Fallback } from '../../constants/bacnetFallbacks.js';
import { ConfirmedService, PduType, UnconfirmedService } from '../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../constants/errorCodes.js';
import { decodeCovNotification, encodeSubscribeCov } from './codec/cov.js';
import { isDeviceFailure, isUnsupportedService } from './codec/deviceErrors.js';
import { TagReader } from './codec/TagReader.js';

/** Constant, so that a new session replaces the subscriptions that an earlier one left behind. */
const PROCESS_ID = 1;
const LIFETIME_SEC = 180;
const RENEWAL_INTERVAL_MS = 60_000;

function isCovNotification({ pduType, serviceChoice, segment }) {
    return pduType === PduType.CONFIRMED_REQUEST
        ? serviceChoice === ConfirmedService.COV_NOTIFICATION && segment === null
        : pduType === PduType.UNCONFIRMED_REQUEST &&
              serviceChoice === UnconfirmedService.COV_NOTIFICATION;
}

/**
 * Keeps the device's COV subscriptions equal to the set given to `setRefs`, one request at a time.
 * It is best effort: a failure leaves the rest for the next renewal, and polling covers the gap.
 * A routed device gets no subscription, because notifications would load its field bus.
 *
 * @param {(ref: string, values: Map<number, unknown>) => void} onNotification
 */
export function createCovSubscriber(connection, onNotification) {
    const { link, peer } = connection;
    const subscribedRefs = new Set();
    let requestedRefs = new Set();
    /** The refs whose subscription is to be made or renewed. */
    let dueRefs = new Set();
    let isEnabled = !peer.isRouted;
    let isSynchronizing = false;
    let renewalTimer = null;

    const canSend = () => isEnabled && connection.isCovSupported && link.isOpen();

    function sendSubscribeCov(ref, lifetimeSec) {
        return connection.sendRequest({
            serviceChoice: ConfirmedService.SUBSCRIBE_COV,
            payload: encodeSubscribeCov({ processId: PROCESS_ID, ref, lifetimeSec }),
        });
    }

    function handleFailure(error) {
        if (!isDeviceFailure(error)) {
            // The device is unreachable or the socket closed. Its entries expire by themselves.
            subscribedRefs.clear();
            dueRefs.clear();
        } else if (error.details.errorClass === 'resources') {
            connection.addFallback(Fallback.POLLING_ONLY);
            dueRefs = new Set([...dueRefs].filter((ref) => subscribedRefs.has(ref)));
        } else if (isUnsupportedService(error) && error.details.errorClass !== 'object') {
            connection.addFallback(Fallback.POLLING_ONLY);
            isEnabled = false;
        }
    }

    /** Sends the next request that is needed, and returns false when there is none. */
    async function sendNextRequest() {
        const obsoleteRef = [...subscribedRefs].find((ref) => !requestedRefs.has(ref));
        if (obsoleteRef !== undefined) {
            subscribedRefs.delete(obsoleteRef);
            await sendSubscribeCov(obsoleteRef, null);
            return true;
        }
        const [dueRef] = dueRefs;
        if (dueRef === undefined) {
            return false;
        }
        dueRefs.delete(dueRef);
        subscribedRefs.delete(dueRef);
        await sendSubscribeCov(dueRef, LIFETIME_SEC);
        subscribedRefs.add(dueRef);
        return true;
    }

    async function synchronize() {
        if (isSynchronizing) {
            return;
        }
        isSynchronizing = true;
        let hasWork = true;
        while (hasWork && canSend()) {
            try {
                hasWork = await sendNextRequest();
            } catch (error) {
                if (error.code !== ErrorCode.CANCELLED) {
                    handleFailure(error);
                }
            }
        }
        isSynchronizing = false;
    }

    function renewAll() {
        dueRefs = new Set(requestedRefs);
        synchronize();
    }

    function updateRenewalTimer() {
        if (canSend() && requestedRefs.size > 0) {
            renewalTimer ??= setInterval(renewAll, RENEWAL_INTERVAL_MS);
        } else {
            clearInterval(renewalTimer);
            renewalTimer = null;
        }
    }

    function handleFrame({ source, apdu }) {
        if (!apdu || !isCovNotification(apdu) || !peer.isSource(source)) {
            return;
        }
        const { processId, deviceRef, ref, values } = decodeCovNotification(
            new TagReader(apdu.payload),
        );
        if (processId !== PROCESS_ID || deviceRef !== connection.deviceRef) {
            return;
        }
        if (apdu.pduType === PduType.CONFIRMED_REQUEST) {
            const { invokeId, serviceChoice } = apdu;
            peer.sendApdu({ pduType: PduType.SIMPLE_ACK, invokeId, serviceChoice });
        }
        if (requestedRefs.has(ref)) {
            onNotification(ref, values);
        }
    }

    const removeListener = link.addListener({
        onFrame: handleFrame,
        onClose: updateRenewalTimer,
        onOpen() {
            updateRenewalTimer();
            renewAll();
        },
    });

    return {
        getSubscriptionCount: () => subscribedRefs.size,

        setRefs(refs) {
            dueRefs = new Set(
                refs.filter(
                    (ref) =>
                        dueRefs.has(ref) || !(requestedRefs.has(ref) || subscribedRefs.has(ref)),
                ),
            );
            requestedRefs = new Set(refs);
            if (!connection.isCovSupported) {
                connection.addFallback(Fallback.POLLING_ONLY);
            }
            updateRenewalTimer();
            synchronize();
        },

        /** Sends nothing more. The device drops the subscriptions when their lifetime ends. */
        stop() {
            isEnabled = false;
            removeListener();
            updateRenewalTimer();
        },
    };
}
