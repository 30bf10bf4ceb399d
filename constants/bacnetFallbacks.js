/** The adaptations to a device's limits that a connection can report in its network status. */
export const Fallback = Object.freeze({
    SINGLE_READS: 'singleReads',
    SMALLER_BATCHES: 'smallerBatches',
    ARRAYS_BY_INDEX: 'arraysByIndex',
    ONE_IN_FLIGHT: 'oneInFlight',
    POLLING_ONLY: 'pollingOnly',
});
