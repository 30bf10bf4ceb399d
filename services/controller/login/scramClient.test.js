import { ErrorCode } from '../../../constants/errorCodes.js';
import {
    createClientFinal,
    createClientFirst,
    parseGrant,
    verifyServerFinal,
} from './scramClient.js';

// The example exchange of RFC 7677, section 3.
const CLIENT_NONCE = 'rOprNGfwEbeRWgbNEkqO';
const NONCE = `${CLIENT_NONCE}%hvYDpWUa2RaTCAfuxFIlj)hNlF$k0`;
const SALT = 'W22ZaJ0SNY7soEsUEjb6gQ==';
const CLIENT_FIRST = `n,,n=user,r=${CLIENT_NONCE}`;
const SERVER_FIRST = `r=${NONCE},s=${SALT},i=4096`;
const CLIENT_FINAL = `c=biws,r=${NONCE},p=dHzbZapWIk4jUhN+Ute9ytag9zjfMHgsqmmiz7AndVQ=`;
const SERVER_FINAL = 'v=6rriTRBi23WpRR/wtup+mMhUZUn/dB5nLTJRsjl95G4=';

const protocolError = expect.objectContaining({ code: ErrorCode.LOGIN_PROTOCOL_FAILED });
const rejectedError = expect.objectContaining({ code: ErrorCode.LOGIN_REJECTED });

function answerServerFirst(serverFirst, password = 'pencil') {
    return createClientFinal({ clientFirst: CLIENT_FIRST, serverFirst, password });
}

test('reproduces the example exchange of RFC 7677', async () => {
    const { clientFinal, serverSignature } = await answerServerFirst(SERVER_FIRST);

    expect(createClientFirst('user', CLIENT_NONCE)).toBe(CLIENT_FIRST);
    expect(clientFinal).toBe(CLIENT_FINAL);
    expect(() => verifyServerFinal(SERVER_FINAL, serverSignature)).not.toThrow();
});

test('lets timers run during a slow key derivation', async () => {
    let now = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now++ / 10);
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await answerServerFirst(SERVER_FIRST);
    clock.mockRestore();

    expect(onTimer).toHaveBeenCalled();
});

test('escapes commas and equals signs in the username', () => {
    expect(createClientFirst('a,b=c', 'nonce')).toBe('n,,n=a=2Cb=3Dc,r=nonce');
});

test.each(['', 'é'.repeat(33)])('rejects the username "%s" for its length', (username) => {
    expect(() => createClientFirst(username, 'nonce')).toThrow(rejectedError);
});

test('gives composed and decomposed spellings of a password the same proof', async () => {
    const composed = await answerServerFirst(SERVER_FIRST, 'caf\u00e9');
    const decomposed = await answerServerFirst(SERVER_FIRST, 'cafe\u0301');

    expect(decomposed.clientFinal).toBe(composed.clientFinal);
});

test.each([
    ['too few iterations', `r=${NONCE},s=${SALT},i=4095`],
    ['too many iterations', `r=${NONCE},s=${SALT},i=50001`],
    ['a non-decimal iteration count', `r=${NONCE},s=${SALT},i=5e3`],
    ['the nonce of another exchange', `r=other${NONCE},s=${SALT},i=4096`],
    ['no server nonce', `r=${CLIENT_NONCE},s=${SALT},i=4096`],
    ['no salt', `r=${NONCE},i=4096`],
    ['a mandatory extension', `m=1,${SERVER_FIRST}`],
    ['a server error', 'e=no-resources'],
    ['no attributes', ''],
])('refuses a server-first-message with %s', async (_, serverFirst) => {
    await expect(answerServerFirst(serverFirst)).rejects.toEqual(protocolError);
});

test('refuses a server signature over a different role', async () => {
    const { serverSignature } = await answerServerFirst(`${SERVER_FIRST},o=operator`);

    expect(() => verifyServerFinal(SERVER_FINAL, serverSignature)).toThrow(protocolError);
});

test('reports an invalid proof as a rejected login', () => {
    expect(() => verifyServerFinal('e=invalid-proof', 'signature')).toThrow(rejectedError);
});

test('reads the role and the lifetime', () => {
    expect(parseGrant(`${SERVER_FIRST},o=viewer,l=900`)).toEqual({
        role: 'viewer',
        lifetimeMs: 900_000,
    });
});

test.each(['l=900', 'o=admin,l=900', 'o=operator', 'o=operator,l=59', 'o=operator,l=86401'])(
    'refuses the extensions "%s"',
    (extensions) => {
        expect(() => parseGrant(`${SERVER_FIRST},${extensions}`)).toThrow(protocolError);
    },
);
