import { BvlcFunction, BvlcResult } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { encodeBvlc, encodeUint16 } from '../codec/bvlc.js';
import { canMatchHost } from './deviceAddress.js';
import { waitForFrame } from './waitForFrame.js';

const REGISTRATION_LIFETIME_SEC = 120;
const RENEWAL_INTERVAL_MS = 45_000;
const REGISTRATION_TIMEOUT_MS = 3000;
const RESEND_INTERVAL_MS = 700;

/** Returns the code of a BVLC-Result that `bbmd` sent, or null for any other frame. */
export function getBbmdResult(frame, bbmd) {
    return canMatchHost(bbmd.host, frame.source.host) ? (frame.bvlcResult ?? null) : null;
}

/** Returns BBMD_REFUSED for the code of a BVLC-Result from `bbmd`, `{ host, port }`. */
export function createBbmdRefusedError(bbmd, bvlcResult) {
    const message = `BBMD ${bbmd.host}:${bbmd.port} answered with BVLC result ${bvlcResult}`;
    return new PlenumError(ErrorCode.BBMD_REFUSED, message);
}

/** Asks `bbmd` to forward its broadcasts here. Rejects with BBMD_REFUSED or BBMD_UNREACHABLE. */
export async function registerForeignDevice(link, bbmd, { signal } = {}) {
    const request = encodeBvlc({
        bvlcFunction: BvlcFunction.REGISTER_FOREIGN_DEVICE,
        payload: encodeUint16(REGISTRATION_LIFETIME_SEC),
    });
    const bvlcResult = await waitForFrame(link, {
        timeoutMs: REGISTRATION_TIMEOUT_MS,
        resendIntervalMs: RESEND_INTERVAL_MS,
        send: () => link.sendDatagram(request, bbmd),
        matchFrame: (frame) => getBbmdResult(frame, bbmd),
        signal,
    });
    if (bvlcResult === null) {
        const message = `BBMD ${bbmd.host}:${bbmd.port} did not answer in ${REGISTRATION_TIMEOUT_MS} ms`;
        throw new PlenumError(ErrorCode.BBMD_UNREACHABLE, message);
    }
    if (bvlcResult !== BvlcResult.SUCCESS) {
        throw createBbmdRefusedError(bbmd, bvlcResult);
    }
}

/**
 * Keeps a registration with `bbmd` for as long as the link is open, until `stop()`.
 * `getError()` returns why the latest registration failed, or null.
 */
export function maintainRegistration(link, bbmd) {
    const abortController = new AbortController();
    let renewalTimer;
    let lastError = null;

    async function register() {
        try {
            await registerForeignDevice(link, bbmd, { signal: abortController.signal });
            lastError = null;
        } catch (error) {
            lastError = error.code === ErrorCode.CANCELLED ? lastError : error;
        }
    }

    function startRenewals() {
        renewalTimer = setInterval(register, RENEWAL_INTERVAL_MS);
        register();
    }

    const stopRenewals = () => clearInterval(renewalTimer);
    const removeListener = link.addListener({ onOpen: startRenewals, onClose: stopRenewals });
    if (link.isOpen()) {
        startRenewals();
    }

    return {
        getError: () => lastError,
        stop() {
            removeListener();
            stopRenewals();
            abortController.abort();
        },
    };
}
