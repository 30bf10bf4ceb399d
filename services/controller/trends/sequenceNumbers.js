/** Sequence numbers run from 1 to 2^32 - 1, and then start again at 1. */
const SEQUENCE_NUMBER_COUNT = 0xffffffff;

function wrapOffset(offset) {
    return ((offset % SEQUENCE_NUMBER_COUNT) + SEQUENCE_NUMBER_COUNT) % SEQUENCE_NUMBER_COUNT;
}

/** Returns the sequence number `offset` records after `sequenceNumber` (before it, if negative). */
export function addToSequenceNumber(sequenceNumber, offset) {
    return wrapOffset(sequenceNumber - 1 + offset) + 1;
}

/** Returns how many records `to` comes after `from`: negative when it comes before. */
export function getSequenceDistance(from, to) {
    const distance = wrapOffset(to - from);
    return distance > SEQUENCE_NUMBER_COUNT / 2 ? distance - SEQUENCE_NUMBER_COUNT : distance;
}
