import { PropertyId } from '../../constants/bacnetProperties.js';
import { BACNET_PORT } from '../../constants/bacnetProtocol.js';
import { formatHex, parseHex } from '../../dev/hex.js';
import { DEVICE_HOST } from '../../dev/simulator/connectToDevice.js';
import { createDevice } from '../../dev/simulator/createDevice.js';
import { PHONE_HOST } from '../../dev/simulator/createSimulatedClient.js';
import { addStructuredView } from '../../dev/simulator/objects/addStructuredView.js';
import { decodeFrame } from '../../services/bacnet/codec/frame.js';
import { decodeReadPropertyAck } from '../../services/bacnet/codec/readProperty.js';
import { TagReader } from '../../services/bacnet/codec/TagReader.js';
import { createReassembler } from '../../services/bacnet/transport/createReassembler.js';
import { createTestBench, isFromPhone, runUntilSettled } from '../protocol/testBench.js';
import segmentedObjectList from './segmentedObjectList.json';

// Recorded from device 1234 of bacnet-stack 1.9. The notification's process ID is changed to ours.
const CONFIRMED_NOTIFICATION =
    '810a002a01040005010109011c020004d22c00400001393c4e09552e44000000002f096f2e8204002f4f';
const NOTIFICATION_ACK = '810a00090100200101';
const EVENT_NOTIFICATION =
    '810a005b0100100309011c020004d22c008000013e2ea47f010b01b4050832022f3f490159ff69057d1300476f657320746f2068696768206c696d697489009901a900b903ce5e0c42a800001a04802c000000003c42a000005fcf';
const SUBORDINATES = ['0c020004d21c05c00001', '0c020004d21c07000001', '0c020004d21c10000001'];

const DEVICE_ADDRESS = { host: DEVICE_HOST, port: BACNET_PORT };
const OUTPUT_REF = 'analog-output:1';

describe('a client that is subscribed to a point', () => {
    let bench;
    let onPoints;

    /** Delivers `hex` from the device, and returns what the client sends in response. */
    function injectFrame(hex) {
        bench.datagrams.length = 0;
        bench.network.injectDatagram({
            bytes: parseHex(hex),
            source: DEVICE_ADDRESS,
            destination: { host: PHONE_HOST, port: BACNET_PORT },
        });
        return bench.datagrams.filter(isFromPhone).map(({ bytes }) => formatHex(bytes));
    }

    beforeEach(async () => {
        bench = createTestBench();
        onPoints = jest.fn();
        const device = createDevice({ instance: 1234 });
        device.addPoint({ ref: OUTPUT_REF, name: 'Valve', value: 72 });
        await bench.connect(device);
        bench.client.subscribe([OUTPUT_REF], onPoints);
        await jest.advanceTimersByTimeAsync(100);
        onPoints.mockClear();
    });

    test('delivers the value of a confirmed COV notification', () => {
        injectFrame(CONFIRMED_NOTIFICATION);

        expect(onPoints.mock.calls).toMatchObject([[[{ ref: OUTPUT_REF, value: 0 }]]]);
    });

    test('acknowledges a confirmed COV notification', () => {
        expect(injectFrame(CONFIRMED_NOTIFICATION)).toEqual([NOTIFICATION_ACK]);
    });

    test('ignores an event notification', () => {
        expect(injectFrame(EVENT_NOTIFICATION)).toEqual([]);
        expect(onPoints).not.toHaveBeenCalled();
        expect(bench.client.getNetworkStatus().malformedCount).toBe(0);
    });
});

test('lists the members of a structured view that names its own device', async () => {
    const bench = createTestBench();
    const device = createDevice({ instance: 1234 });
    addStructuredView(device, { ref: 'structured-view:1', name: 'View', memberRefs: [] });
    device.setProperty('structured-view:1', PropertyId.SUBORDINATE_LIST, {
        getElements: () => SUBORDINATES,
        encodeElement: (writer, hex) => writer.writeRawBytes(parseHex(hex)),
    });
    await bench.connect(device);

    const [{ memberRefs }] = await runUntilSettled(bench.client.listStructuredViews());

    expect(memberRefs).toEqual(['accumulator:1', 'load-control:1', 'color-temperature:1']);
});

describe('a segmented Object_List from BACpypes3', () => {
    const decodeApduHex = (hex) => decodeFrame(parseHex(hex), DEVICE_ADDRESS).apdu;

    function reassembleSegments() {
        const segments = segmentedObjectList.segments.map(decodeApduHex);
        const acks = [];
        const reassembler = createReassembler(segments[0].segment.windowSize, (ack) =>
            acks.push(ack),
        );
        segments.forEach(reassembler.addSegment);
        return { acks, payload: reassembler.getPayload() };
    }

    test('gets the recorded Segment-ACKs', () => {
        expect(segmentedObjectList.segmentAcks.map(decodeApduHex)).toMatchObject(
            reassembleSegments().acks,
        );
    });

    test('decodes to its 500 objects', () => {
        const { value: refs } = decodeReadPropertyAck(new TagReader(reassembleSegments().payload), {
            ref: 'device:2001',
            propertyId: PropertyId.OBJECT_LIST,
            decode: (reader) => reader.readList(() => reader.readObjectRef()),
        });

        expect([refs.length, refs[0], refs.at(-1)]).toEqual([
            500,
            'device:2001',
            'structured-view:1',
        ]);
    });
});
