import { ConfirmedService } from '../../../constants/bacnetProtocol.js';
import { ErrorCode } from '../../../constants/errorCodes.js';
import { connectToDevice } from '../../../dev/simulator/connectToDevice.js';
import { createDevice } from '../../../dev/simulator/createDevice.js';
import { addFile } from '../../../dev/simulator/objects/addFile.js';
import { createErrorReply } from '../../../dev/simulator/refusals.js';
import { ahuPanelView } from '../../../dev/site/views/ahuPanelView.js';
import { TagWriter } from '../../bacnet/codec/TagWriter.js';
import { decodeViewHeader, encodeViewFile, VIEW_FILE_NAME, VIEW_FILE_REF } from './viewFile.js';
import { MAX_VIEW_BYTES, parseView } from './viewSchema.js';

const FILE = encodeViewFile(ahuPanelView);
const { checksum } = decodeViewHeader(FILE);
const LOADED_RESULT = { status: 'loaded', checksum, view: parseView(ahuPanelView) };
const INVALID_FILE_ERROR = { code: ErrorCode.VIEW_FILE_INVALID };

let connection;

beforeEach(() => jest.useFakeTimers());
afterEach(() => connection.stop());

async function connectToFile(fileBytes, options) {
    const device = createDevice({ instance: 1, name: 'Panel', options });
    if (fileBytes) {
        addFile(device, { ref: VIEW_FILE_REF, name: VIEW_FILE_NAME, getBytes: () => fileBytes });
    }
    connection = await connectToDevice(device);
    const countReads = () => device.countRequests(ConfirmedService.ATOMIC_READ_FILE);
    return { client: connection.client, device, countReads };
}

test.each([1476, 480, 206])(
    'loads a file in chunks at a maximum APDU of %i',
    async (maxApduLength) => {
        const { client } = await connectToFile(FILE, { maxApduLength, segmentation: 'none' });

        await expect(client.loadViewFile()).resolves.toEqual(LOADED_RESULT);
    },
);

test('fills each reply', async () => {
    const { client, countReads } = await connectToFile(FILE);

    await client.loadViewFile();

    expect(countReads()).toBe(Math.ceil(FILE.length / 1460));
});

test('loads from a device that returns less than each request asks for', async () => {
    const { client, device } = await connectToFile(FILE);
    device.addService(ConfirmedService.ATOMIC_READ_FILE, ({ reader }) => {
        reader.readObjectRef();
        reader.readOpeningTag(0);
        const start = reader.readSigned();
        const end = start + Math.min(reader.readUnsigned(), 64);
        const writer = new TagWriter().writeBoolean(end >= FILE.length).writeOpeningTag(0);
        return writer
            .writeSigned(start)
            .writeOctetString(FILE.slice(start, end))
            .writeClosingTag(0)
            .toBytes();
    });

    await expect(client.loadViewFile()).resolves.toEqual(LOADED_RESULT);
});

test('reports rising progress that ends at 1', async () => {
    const { client } = await connectToFile(FILE);
    const fractions = [];

    await client.loadViewFile((fraction) => fractions.push(fraction));

    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
});

test('validates the cache with one read', async () => {
    const { client, countReads } = await connectToFile(FILE);

    const result = await client.loadViewFile(undefined, { cachedChecksum: checksum });

    expect(result).toEqual({ status: 'unchanged' });
    expect(countReads()).toBe(1);
});

test('loads the file when the cached checksum differs', async () => {
    const { client } = await connectToFile(FILE);

    const result = await client.loadViewFile(undefined, { cachedChecksum: '0'.repeat(64) });

    expect(result).toEqual(LOADED_RESULT);
});

test.each([
    ['no File object', null],
    ['an empty file', new Uint8Array(0)],
])('reports %s as absent', async (_, fileBytes) => {
    const { client } = await connectToFile(fileBytes);

    await expect(client.loadViewFile()).resolves.toEqual({ status: 'absent' });
});

test('reports a device without AtomicReadFile as absent', async () => {
    const { client, device } = await connectToFile(null);
    device.removeService(ConfirmedService.ATOMIC_READ_FILE);

    await expect(client.loadViewFile()).resolves.toEqual({ status: 'absent' });
});

test('never reports a timeout as absent', async () => {
    const { client, device } = await connectToFile(FILE);
    device.setOptions({ isOffline: true });

    const errorCode = client.loadViewFile().catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await errorCode).toBe(ErrorCode.TIMEOUT);
});

test.each([
    ['no header', new Uint8Array(100_000)],
    [
        'an oversized body',
        Buffer.from(`PLENUM-VIEW 1 ${checksum} ${MAX_VIEW_BYTES + 1}\n`.padEnd(100_000)),
    ],
])('refuses a file with %s after one read', async (_, fileBytes) => {
    const { client, countReads } = await connectToFile(fileBytes);

    await expect(client.loadViewFile()).rejects.toMatchObject(INVALID_FILE_ERROR);
    expect(countReads()).toBe(1);
});

test('stops reading a file that is shorter than its header declares', async () => {
    const header = `PLENUM-VIEW 1 ${checksum} ${MAX_VIEW_BYTES}\n`;
    const { client, countReads } = await connectToFile(Buffer.from(header.padEnd(2000)));

    await expect(client.loadViewFile()).rejects.toMatchObject(INVALID_FILE_ERROR);
    await jest.advanceTimersByTimeAsync(1000);
    expect(countReads()).toBeLessThan(10);
});

test('reports a file that the device refuses to read as invalid', async () => {
    const { client, device } = await connectToFile(FILE);
    device.addService(ConfirmedService.ATOMIC_READ_FILE, () => {
        throw createErrorReply('services', 'file-access-denied');
    });

    await expect(client.loadViewFile()).rejects.toMatchObject(INVALID_FILE_ERROR);
});

test('counts a file with another name as no view file', async () => {
    const device = createDevice();
    addFile(device, { ref: VIEW_FILE_REF, name: 'firmware.bin', getBytes: () => FILE });
    connection = await connectToDevice(device);

    await expect(connection.client.loadViewFile()).resolves.toEqual({ status: 'absent' });
});
