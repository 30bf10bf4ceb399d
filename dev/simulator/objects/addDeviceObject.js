import { OBJECT_TYPE_NAMES } from '../../../constants/bacnetObjects.js';
import { ApplicationTag, Segmentation } from '../../../constants/bacnetProtocol.js';
import { getObjectTypeName } from '../../../services/bacnet/codec/objectRef.js';
import { splitWallClockMs } from '../../../utils/wallClock.js';
import { RETRY_COUNT, SEGMENT_TIMEOUT_MS } from '../transport/createSegmentSender.js';
import { DevicePropertyId as Id, defineText, defineValue, markOptional } from './properties.js';
import { MAX_REQUEST_SEGMENT_COUNT } from '../transport/createSegmentReceiver.js';

const { BIT_STRING, DATE, ENUMERATED, TIME, UNSIGNED } = ApplicationTag;

const PROTOCOL_REVISION = 19;
const OBJECT_TYPE_BIT_COUNT = 60;
const SERVICE_BIT_COUNT = 44;
const APDU_TIMEOUT_MS = 3000;
const OPERATIONAL_STATUS = 0;
const WHO_IS_BIT = 34;

/** In Protocol_Services_Supported, the bit of a service choice up to 25 is that number. */
const LATER_SERVICE_BITS = { 26: 35, 29: 39 };

const ADVERTISED_SEGMENTATION = {
    supported: Segmentation.TRANSMIT,
    both: Segmentation.BOTH,
    advertised: Segmentation.BOTH,
    none: Segmentation.NONE,
};

export function getAdvertisedSegmentation(options) {
    return ADVERTISED_SEGMENTATION[options.segmentation];
}

function getServiceBits(device) {
    const setBits = device
        .listServiceChoices()
        .map((choice) => LATER_SERVICE_BITS[choice] ?? choice);
    return Array.from(
        { length: SERVICE_BIT_COUNT },
        (_, bit) => bit === WHO_IS_BIT || setBits.includes(bit),
    );
}

function getObjectTypeBits(device) {
    const typeNames = new Set(device.listObjectRefs().map(getObjectTypeName));
    return OBJECT_TYPE_NAMES.slice(0, OBJECT_TYPE_BIT_COUNT).map((name) => typeNames.has(name));
}

export function addDeviceObject(
    device,
    { name, description = '', location = '', modelName = 'Simulator' },
) {
    const { options } = device;
    const getClockFields = () => splitWallClockMs(device.getWallClockMs());

    device.addObject(device.ref, {
        name,
        description,
        properties: {
            [Id.SYSTEM_STATUS]: defineValue(ENUMERATED, OPERATIONAL_STATUS),
            [Id.VENDOR_NAME]: defineText(options, 'Plenum Simulator'),
            [Id.VENDOR_IDENTIFIER]: defineValue(UNSIGNED, () => device.vendorId),
            [Id.MODEL_NAME]: defineText(options, modelName),
            [Id.FIRMWARE_REVISION]: defineText(options, '4.2.1'),
            [Id.APPLICATION_SOFTWARE_VERSION]: defineText(options, '1.8'),
            [Id.LOCATION]: markOptional(defineText(options, location)),
            [Id.PROTOCOL_VERSION]: defineValue(UNSIGNED, 1),
            [Id.PROTOCOL_REVISION]: defineValue(UNSIGNED, PROTOCOL_REVISION),
            [Id.PROTOCOL_SERVICES_SUPPORTED]: defineValue(BIT_STRING, () => getServiceBits(device)),
            [Id.PROTOCOL_OBJECT_TYPES_SUPPORTED]: defineValue(BIT_STRING, () =>
                getObjectTypeBits(device),
            ),
            [Id.OBJECT_LIST]: {
                getElements: device.listObjectRefs,
                encodeElement: (writer, ref) => writer.writeObjectRef(ref),
            },
            [Id.MAX_APDU_LENGTH_ACCEPTED]: defineValue(UNSIGNED, () => options.maxApduLength),
            [Id.SEGMENTATION_SUPPORTED]: defineValue(ENUMERATED, () =>
                getAdvertisedSegmentation(options),
            ),
            [Id.MAX_SEGMENTS_ACCEPTED]: markOptional(
                defineValue(UNSIGNED, () =>
                    getAdvertisedSegmentation(options) === Segmentation.BOTH
                        ? MAX_REQUEST_SEGMENT_COUNT
                        : 1,
                ),
            ),
            [Id.APDU_SEGMENT_TIMEOUT]: markOptional(defineValue(UNSIGNED, SEGMENT_TIMEOUT_MS)),
            [Id.APDU_TIMEOUT]: defineValue(UNSIGNED, APDU_TIMEOUT_MS),
            [Id.NUMBER_OF_APDU_RETRIES]: defineValue(UNSIGNED, RETRY_COUNT),
            [Id.DEVICE_ADDRESS_BINDING]: { encode: (writer) => writer.writeRawBytes([]) },
            [Id.DATABASE_REVISION]: defineValue(UNSIGNED, device.getDatabaseRevision),
            [Id.LOCAL_DATE]: markOptional(defineValue(DATE, () => getClockFields().date)),
            [Id.LOCAL_TIME]: markOptional(defineValue(TIME, () => getClockFields().time)),
        },
    });
}
