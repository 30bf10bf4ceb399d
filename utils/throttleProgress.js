/** A fast controller answers more often than a phone can render. */
const MIN_PROGRESS_INTERVAL_MS = 200;

/**
 * Returns a function that calls `showProgress`, at most once in each interval. The calls in between
 * are dropped, so the caller shows the final result itself.
 */
export function throttleProgress(showProgress) {
    let shownAt = -Infinity;
    return (progress) => {
        if (Date.now() - shownAt >= MIN_PROGRESS_INTERVAL_MS) {
            shownAt = Date.now();
            showProgress(progress);
        }
    };
}
