import { PropertyId } from '../../../constants/bacnetProperties.js';
import { createCovSubscriber } from '../../bacnet/createCovSubscriber.js';
import { isValidValue, toStatusFlags } from './pointModel.js';
import { getPointType } from './pointTypes.js';

/** Turns the COV notifications of one connection into Points for its subscribers. */
export function createPointSubscriptions(connection, pointReader) {
    const subscribers = new Set();

    function handleNotification(ref, values) {
        const lastPoint = pointReader.getCachedPoint(ref)?.point;
        if (!lastPoint || !values.has(PropertyId.PRESENT_VALUE)) {
            return;
        }
        const presentValue = values.get(PropertyId.PRESENT_VALUE);
        const value = typeof presentValue === 'boolean' ? Number(presentValue) : presentValue;
        const flagBits = values.get(PropertyId.STATUS_FLAGS);
        const point = {
            ...lastPoint,
            value: isValidValue(lastPoint, value) ? value : null,
            statusFlags: Array.isArray(flagBits) ? toStatusFlags(flagBits) : lastPoint.statusFlags,
            readAt: Date.now(),
            errorCode: null,
        };
        for (const { refs, onPoints } of [...subscribers]) {
            if (refs.includes(ref)) {
                onPoints([point]);
            }
        }
    }

    const covSubscriber = createCovSubscriber(connection, handleNotification);

    function updateRefs() {
        covSubscriber.setRefs([...subscribers].flatMap(({ refs }) => refs));
    }

    return {
        getSubscriptionCount: covSubscriber.getSubscriptionCount,
        stop: covSubscriber.stop,

        subscribe(refs, onPoints) {
            const subscriber = { refs: refs.filter(getPointType), onPoints };
            subscribers.add(subscriber);
            // A notification carries no name or units, so a point must have been read once. If
            // that read fails, the caller's next poll supplies them.
            const unreadRefs = subscriber.refs.filter((ref) => !pointReader.getCachedPoint(ref));
            Promise.allSettled([pointReader.readPoints(unreadRefs)]).then(updateRefs);
            return () => {
                subscribers.delete(subscriber);
                updateRefs();
            };
        },
    };
}
