import { ConfirmedService, PduType } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { parseHex } from '../../../dev/hex.js';
import { PlenumError } from '../../../utils/PlenumError.js';
import { decodeApdu } from '../codec/apdu.js';
import { decodeBvlc, encodeBvlc } from '../codec/bvlc.js';
import { decodeNpdu } from '../codec/npdu.js';
import { createLink } from '../link/createLink.js';
import { createInvokeIdPool } from './createInvokeIdPool.js';
import { createPeer } from './createPeer.js';
import { createTransport } from './createTransport.js';

const ADDRESS = { host: '10.0.0.20', port: 47808 };
const ROUTED_ADDRESS = { networkNumber: 2001, macAddress: Uint8Array.of(12) };
const ROUTED_HEADER = '01 08 07d1 01 0c';

let link;
let socket;
let transport;
let sentApdus;

/** Invoke IDs count from 1, so that the replies can be literal bytes. */
async function openTransport(routedAddress = null) {
    sentApdus = [];
    link = createLink(async ({ onDatagram }) => {
        const sendDatagram = jest.fn(async (bytes) => {
            sentApdus.push(decodeApdu(decodeNpdu(decodeBvlc(bytes).payload).payload));
        });
        socket = { onDatagram, sendDatagram, closeSocket: jest.fn() };
        return socket;
    });
    const peer = createPeer(link, { ...ADDRESS, routedAddress });
    transport = createTransport({ link, peer, invokeIds: createInvokeIdPool(1) });
    await link.open();
}

async function receiveApdu(apduHex, npduHeaderHex = '01 00') {
    const payload = parseHex(npduHeaderHex + apduHex);
    socket.onDatagram(encodeBvlc({ bvlcFunction: 0x0a, payload }), ADDRESS);
    await jest.advanceTimersByTimeAsync(0);
}

/** Returns an object that gets `value` or `errorCode` when the request settles. */
function startRequest(request) {
    const outcome = {};
    transport.sendRequest({ payload: new Uint8Array(0), ...request }).then(
        (value) => Object.assign(outcome, { value }),
        (error) => Object.assign(outcome, { errorCode: error.code }),
    );
    return outcome;
}

function startRead(options) {
    const decodeReply = (reader) => reader.readUnsigned();
    return startRequest({ serviceChoice: ConfirmedService.READ_PROPERTY, decodeReply, ...options });
}

function startCommand(options) {
    const serviceChoice = ConfirmedService.WRITE_PROPERTY;
    return startRequest({ serviceChoice, isCommand: true, ...options });
}

const listSentCommands = () =>
    sentApdus.filter((apdu) => apdu.serviceChoice === ConfirmedService.WRITE_PROPERTY);

beforeEach(() => jest.useFakeTimers());
afterEach(() => transport.close());

