import {
    ABORT_REASON_NAMES,
    ERROR_CLASS_NAMES,
    ERROR_REASON_NAMES,
    REJECT_REASON_NAMES,
} from '../../constants/bacnetErrors.js';
import { PduType } from '../../constants/bacnetProtocol.js';
import { TagWriter } from '../../services/bacnet/codec/TagWriter.js';

const ERROR_REASONS = new Map(
    Object.entries(ERROR_REASON_NAMES).map(([number, name]) => [name, Number(number)]),
);

/**
 * What a service or a property throws to answer with an Error, Reject or Abort PDU. It is not an
 * Error: a scan provokes thousands of refusals, and capturing their stacks would slow benchmarks.
 */
export class Refusal {
    constructor(apduFields) {
        Object.assign(this, apduFields);
    }
}

function getEnumeration(names, name) {
    if (!names.includes(name)) {
        throw new Error(`"${name}" is not one of ${names.join(', ')}`);
    }
    return names.indexOf(name);
}

export function createErrorReply(errorClassName, reasonName) {
    const payload = new TagWriter()
        .writeEnumerated(getEnumeration(ERROR_CLASS_NAMES, errorClassName))
        .writeEnumerated(ERROR_REASONS.get(reasonName))
        .toBytes();
    return new Refusal({ pduType: PduType.ERROR, payload });
}

export function createRejectReply(reasonName) {
    const reason = getEnumeration(REJECT_REASON_NAMES, reasonName);
    return new Refusal({ pduType: PduType.REJECT, reason });
}

export function createAbortReply(reasonName) {
    const reason = getEnumeration(ABORT_REASON_NAMES, reasonName);
    return new Refusal({ pduType: PduType.ABORT, reason, isFromServer: true });
}

/** Rejects a request that has data after its last parameter. */
export function assertEndOfRequest(reader) {
    if (!reader.isAtEnd()) {
        throw createRejectReply('too-many-arguments');
    }
}
