import {
    addToSequenceNumber,
    getSequenceDistance,
} from '../../../services/controller/trends/sequenceNumbers.js';

/** A ring buffer of log records, oldest first, that numbers them as a Trend Log object does. */
export function createLogBuffer({ bufferSize, firstSequenceNumber, initialRecords }) {
    const records = [...initialRecords];
    let oldestSequenceNumber = firstSequenceNumber;

    function discardOverflow() {
        const discardedCount = records.splice(0, records.length - bufferSize).length;
        oldestSequenceNumber = addToSequenceNumber(oldestSequenceNumber, discardedCount);
    }

    function getSequenceNumber(index) {
        return addToSequenceNumber(oldestSequenceNumber, index);
    }

    discardOverflow();
    return {
        records,
        getSequenceNumber,
        getIndex: (sequenceNumber) => getSequenceDistance(oldestSequenceNumber, sequenceNumber),
        getTotalRecordCount: () =>
            records.length === 0 ? 0 : getSequenceNumber(records.length - 1),
        appendRecord(record) {
            records.push(record);
            discardOverflow();
        },
    };
}