describe('to an IP device', () => {
    beforeEach(() => openTransport());

    test('reserves the fourth slot for a user action', () => {
        Array.from({ length: 5 }, () => startRead());
        expect(sentApdus).toHaveLength(3);

        startCommand();

        expect(listSentCommands()).toHaveLength(1);
    });

    test('sends a command once, and times out after 8 s', async () => {
        const outcome = startCommand();

        await jest.advanceTimersByTimeAsync(8000);

        expect(outcome).toEqual({ errorCode: ErrorCode.TIMEOUT });
        expect(sentApdus).toHaveLength(1);
    });

    test.each([
        ['another invoke ID', '30 02 0c 2105', undefined],
        ['another service', '30 01 0e 2105', undefined],
        ['a routed source', '30 01 0c 2105', ROUTED_HEADER],
        ['no value', '20 01 0c', undefined],
        ['a damaged value', '30 01 0c 24', undefined],
        ['a damaged error', '50 01 0c 91', undefined],
    ])('keeps waiting after a reply with %s', async (_, apduHex, headerHex) => {
        const outcome = startRead();

        await receiveApdu(apduHex, headerHex);
        await receiveApdu('30 01 0c 2107');

        expect(outcome).toEqual({ value: 7 });
    });

    test('counts malformed datagrams', async () => {
        startRead();

        await receiveApdu('30 01 0c 24');
        await receiveApdu('f0');

        expect(link.getStatus().malformedCount).toBe(2);
    });

    test('fails a read whose retransmission also gets a malformed reply', async () => {
        const outcome = startRead();

        await receiveApdu('30 01 0c 24');
        await jest.advanceTimersByTimeAsync(500);
        await receiveApdu('30 01 0c 24');
        await jest.advanceTimersByTimeAsync(1000);

        expect(outcome).toEqual({ errorCode: ErrorCode.MALFORMED_MESSAGE });
    });

    test('keeps one request in flight once a concurrent one is answered "busy"', async () => {
        startRead();
        const outcome = startRead();

        await receiveApdu('50 02 0c 9100 9103');

        expect(outcome).toEqual({});
        expect(transport.getStatus().maxInFlight).toBe(1);
    });

    test('starts a read again, with a new invoke ID, when the device lost its state', async () => {
        const outcome = startRead();

        await receiveApdu('71 01 02');
        await receiveApdu('30 02 0c 2107');

        expect(outcome).toEqual({ value: 7 });
    });

    test('starts a read again when its segments stop arriving', async () => {
        const outcome = startRead();

        await receiveApdu('3c 01 00 02 0c 22');
        await jest.advanceTimersByTimeAsync(6000);
        await receiveApdu('30 02 0c 2107');

        expect(outcome).toEqual({ value: 7 });
    });

    test('aborts a segmented reply that matches no request', async () => {
        await receiveApdu('3c 09 00 02 0c 22');

        expect(sentApdus).toMatchObject([{ pduType: PduType.ABORT, invokeId: 9 }]);
    });

    test('treats a failed send as a lost datagram', async () => {
        socket.sendDatagram.mockRejectedValueOnce(new Error('ENETUNREACH'));
        const outcome = startRead();

        await jest.advanceTimersByTimeAsync(500);
        await receiveApdu('30 01 0c 2107');

        expect(outcome).toEqual({ value: 7 });
    });

    test('fails at once when the local-network permission is denied', async () => {
        const errorCode = ErrorCode.NETWORK_PERMISSION_DENIED;
        socket.sendDatagram.mockRejectedValue(new PlenumError(errorCode, 'Denied'));
        const outcome = startRead();

        await jest.advanceTimersByTimeAsync(0);

        expect(outcome).toEqual({ errorCode });
    });
});

describe('to a routed device', () => {
    beforeEach(() => openTransport(ROUTED_ADDRESS));

    test('sends a command before the reads that were queued earlier', async () => {
        startRead();
        startRead();
        startCommand();

        await receiveApdu('30 01 0c 2107', ROUTED_HEADER);

        expect(sentApdus.map((apdu) => apdu.serviceChoice)).toEqual([12, 15]);
    });

    test('does not send a queued command after its signal aborts', () => {
        const abortController = new AbortController();
        startRead({ signal: abortController.signal });
        startCommand({ signal: abortController.signal });

        abortController.abort();

        expect(listSentCommands()).toEqual([]);
    });

    test('does not send a queued command after the read before it times out', async () => {
        startRead();
        await jest.advanceTimersByTimeAsync(7000);
        const outcome = startCommand();

        await jest.advanceTimersByTimeAsync(1000);

        expect(outcome).toEqual({ errorCode: ErrorCode.TIMEOUT });
        expect(listSentCommands()).toEqual([]);
    });

    test('does not time out a queued read while the device answers others', async () => {
        const outcomes = Array.from({ length: 4 }, () => startRead());

        for (const invokeId of [1, 2, 3, 4]) {
            await jest.advanceTimersByTimeAsync(5000);
            await receiveApdu(`30 0${invokeId} 0c 2107`, ROUTED_HEADER);
        }

        expect(outcomes.at(-1)).toEqual({ value: 7 });
    });

    test('fails a request that the router rejects as too long', async () => {
        const outcome = startRead();

        await receiveApdu('03 04 07d1', '01 80');

        expect(outcome).toEqual({ errorCode: ErrorCode.DEVICE_ABORTED });
    });
});
