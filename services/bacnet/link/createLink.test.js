import { parseHex } from '../../../dev/hex.js';
import { createLink } from './createLink.js';

test('a frame keeps its content when the socket reuses its receive buffer', async () => {
    const openSocket = jest.fn(async () => ({ closeSocket() {} }));
    const onFrame = jest.fn();
    const link = createLink(openSocket);
    link.addListener({ onFrame });
    await link.open();
    const buffer = parseHex('81 0A 000B 0100 30 01 0C 2105');

    openSocket.mock.calls[0][0].onDatagram(buffer, { host: '10.0.0.20', port: 47808 });
    buffer.fill(0);

    expect([...onFrame.mock.calls[0][0].apdu.payload]).toEqual([0x21, 0x05]);
});
