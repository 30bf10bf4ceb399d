export const STALE_AFTER_MS = 15_000;

/** A negative age means that the phone's clock was set back after the reading. */
export function isStaleAge(ageMs) {
    return Math.abs(ageMs) >= STALE_AFTER_MS;
}

function isSameReading(first, second) {
    const serializeReading = (point) => JSON.stringify({ ...point, readAt: null });
    return serializeReading(first) === serializeReading(second);
}

function omitDetail({ description, priorityArray, relinquishDefault, ...point }) {
    return point;
}

/**
 * Holds the latest reading of each point and publishes it to `pointsStore`, one update a batch.
 * A point whose only change is `readAt` keeps its object, so that its element does not render.
 */
export function createPointCache(pointsStore) {
    const readingsByRef = new Map();
    let revision = 0;
    let expiryTimer = null;

    function publishPoints() {
        const { pointsByRef } = pointsStore.getState();
        const changedPoints = {};
        let nextExpiry = Infinity;

        for (const [ref, { point, readAt }] of readingsByRef) {
            const isStale = isStaleAge(Date.now() - readAt);
            if (isStale) {
                readingsByRef.delete(ref);
            } else {
                nextExpiry = Math.min(nextExpiry, readAt + STALE_AFTER_MS);
            }
            const nextPoint = { ...point, isStale };
            if (!isSameReading(pointsByRef[ref], nextPoint)) {
                changedPoints[ref] = nextPoint;
            }
        }

        clearTimeout(expiryTimer);
        if (nextExpiry !== Infinity) {
            expiryTimer = setTimeout(publishPoints, nextExpiry - Date.now());
        }
        if (Object.keys(changedPoints).length > 0) {
            pointsStore.setState({ pointsByRef: { ...pointsByRef, ...changedPoints } });
        }
    }

    /** Stores readings, except of points that were updated after `sinceRevision`. */
    function storePoints(points, sinceRevision = revision) {
        revision += 1;
        for (const point of points) {
            const isOutdated = readingsByRef.get(point.ref)?.revision > sinceRevision;
            if (!isOutdated) {
                const readAt = point.readAt ?? Date.now();
                readingsByRef.set(point.ref, { point: omitDetail(point), readAt, revision });
            }
        }
        publishPoints();
    }

    return {
        storePoints,

        /** Take it before a read, and pass it to `storePoints`: a slow reply must not undo a write. */
        getRevision: () => revision,

        markAllStale() {
            readingsByRef.forEach((reading) => {
                reading.readAt = -Infinity;
            });
            publishPoints();
        },

        clearPoints() {
            clearTimeout(expiryTimer);
            readingsByRef.clear();
            pointsStore.setState({ pointsByRef: {} });
        },
    };
}
