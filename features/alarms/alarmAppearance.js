import { AlarmState } from '../../constants/alarms.js';
import { describeError } from '../../utils/describeError.js';
import { formatTimeOfDay } from '../../utils/formatTime.js';
import { getPointIcon } from '../../utils/pointStatus.js';

/** Priorities 0-63 are the most urgent of the standard's four groups. */
const MAX_URGENT_PRIORITY = 63;

export const STATE_LABELS = {
    [AlarmState.ACTIVE_UNACKED]: 'Active, unacknowledged',
    [AlarmState.ACTIVE_ACKED]: 'Active, acknowledged',
    [AlarmState.RETURNED_UNACKED]: 'Returned, unacknowledged',
};

const EQUIPMENT_ICONS = [
    { pattern: /\b(smoke|fire)\b/i, icon: 'smoke-detector-variant-alert' },
    { pattern: /\bfilter\b/i, icon: 'air-filter' },
    { pattern: /\bfan\b/i, icon: 'fan-alert' },
    { pattern: /\bpump\b/i, icon: 'pump' },
    { pattern: /\b(damper|valve)\b/i, icon: 'valve' },
];

const UNCONFIRMED_MESSAGES = {
    mismatch: 'The controller accepted the request, but still lists the alarm as unacknowledged.',
    unknown: 'The controller did not confirm. The list will show the result when it answers.',
};

export function getAlarmTone({ state, priority }) {
    if (state === AlarmState.ACTIVE_ACKED) {
        return 'neutral';
    }
    if (state === AlarmState.RETURNED_UNACKED) {
        return 'information';
    }
    return priority !== null && priority > MAX_URGENT_PRIORITY ? 'warning' : 'alarm';
}

export function getAlarmIcon({ isFault, sourceName, units }) {
    if (isFault) {
        return 'alert-octagon-outline';
    }
    const equipment = EQUIPMENT_ICONS.find(({ pattern }) => pattern.test(sourceName));
    if (equipment) {
        return equipment.icon;
    }
    return units ? getPointIcon({ type: 'analog', units }) : 'bell-alert-outline';
}

/** "Zone temp · priority 40" */
export function describeAlarmSource({ sourceName, priority }) {
    return priority === null ? sourceName : `${sourceName} · priority ${priority}`;
}

/** "9:37 AM", or null when the controller gives no time. */
export function formatAlarmTime({ occurredWallClockMs, occurredTimeOfDayMs }) {
    const timeMs = occurredWallClockMs ?? occurredTimeOfDayMs;
    return timeMs === null ? null : formatTimeOfDay(timeMs);
}

/** The whole row as one sentence for a screen reader. */
export function describeAlarm(alarm) {
    const time = formatAlarmTime(alarm);
    return [alarm.message, describeAlarmSource(alarm), time, STATE_LABELS[alarm.state]]
        .filter(Boolean)
        .join(', ');
}

/** Groups the failures of acknowledgeAlarms by their explanation, as `{ reason, alarms }`. */
export function groupFailures(failures) {
    const alarmsByReason = new Map();
    for (const { alarm, writeStatus, error } of failures) {
        const reason = UNCONFIRMED_MESSAGES[writeStatus] ?? describeError(error);
        alarmsByReason.set(reason, [...(alarmsByReason.get(reason) ?? []), alarm]);
    }
    return Array.from(alarmsByReason, ([reason, alarms]) => ({ reason, alarms }));
}
