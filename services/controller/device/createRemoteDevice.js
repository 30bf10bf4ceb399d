import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { createConnection } from '../../bacnet/createConnection.js';
import { assertValidAddress } from '../../bacnet/link/deviceAddress.js';
import { maintainRegistration } from '../../bacnet/link/foreignDevice.js';
import { createCommandSender } from '../points/createCommandSender.js';
import { createPointReader } from '../points/createPointReader.js';
import { createPointSubscriptions } from '../points/createPointSubscriptions.js';
import { identifyDevice } from './identifyDevice.js';

/** Holds everything that lasts as long as the connection to one device, until `close()`. */
export function createRemoteDevice(network, { bbmd, ...address }) {
    assertValidAddress(address);
    const connection = createConnection(network, address);
    const pointReader = createPointReader(connection);
    const pointSubscriptions = createPointSubscriptions(connection, pointReader);
    // Requests go straight to the device. Only its broadcasts, such as I-Am, need the BBMD.
    const registration = bbmd && maintainRegistration(network.link, bbmd);
    let isIdentified = false;

    function toUnreachableError(error) {
        const message = `No device answered at ${address.host}:${address.port}`;
        return (
            registration?.getError() ??
            new PlenumError(ErrorCode.UNREACHABLE, message, { cause: error })
        );
    }

    return {
        connection,
        pointReader,
        pointSubscriptions,
        commandSender: createCommandSender(connection, pointReader),
        isIdentified: () => isIdentified,

        async identify(options) {
            try {
                const result = await identifyDevice(connection, options);
                isIdentified = true;
                return result;
            } catch (error) {
                const isSilent = [ErrorCode.TIMEOUT, ErrorCode.UNREACHABLE].includes(error.code);
                throw isSilent ? toUnreachableError(error) : error;
            }
        },

        getNetworkStatus: () => ({
            ...connection.getStatus(),
            bbmd,
            bbmdErrorCode: registration?.getError()?.code ?? null,
            subscriptionCount: pointSubscriptions.getSubscriptionCount(),
        }),

        close() {
            registration?.stop();
            pointSubscriptions.stop();
            connection.close();
        },
    };
}
