import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import {
    computeKeys,
    computeSignatures,
    decodeBase64,
    encodeBase64,
    encodePassword,
    GS2_HEADER,
    parseAttributes,
    xorBytes,
} from './scram.js';

const MAX_USERNAME_LENGTH_BYTES = 64;
const ITERATION_COUNT_RANGE = { min: 4096, max: 50_000 };
const LIFETIME_RANGE_SEC = { min: 60, max: 86_400 };
/** The longest time for which the key derivation holds the JavaScript thread. */
const TIME_SLICE_MS = 40;
const ROLES = ['operator', 'viewer'];
const CREDENTIAL_ERRORS = ['invalid-proof', 'unknown-user', 'invalid-username-encoding'];
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

function createProtocolError(message) {
    return new PlenumError(ErrorCode.LOGIN_PROTOCOL_FAILED, message);
}

function parseInteger(name, text, { min, max }) {
    const value = /^\d+$/.test(text) ? Number(text) : NaN;
    if (!(value >= min && value <= max)) {
        throw createProtocolError(`${name} must be an integer in ${min}-${max}, got "${text}"`);
    }
    return value;
}

function parseServerMessage(message) {
    const attributes = parseAttributes(message);
    if (CREDENTIAL_ERRORS.includes(attributes.e)) {
        throw new PlenumError(ErrorCode.LOGIN_REJECTED, `The server answered e=${attributes.e}`);
    }
    if (attributes.e !== undefined) {
        throw createProtocolError(`The server answered e=${attributes.e}`);
    }
    if (attributes.m !== undefined) {
        throw createProtocolError(`The mandatory extension m=${attributes.m} is not supported`);
    }
    return attributes;
}

/** Builds the client-first-message. Throws LOGIN_REJECTED for a username that no account can have. */
export function createClientFirst(username, clientNonce) {
    const saslName = username.normalize('NFKC').replace(/=/g, '=3D').replace(/,/g, '=2C');
    const { length } = utf8ToBytes(saslName);
    if (length === 0 || length > MAX_USERNAME_LENGTH_BYTES) {
        throw new PlenumError(
            ErrorCode.LOGIN_REJECTED,
            `username must be 1-${MAX_USERNAME_LENGTH_BYTES} bytes long, got ${length}`,
        );
    }
    return `${GS2_HEADER}n=${saslName},r=${clientNonce}`;
}

/**
 * Validates the server-first-message and answers it.
 *
 * @returns {Promise<{clientFinal: string, serverSignature: string}>} The client-final-message, and
 *     the signature in Base64 that the server-final-message must contain.
 */
export async function createClientFinal({ clientFirst, serverFirst, password }) {
    const clientNonce = parseAttributes(clientFirst).r;
    const { r: nonce = '', s: salt = '', i: iterationText } = parseServerMessage(serverFirst);
    if (!nonce.startsWith(clientNonce) || nonce === clientNonce) {
        throw createProtocolError(`The server nonce "${nonce}" does not extend "${clientNonce}"`);
    }
    if (!BASE64_PATTERN.test(salt)) {
        throw createProtocolError(`The salt "${salt}" is not Base64`);
    }
    const iterationCount = parseInteger('iterationCount', iterationText, ITERATION_COUNT_RANGE);

    const saltedPassword = await pbkdf2Async(sha256, encodePassword(password), decodeBase64(salt), {
        c: iterationCount,
        asyncTick: TIME_SLICE_MS,
    });
    const keys = computeKeys(saltedPassword);
    const clientFinalWithoutProof = `c=${encodeBase64(utf8ToBytes(GS2_HEADER))},r=${nonce}`;
    const { clientSignature, serverSignature } = computeSignatures(keys, {
        clientFirst,
        serverFirst,
        clientFinalWithoutProof,
    });
    const proof = encodeBase64(xorBytes(keys.clientKey, clientSignature));
    return {
        clientFinal: `${clientFinalWithoutProof},p=${proof}`,
        serverSignature: encodeBase64(serverSignature),
    };
}

/** Throws unless the server-final-message proves that the server holds the account's keys. */
export function verifyServerFinal(serverFinal, serverSignature) {
    if (parseServerMessage(serverFinal).v !== serverSignature) {
        throw createProtocolError('The server signature does not verify');
    }
}

/**
 * Reads Plenum's extensions, which are authentic only after verifyServerFinal has returned.
 *
 * @returns {{role: 'operator'|'viewer', lifetimeMs: number}}
 */
export function parseGrant(serverFirst) {
    const { o: role, l: lifetimeText } = parseAttributes(serverFirst);
    if (!ROLES.includes(role)) {
        throw createProtocolError(`role must be one of ${ROLES.join(', ')}, got "${role}"`);
    }
    return { role, lifetimeMs: parseInteger('lifetime', lifetimeText, LIFETIME_RANGE_SEC) * 1000 };
}
