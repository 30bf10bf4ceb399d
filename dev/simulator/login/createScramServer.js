import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
    computeKeys,
    computeSignatures,
    decodeBase64,
    encodeBase64,
    encodePassword,
    GS2_HEADER,
    NONCE_LENGTH_BYTES,
    parseAttributes,
    xorBytes,
} from '../../../services/controller/login/scram.js';

const ITERATION_COUNT = 4096;
const SALT_LENGTH_BYTES = 16;
const MAX_EXCHANGE_COUNT = 32;
const CLIENT_FIRST_PATTERN = /^n,,n=[^,]+,r=[^,]+$/;
const PROOF_SEPARATOR = ',p=';

function parseUsername(clientFirst) {
    const saslName = parseAttributes(clientFirst).n;
    return saslName.replace(/=2C/g, ',').replace(/=3D/g, '=').toLowerCase();
}

/** A real controller stores these keys in place of the password. */
function deriveAccountKeys(password, salt) {
    return computeKeys(pbkdf2(sha256, encodePassword(password), salt, { c: ITERATION_COUNT }));
}

/**
 * The controller's side of the login, without BACnet. See docs/login.md.
 * A `peer` is a string that identifies one source address and port.
 *
 * @param {{accounts: {username: string, password: string, role: string}[], lifetimeSec: number}} settings
 */
export function createScramServer({ accounts, lifetimeSec }) {
    const saltSecret = encodeBase64(randomBytes(SALT_LENGTH_BYTES));
    const exchangesByPeer = new Map();
    const grantsByPeer = new Map();

    function startExchange(peer, clientFirst) {
        // An unknown username gets a stable salt too, and fails only at the proof.
        const username = parseUsername(clientFirst);
        const account = accounts.find((candidate) => candidate.username === username);
        const salt = sha256(utf8ToBytes(saltSecret + username)).slice(0, SALT_LENGTH_BYTES);
        const nonce =
            parseAttributes(clientFirst).r + encodeBase64(randomBytes(NONCE_LENGTH_BYTES));
        const serverFirst = [
            `r=${nonce}`,
            `s=${encodeBase64(salt)}`,
            `i=${ITERATION_COUNT}`,
            `o=${account?.role ?? 'viewer'}`,
            `l=${lifetimeSec}`,
        ].join(',');

        exchangesByPeer.delete(peer);
        exchangesByPeer.set(peer, { account, salt, nonce, clientFirst, serverFirst });
        if (exchangesByPeer.size > MAX_EXCHANGE_COUNT) {
            exchangesByPeer.delete(exchangesByPeer.keys().next().value);
        }
    }

    /** Returns the server signature, or null when the proof is invalid. */
    function verifyProof({ account, salt, clientFirst, serverFirst }, clientFinal) {
        const [clientFinalWithoutProof, proof = ''] = clientFinal.split(PROOF_SEPARATOR);
        if (!account) {
            return null;
        }
        const keys = deriveAccountKeys(account.password, salt);
        const { clientSignature, serverSignature } = computeSignatures(keys, {
            clientFirst,
            serverFirst,
            clientFinalWithoutProof,
        });
        const clientKey = xorBytes(decodeBase64(proof), clientSignature);
        const difference = xorBytes(sha256(clientKey), keys.storedKey);
        return difference.reduce((sum, byte) => sum | byte) === 0 ? serverSignature : null;
    }

    function finishExchange(peer, exchange, clientFinal) {
        const serverSignature = verifyProof(exchange, clientFinal);
        if (serverSignature) {
            const expiresAt = Date.now() + lifetimeSec * 1000;
            grantsByPeer.set(peer, { role: exchange.account.role, expiresAt });
            exchange.serverFinal = `v=${encodeBase64(serverSignature)}`;
        } else {
            grantsByPeer.delete(peer);
            exchange.serverFinal = 'e=invalid-proof';
        }
    }

    return {
        /** Handles a write to Present_Value. A repeated or unexpected message changes nothing. */
        receiveMessage(peer, message) {
            const exchange = exchangesByPeer.get(peer);
            if (message.startsWith(GS2_HEADER)) {
                if (CLIENT_FIRST_PATTERN.test(message) && message !== exchange?.clientFirst) {
                    startExchange(peer, message);
                }
            } else if (exchange && !exchange.serverFinal) {
                if (message.startsWith(`c=biws,r=${exchange.nonce},`)) {
                    finishExchange(peer, exchange, message);
                }
            }
        },

        /** The Present_Value that this peer reads: empty when it has no exchange. */
        getMessage(peer) {
            const exchange = exchangesByPeer.get(peer);
            return exchange?.serverFinal ?? exchange?.serverFirst ?? '';
        },

        /** The role of this peer, or null when it has not logged in or its login has expired. */
        getRole(peer) {
            const grant = grantsByPeer.get(peer);
            return grant && Date.now() < grant.expiresAt ? grant.role : null;
        },

        /** Forgets every exchange and login, as a restart does. */
        reset() {
            exchangesByPeer.clear();
            grantsByPeer.clear();
        },
    };
}
