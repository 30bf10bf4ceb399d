import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';

/** No channel binding and no authorization identity. */
export const GS2_HEADER = 'n,,';

/** 24 characters in Base64, which keeps each message within an APDU of 128 bytes. */
export const NONCE_LENGTH_BYTES = 18;

/** Returns `bytes` in Base64, with padding. */
export function encodeBase64(bytes) {
    return Buffer.from(bytes).toString('base64');
}

/** Returns the bytes of Base64 `text`, as a Uint8Array. */
export function decodeBase64(text) {
    return Uint8Array.from(Buffer.from(text, 'base64'));
}

/** Returns the input of the key derivation: `password` in NFKC, as UTF-8 bytes. */
export function encodePassword(password) {
    return utf8ToBytes(password.normalize('NFKC'));
}

/** Returns the bytewise exclusive or of two Uint8Arrays of equal length. */
export function xorBytes(left, right) {
    return left.map((byte, index) => byte ^ right[index]);
}

/**
 * Splits a SCRAM message such as "r=abc,i=4096" into its attributes.
 *
 * @returns {Record<string, string>} Values by attribute letter. Other text is omitted.
 */
export function parseAttributes(message) {
    const attributes = message.split(',').filter((attribute) => /^[A-Za-z]=/.test(attribute));
    return Object.fromEntries(attributes.map((attribute) => [attribute[0], attribute.slice(2)]));
}

/** The keys of RFC 5802, section 3. A controller stores only storedKey and serverKey. */
export function computeKeys(saltedPassword) {
    const clientKey = hmac(sha256, saltedPassword, utf8ToBytes('Client Key'));
    const serverKey = hmac(sha256, saltedPassword, utf8ToBytes('Server Key'));
    return { clientKey, storedKey: sha256(clientKey), serverKey };
}

/** Signs the AuthMessage of RFC 5802, section 3, with each side's key. */
export function computeSignatures(keys, { clientFirst, serverFirst, clientFinalWithoutProof }) {
    const clientFirstBare = clientFirst.slice(GS2_HEADER.length);
    const authMessage = utf8ToBytes(`${clientFirstBare},${serverFirst},${clientFinalWithoutProof}`);
    return {
        clientSignature: hmac(sha256, keys.storedKey, authMessage),
        serverSignature: hmac(sha256, keys.serverKey, authMessage),
    };
}
