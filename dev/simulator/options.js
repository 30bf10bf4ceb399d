import { MAX_APDU_LENGTH } from '../../constants/bacnetProtocol.js';

/** A well-behaved device. dev/README.md describes each option. */
export const DEFAULT_OPTIONS = Object.freeze({
    // Transport
    isOffline: false,
    maxApduLength: MAX_APDU_LENGTH,
    ignoresOwnApduLimit: false,
    segmentation: 'supported',
    hasReadPropertyMultiple: true,
    failsBatchOnError: false,
    acceptsWildcardInstance: true,
    maxWholeArrayLength: Infinity,
    processingMs: 0,
    dropsConcurrentRequests: false,
    hasCov: true,
    maxSubscriptionCount: Infinity,
    broadcastsIAm: false,
    iAmCount: 1,
    repliesToStandardPort: false,
    repliesFromAnotherPort: false,
    isBbmd: false,

    // Values
    characterSet: 'utf-8',
    absentPropertyIds: [],
    writeHandling: 'apply',
    writeDelayMs: 0,
    enforcesRange: true,
    clockOffsetMs: 0,

    isRecordingRequests: true,
});

/** Throws on a misspelled option, which would otherwise leave a test without its fault. */
export function assertKnownOptions(options) {
    const unknownNames = Object.keys(options).filter((name) => !(name in DEFAULT_OPTIONS));
    if (unknownNames.length > 0) {
        throw new Error(`Unknown simulator options: ${unknownNames.join(', ')}`);
    }
}
