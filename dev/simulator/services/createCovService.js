import { PropertyId } from '../../../constants/bacnetProperties.js';
import {
    ConfirmedService,
    PduType,
    UnconfirmedService,
} from '../../../constants/bacnetProtocol.js';
import { TagWriter } from '../../../services/bacnet/codec/TagWriter.js';
import { TICK_INTERVAL_MS } from '../createClock.js';
import { getStatusBits } from '../objects/definePointProperties.js';
import { assertEndOfRequest, createErrorReply, createRejectReply } from '../refusals.js';
import { encodePropertyValue, getExistingObject } from './propertyAccess.js';

const INVOKE_ID_COUNT = 256;

function readSubscriptionRequest(reader) {
    const processId = reader.readUnsigned(0);
    const ref = reader.readObjectRef(1);
    const isConfirmed = reader.hasContextTag(2) ? reader.readBoolean(2) : undefined;
    const lifetimeSec = reader.hasContextTag(3) ? reader.readUnsigned(3) : undefined;
    assertEndOfRequest(reader);
    if (isConfirmed === undefined && lifetimeSec !== undefined) {
        throw createRejectReply('missing-required-parameter');
    }
    return { processId, ref, isConfirmed, lifetimeSec };
}

function encodeNotification(device, { processId, point, expiresAt }) {
    const remainingSec = expiresAt === Infinity ? 0 : Math.ceil((expiresAt - Date.now()) / 1000);
    const writer = new TagWriter()
        .writeUnsigned(processId, 0)
        .writeObjectRef(device.ref, 1)
        .writeObjectRef(point.ref, 2)
        .writeUnsigned(remainingSec, 3)
        .writeOpeningTag(4);
    for (const propertyId of [PropertyId.PRESENT_VALUE, PropertyId.STATUS_FLAGS]) {
        if (
            point.properties.has(propertyId) &&
            !device.options.absentPropertyIds.includes(propertyId)
        ) {
            writer.writeEnumerated(propertyId, 0);
            writer.writeEnclosedBytes(encodePropertyValue(device, point.ref, { propertyId }), 2);
        }
    }
    return writer.writeClosingTag(4).toBytes();
}

function isNotificationDue({ point, notified }) {
    if (notified === null || notified.statusBits !== String(getStatusBits(point))) {
        return true;
    }
    const value = point.getValue();
    const isWithinIncrement = Math.abs(value - notified.value) < point.covIncrement;
    return !Object.is(value, notified.value) && !isWithinIncrement;
}

/** SubscribeCOV and its notifications. A confirmed notification is sent once, never retried. */
export function createCovService(device) {
    const subscriptions = new Map();
    let nextInvokeId = 0;
    let timer = null;

    function subscribeCov({ reader, peer }) {
        const { processId, ref, isConfirmed, lifetimeSec } = readSubscriptionRequest(reader);
        const key = `${peer.key} ${processId} ${ref}`;
        if (isConfirmed === undefined) {
            subscriptions.delete(key);
            return;
        }
        const point = getExistingObject(device, ref);
        if (point !== device.getPoint(ref)) {
            throw createErrorReply('object', 'optional-functionality-not-supported');
        }
        if (!subscriptions.has(key) && subscriptions.size >= device.options.maxSubscriptionCount) {
            throw createErrorReply('resources', 'no-space-to-add-list-element');
        }
        const expiresAt = lifetimeSec ? Date.now() + lifetimeSec * 1000 : Infinity;
        subscriptions.set(key, { peer, processId, point, isConfirmed, expiresAt, notified: null });
    }

    function sendNotification(subscription) {
        const { peer, point, isConfirmed } = subscription;
        subscription.notified = {
            value: point.getValue(),
            statusBits: String(getStatusBits(point)),
        };
        const header = isConfirmed
            ? {
                  pduType: PduType.CONFIRMED_REQUEST,
                  serviceChoice: ConfirmedService.COV_NOTIFICATION,
                  invokeId: nextInvokeId++ % INVOKE_ID_COUNT,
              }
            : {
                  pduType: PduType.UNCONFIRMED_REQUEST,
                  serviceChoice: UnconfirmedService.COV_NOTIFICATION,
              };
        peer.sendApdu({ ...header, payload: encodeNotification(device, subscription) });
    }

    function sendDueNotifications() {
        for (const [key, subscription] of subscriptions) {
            const { point, expiresAt } = subscription;
            if (expiresAt <= Date.now() || device.getObject(point.ref) !== point) {
                subscriptions.delete(key);
            } else if (isNotificationDue(subscription)) {
                sendNotification(subscription);
            }
        }
        if (timer === null && subscriptions.size > 0) {
            timer = device.startTimer(handleTick, TICK_INTERVAL_MS);
        }
    }

    function handleTick() {
        timer = null;
        device.runDueTicks();
        sendDueNotifications();
    }

    device.addRestartListener(() => {
        subscriptions.clear();
        timer = null;
    });

    return { subscribeCov, sendDueNotifications, countSubscriptions: () => subscriptions.size };
}
