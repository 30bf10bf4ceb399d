import { throttleProgress } from './throttleProgress.js';

beforeEach(() => jest.useFakeTimers());

test('shows the first progress at once, and then one in each 200 ms', () => {
    const showProgress = jest.fn();
    const onProgress = throttleProgress(showProgress);

    for (let elapsedMs = 0; elapsedMs < 500; elapsedMs += 50) {
        onProgress(elapsedMs);
        jest.advanceTimersByTime(50);
    }

    expect(showProgress.mock.calls).toEqual([[0], [200], [400]]);
});
