import { describeError } from '../../utils/describeError.js';
import { createValueFormat } from '../../utils/valueFormat.js';

const KINDS = {
    write: { action: 'Write', icon: 'hand-back-right', doneLabel: 'Applied' },
    release: { action: 'Release', icon: 'hand-back-right-off', doneLabel: 'Released' },
    scheduleSave: { action: 'Schedule save', icon: 'calendar-clock', doneLabel: 'Saved' },
    acknowledge: { action: 'Alarm', icon: 'bell-check-outline', doneLabel: 'Acknowledged' },
    deviceChange: { action: 'Controller change', icon: 'swap-horizontal', doneLabel: 'Accepted' },
};

const STATUSES = {
    preempted: {
        label: 'Stored',
        icon: 'layers-outline',
        tone: 'information',
        explanation: 'A higher priority was in effect.',
    },
    mismatch: {
        label: 'Differs',
        icon: 'not-equal-variant',
        tone: 'warning',
        explanation: 'The controller accepted it but read back something else.',
    },
    refused: { label: 'Refused', icon: 'close', tone: 'alarm' },
    notSent: { label: 'Not sent', icon: 'minus', tone: 'neutral' },
    unknown: { label: 'Unknown', icon: 'help', tone: 'warning' },
};

function describeUnknownStatus({ change, check }) {
    if (!check) {
        const nextStep = change ? 'It is checked at the next connection.' : 'Check it yourself.';
        return { ...STATUSES.unknown, explanation: `No result was recorded. ${nextStep}` };
    }
    return check.isInEffect
        ? {
              label: 'Confirmed',
              icon: 'check',
              tone: 'normal',
              explanation: 'No result was recorded. A later check found it in the controller.',
          }
        : {
              label: 'Not found',
              icon: 'alert-outline',
              tone: 'warning',
              explanation:
                  'No result was recorded. A later check did not find it in the controller.',
          };
}

function describeStatus(entry) {
    if (entry.status === 'applied') {
        return { label: KINDS[entry.kind].doneLabel, icon: 'check', tone: 'normal' };
    }
    if (entry.status === 'unknown') {
        return describeUnknownStatus(entry);
    }
    const status = STATUSES[entry.status];
    return { explanation: entry.error ? describeError(entry.error) : undefined, ...status };
}

/** The record keeps the controller's own units, whatever the display setting. */
function describeChange({ type, units, oldValue, oldText, newValue, newText }, kind) {
    const { formatValue, formatExactValue } = createValueFormat({ type, units, states: null });
    const isDefault = kind === 'release' && newValue === null;
    const newValueText = isDefault ? 'default' : (newText ?? formatExactValue(newValue));
    return `${oldText ?? formatValue(oldValue)} → ${newValueText}`;
}

/**
 * Returns the words for an audit entry.
 * @returns {{icon, action, title, summary: ?string, status: {label, icon, tone, explanation?}}}
 */
export function describeEntry(entry) {
    const { kind, change, detail, targetName, targetRef } = entry;
    const { action, icon } = KINDS[kind];
    return {
        icon,
        action: change?.priority ? `${action} at priority ${change.priority}` : action,
        title: targetName ?? targetRef,
        summary: change ? describeChange(change, kind) : detail,
        status: describeStatus(entry),
    };
}
