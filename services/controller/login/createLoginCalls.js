import { PropertyId } from '../../../constants/bacnetProperties.js';
import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { TagWriter } from '../../bacnet/codec/TagWriter.js';
import { encodeWriteProperty } from '../../bacnet/codec/writeProperty.js';
import { readText } from '../device/readText.js';
import { LOGIN_OBJECT_NAME, LOGIN_OBJECT_REF } from './loginObject.js';
import { encodeBase64, NONCE_LENGTH_BYTES, parseAttributes } from './scram.js';
import {
    createClientFinal,
    createClientFirst,
    parseGrant,
    verifyServerFinal,
} from './scramClient.js';

const MAX_EXCHANGE_COUNT = 3;

async function readLoginText(connection, propertyId, options) {
    const [{ value, error }] = await connection.readProperties(
        [{ ref: LOGIN_OBJECT_REF, propertyId, decode: readText }],
        options,
    );
    if (error) {
        throw error;
    }
    return value ?? '';
}

/** Nothing is written to an object that only shares the login object's identifier. */
async function assertLoginObject(connection, options) {
    const name = await readLoginText(connection, PropertyId.OBJECT_NAME, options);
    if (name !== LOGIN_OBJECT_NAME) {
        const message = `${LOGIN_OBJECT_REF} is named "${name}", not "${LOGIN_OBJECT_NAME}"`;
        throw new PlenumError(ErrorCode.LOGIN_PROTOCOL_FAILED, message);
    }
}

/**
 * Writes a client message and reads the server's answer. The server ignores a repeated message, so
 * this write, unlike a command, is retransmitted when a datagram is lost.
 */
async function exchangeMessage(connection, message, options) {
    const valueBytes = new TagWriter().writeCharacterString(message).toBytes();
    await connection.sendRequest({
        serviceChoice: ConfirmedService.WRITE_PROPERTY,
        payload: encodeWriteProperty({
            ref: LOGIN_OBJECT_REF,
            propertyId: PropertyId.PRESENT_VALUE,
            valueBytes,
        }),
        ...options,
    });
    return readLoginText(connection, PropertyId.PRESENT_VALUE, options);
}

/**
 * Resolves to the grant, or to null when the server no longer holds this exchange: it restarted,
 * or a late datagram of an earlier exchange replaced it.
 */
async function runExchange(connection, { username, password, clientNonce }, options) {
    const clientFirst = createClientFirst(username, clientNonce);
    const serverFirst = await exchangeMessage(connection, clientFirst, options);
    if (!serverFirst.startsWith('e=') && !parseAttributes(serverFirst).r?.startsWith(clientNonce)) {
        return null;
    }
    const { clientFinal, serverSignature } = await createClientFinal({
        clientFirst,
        serverFirst,
        password,
    });
    const serverFinal = await exchangeMessage(connection, clientFinal, options);
    if (!/^[ev]=/.test(serverFinal)) {
        return null;
    }
    verifyServerFinal(serverFinal, serverSignature);
    return parseGrant(serverFirst);
}

/** The client's login call. `getRandomBytes(length)` is a secure source of a Uint8Array. */
export function createLoginCalls(getConnection, { getRandomBytes }) {
    /**
     * Logs in with SCRAM-SHA-256 (see docs/login.md). The password is never sent. Throws
     * LOGIN_REJECTED for wrong credentials, and LOGIN_PROTOCOL_FAILED when the controller does not
     * prove that it knows the account.
     *
     * @returns {Promise<{role: 'operator'|'viewer', lifetimeMs: number}>}
     */
    async function authenticate(username, password, { signal } = {}) {
        const connection = getConnection();
        const options = { isUserAction: true, signal };
        await assertLoginObject(connection, options);

        for (let exchangeIndex = 0; exchangeIndex < MAX_EXCHANGE_COUNT; exchangeIndex += 1) {
            const clientNonce = encodeBase64(getRandomBytes(NONCE_LENGTH_BYTES));
            const parameters = { username: username.trim(), password, clientNonce };
            const grant = await runExchange(connection, parameters, options);
            if (grant) {
                return grant;
            }
        }
        throw new PlenumError(
            ErrorCode.LOGIN_PROTOCOL_FAILED,
            `The server lost the exchange ${MAX_EXCHANGE_COUNT} times`,
        );
    }

    return { authenticate };
}
