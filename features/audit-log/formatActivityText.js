import { format } from 'date-fns/format';

import { formatHostAndPort } from '../../utils/addresses.js';
import { describeEntry } from './describeEntry.js';

const TIME_FORMAT = 'yyyy-MM-dd HH:mm:ss xxx';
// JSON escapes C0 controls. These also break a line, or reorder or hide the text on it.
const LAYOUT_CONTROL_PATTERN =
    /[\u007f-\u009f\u061c\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufeff]/g;

/** Quotes text from a controller or a user, so that it can forge neither a line nor a field. */
function quoteText(text) {
    return JSON.stringify(text).replace(
        LAYOUT_CONTROL_PATTERN,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

function formatEntryLine(entry) {
    const { action, title, summary, status } = describeEntry(entry);
    return [
        format(entry.recordedAt, TIME_FORMAT),
        action,
        quoteText(title),
        entry.targetName && entry.targetRef,
        summary && quoteText(summary),
        entry.note && `Note ${quoteText(entry.note)}`,
        status.explanation ? `${status.label}: ${status.explanation}` : status.label,
    ]
        .filter(Boolean)
        .join(' | ');
}

/** Returns a controller's activity as plain text: a heading, then one line an entry. */
export function formatActivityText(controller, entries) {
    const heading = `Plenum activity for ${quoteText(controller.name)} (${formatHostAndPort(controller)}), newest first`;
    return [heading, '', ...entries.map(formatEntryLine)].join('\n');
}
