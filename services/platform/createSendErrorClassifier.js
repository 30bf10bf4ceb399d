import { ErrorCode } from '../../constants/errorCodes.js';
import { isIpv4Address } from '../../utils/addresses.js';
import { PlenumError } from '../../utils/PlenumError.js';

const ANDROID_DENIAL_PATTERN = /\bEPERM\b/;

/**
 * Tells a denied local-network permission from other send failures. Android names it (EPERM).
 * iOS drops the send without an error, as it does for a host that is down or a missing route. There
 * it counts as a denial only on a local network, and when no send has succeeded since the app was
 * last in the background, which is the only time when the user can change the permission.
 */
export function createSendErrorClassifier({ appState, network, operatingSystem }) {
    let hasSent = false;

    appState.subscribe((state) => {
        hasSent &&= state !== 'background';
    });

    async function isDenial({ host, isDropped, cause }) {
        if (operatingSystem === 'android') {
            return ANDROID_DENIAL_PATTERN.test(cause?.message ?? '');
        }
        // A send to a hostname also stalls during a slow lookup.
        if (!isDropped || hasSent || !isIpv4Address(host)) {
            return false;
        }
        const { connectionType } = await network.readStatus();
        return connectionType === 'wifi' || connectionType === 'ethernet';
    }

    return {
        recordSuccess() {
            hasSent = true;
        },

        /** @param {{host: string, isDropped: boolean, cause?: {message: string}}} failure */
        async createSendError(failure) {
            const code = (await isDenial(failure))
                ? ErrorCode.NETWORK_PERMISSION_DENIED
                : ErrorCode.SEND_FAILED;
            return new PlenumError(code, `Could not send to ${failure.host}`, {
                cause: failure.cause,
            });
        },
    };
}
