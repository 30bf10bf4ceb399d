import { getStateText } from '../../../utils/valueFormat.js';

const STOPPED_TEXT_PATTERN = /^(off|stop|stopped|closed|disabled|idle|standby)$/i;
const RUNNING_TEXT_PATTERN = /^(on|run|running|open|low|med|medium|high|stage ?[1-9])$/i;
const DIRTY_TEXT_PATTERN = /^(dirty|clogged|replace|change|alarm)\b/i;

function hasValidReading(point) {
    return (
        Boolean(point) &&
        point.value !== null &&
        !point.isStale &&
        !point.statusFlags.includes('fault')
    );
}

/** Returns true, false, or null for a multi-state value whose text says neither. */
function getIsActive(point) {
    if (point.type !== 'multistate') {
        return point.value > 0;
    }
    const text = getStateText(point, point.value).trim();
    if (STOPPED_TEXT_PATTERN.test(text)) {
        return false;
    }
    return RUNNING_TEXT_PATTERN.test(text) ? true : null;
}

/** Returns the position from 0 to 1, or null when the point's units do not define one. */
function getLevel(point) {
    if (point.type === 'binary') {
        return point.value;
    }
    return point.units === 'percent' ? Math.min(Math.max(point.value / 100, 0), 1) : null;
}

/**
 * Derives what an equipment symbol shows. A symbol never guesses: without a valid, fresh reading,
 * `isActive` and `level` are null. A status point overrules the commanded value.
 * @param {Object<'point'|'statusPoint', object|undefined|null>} points null where the element binds
 *   no such point, undefined until it has been read.
 * @returns {{isActive: ?boolean, level: ?number, isDirty: boolean}}
 */
export function getSymbolState({ point, statusPoint }) {
    const activityPoint = statusPoint === null ? point : statusPoint;
    const validPoints = [point, statusPoint].filter(hasValidReading);
    return {
        isActive: hasValidReading(activityPoint) ? getIsActive(activityPoint) : null,
        level: hasValidReading(point) ? getLevel(point) : null,
        isDirty: validPoints.some(
            (validPoint) =>
                validPoint.statusFlags.includes('in-alarm') ||
                DIRTY_TEXT_PATTERN.test(getStateText(validPoint, validPoint.value)),
        ),
    };
}
