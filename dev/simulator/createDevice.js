import { ConfirmedService } from '../../constants/bacnetProtocol.js';
import { createClock } from './createClock.js';
import { createTimers } from './createTimers.js';
import { addDeviceObject } from './objects/addDeviceObject.js';
import { addPoint } from './objects/addPoint.js';
import { createObjectDatabase } from './objects/createObjectDatabase.js';
import { DEFAULT_OPTIONS, assertKnownOptions } from './options.js';
import { answerAtomicReadFile } from './services/answerAtomicReadFile.js';
import { createCovService } from './services/createCovService.js';
import { answerReadProperty } from './services/answerReadProperty.js';
import { answerReadPropertyMultiple } from './services/answerReadPropertyMultiple.js';
import { answerWriteProperty } from './services/answerWriteProperty.js';
import { createApduHandler } from './transport/createApduHandler.js';

/** An identifier that ASHRAE reserves and gives to no vendor. */
const EXAMPLE_VENDOR_ID = 555;

const SERVICE_OPTION_NAMES = {
    [ConfirmedService.READ_PROPERTY_MULTIPLE]: 'hasReadPropertyMultiple',
    [ConfirmedService.SUBSCRIBE_COV]: 'hasCov',
};

function createServiceTable(options) {
    const services = new Map();

    function isEnabled(serviceChoice) {
        return options[SERVICE_OPTION_NAMES[serviceChoice]] !== false;
    }

    return {
        /**
         * `handleService({ reader, payload, peer, source, maxUnsegmentedLength })` returns
         * the payload of a Complex-ACK, returns nothing for a Simple-ACK, or throws a Refusal.
         */
        addService: (serviceChoice, handleService) => services.set(serviceChoice, handleService),
        removeService: (serviceChoice) => services.delete(serviceChoice),
        getService: (serviceChoice) =>
            isEnabled(serviceChoice) ? services.get(serviceChoice) : undefined,
        listServiceChoices: () => [...services.keys()].filter(isEnabled),
    };
}

/**
 * Creates a BACnet device that holds only its Device object and is on no network (see
 * attachDevice). `details` may give its `description`, `location` and `modelName`.
 */
export function createDevice({
    instance = 1000,
    name = 'Test device',
    vendorId = EXAMPLE_VENDOR_ID,
    options: initialOptions = {},
    ...details
} = {}) {
    const options = { ...DEFAULT_OPTIONS };
    const writeGuards = [];
    const restartListeners = [];

    const device = {
        ...createObjectDatabase(options),
        ...createServiceTable(options),
        ...createClock(options),
        ...createTimers(),
        ref: `device:${instance}`,
        instance,
        vendorId,
        options,
        /** Each confirmed request received, retransmissions included. */
        requests: [],
        /** Each WriteProperty received, refused ones included. */
        writes: [],

        countRequests: (serviceChoice) =>
            device.requests.filter((request) => request.serviceChoice === serviceChoice).length,

        setOptions(patch) {
            assertKnownOptions(patch);
            Object.assign(options, patch);
        },

        addPoint: (definition) => addPoint(device, definition),
        getPoint: (ref) => (device.getObject(ref)?.getValue ? device.getObject(ref) : undefined),
        listPoints: () => device.listObjectRefs().map(device.getPoint).filter(Boolean),

        /** `guard({ source, serviceChoice, ref, propertyId })` throws a Refusal to deny a command. */
        addWriteGuard: (guard) => writeGuards.push(guard),
        checkWriteAccess: (command) => writeGuards.forEach((guard) => guard(command)),

        addRestartListener: (listener) => restartListeners.push(listener),

        /** Drops subscriptions, registrations and requests in progress. Objects keep their values. */
        restart() {
            device.cancelAllTimers();
            restartListeners.forEach((listener) => listener());
        },
        stop: () => device.restart(),
    };

    const covService = createCovService(device);
    device.countSubscriptions = covService.countSubscriptions;
    device.handleApdu = createApduHandler(device, {
        onRequestAnswered: covService.sendDueNotifications,
    });
    device.addService(ConfirmedService.SUBSCRIBE_COV, covService.subscribeCov);
    device.addService(ConfirmedService.READ_PROPERTY, (request) =>
        answerReadProperty(device, request),
    );
    device.addService(ConfirmedService.READ_PROPERTY_MULTIPLE, (request) =>
        answerReadPropertyMultiple(device, request),
    );
    device.addService(ConfirmedService.WRITE_PROPERTY, (request) =>
        answerWriteProperty(device, request),
    );
    device.addService(ConfirmedService.ATOMIC_READ_FILE, (request) =>
        answerAtomicReadFile(device, request),
    );
    device.setOptions(initialOptions);
    addDeviceObject(device, { name, ...details });
    return device;
}
