import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ApplicationTag, ConfirmedService } from '../../../constants/bacnetProtocol.js';
import {
    LOGIN_OBJECT_NAME,
    LOGIN_OBJECT_REF,
} from '../../../services/controller/login/loginObject.js';
import { formatHostAndPort } from '../../../utils/addresses.js';
import { defineValue, readWrittenValue } from '../objects/properties.js';
import { createErrorReply } from '../refusals.js';
import { createScramServer } from './createScramServer.js';

const DEFAULT_LIFETIME_SEC = 3600;
const NORMAL_STATUS_FLAGS = [false, false, false, false];

function defineLoginProperties(server) {
    return {
        [PropertyId.PRESENT_VALUE]: {
            encode(writer, { source }) {
                writer.writeCharacterString(server.getMessage(formatHostAndPort(source)));
            },
            write({ reader, source }) {
                const message = readWrittenValue(reader, ApplicationTag.CHARACTER_STRING);
                server.receiveMessage(formatHostAndPort(source), message ?? '');
            },
        },
        [PropertyId.STATUS_FLAGS]: defineValue(ApplicationTag.BIT_STRING, NORMAL_STATUS_FLAGS),
    };
}

/**
 * Makes `device` require a login: the reference implementation of docs/login.md. Until
 * removeLogin, only a source that is logged in as an operator may write or acknowledge.
 *
 * @param {{accounts: {username: string, password: string, role: string}[], lifetimeSec?: number}} settings
 */
export function installLogin(device, { accounts, lifetimeSec = DEFAULT_LIFETIME_SEC }) {
    const server = createScramServer({ accounts, lifetimeSec });
    const loginObject = device.addObject(LOGIN_OBJECT_REF, {
        name: LOGIN_OBJECT_NAME,
        properties: defineLoginProperties(server),
    });

    device.addRestartListener(server.reset);
    device.addWriteGuard(({ source, serviceChoice, ref }) => {
        const isWrite = serviceChoice === ConfirmedService.WRITE_PROPERTY;
        const isRemoved = device.getObject(LOGIN_OBJECT_REF) !== loginObject;
        const isLoginMessage = isWrite && ref === LOGIN_OBJECT_REF;
        if (
            isRemoved ||
            isLoginMessage ||
            server.getRole(formatHostAndPort(source)) === 'operator'
        ) {
            return;
        }
        throw isWrite
            ? createErrorReply('property', 'write-access-denied')
            : createErrorReply('services', 'service-request-denied');
    });
}

export function removeLogin(device) {
    device.removeObject(LOGIN_OBJECT_REF);
}
