import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { waitForDelay } from '../../../utils/abortSignals.js';
import { xorBytes } from './scram.js';

/** The longest time for which the derivation holds the JavaScript thread. */
const TIME_SLICE_MS = 40;
const FIRST_BLOCK_INDEX = Uint8Array.of(0, 0, 0, 1);

/**
 * Hi() of RFC 5802, which is one block of PBKDF2-HMAC-SHA-256. The pbkdf2Async of @noble/hashes
 * yields only to microtasks, so it would block rendering, Cancel and datagrams until it ends.
 *
 * @param {{password: string, salt: Uint8Array, iterationCount: number}} parameters
 * @param {{signal?: AbortSignal}} [options]
 * @returns {Promise<Uint8Array>} 32 bytes.
 */
export async function deriveSaltedPassword({ password, salt, iterationCount }, { signal } = {}) {
    const keyedHmac = hmac.create(sha256, utf8ToBytes(password.normalize('NFKC')));
    let block = concatBytes(salt, FIRST_BLOCK_INDEX);
    let saltedPassword = new Uint8Array(sha256.outputLen);
    let sliceStartedAt = Date.now();

    for (let iteration = 0; iteration < iterationCount; iteration += 1) {
        block = keyedHmac.clone().update(block).digest();
        saltedPassword = xorBytes(saltedPassword, block);

        if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
            await waitForDelay(0, signal);
            sliceStartedAt = Date.now();
        }
    }
    return saltedPassword;
}
