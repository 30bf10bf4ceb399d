import { createRoundTripEstimator } from './createRoundTripEstimator.js';

function createMeasuredEstimator(roundTripMs, isRouted = false) {
    const estimator = createRoundTripEstimator({ isRouted });
    Array.from({ length: 20 }, () => estimator.addSample(roundTripMs));
    return estimator;
}

test('doubles the delay after each send, up to a limit', () => {
    const estimator = createMeasuredEstimator(20);

    expect([1, 2, 3, 4, 5].map(estimator.getDelayMs)).toEqual([150, 300, 600, 1000, 1000]);
});

test('waits at least 1 s for a routed device', () => {
    expect(createMeasuredEstimator(20, true).getDelayMs(1)).toBe(1000);
});

test('waits longer than the round trip of a slow device', () => {
    expect(createMeasuredEstimator(1800).getDelayMs(1)).toBe(2700);
});

test('keeps its delay when a retransmission is answered in the usual time', () => {
    const estimator = createMeasuredEstimator(20);

    estimator.addAmbiguousSample({ sinceFirstSendMs: 1070, sinceLastSendMs: 20 });

    expect(estimator.getDelayMs(1)).toBe(150);
});

test('raises its delay when the device has slowed down', () => {
    const estimator = createMeasuredEstimator(20);

    estimator.addAmbiguousSample({ sinceFirstSendMs: 800, sinceLastSendMs: 350 });

    expect(estimator.getDelayMs(1)).toBe(1200);
});
