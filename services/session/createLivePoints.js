import { createLinkedAbortController } from '../../utils/abortSignals.js';
import { isNoAnswerError } from './runAttempts.js';

const NOTIFICATION_BATCH_MS = 100;

/** Polls the watched points while connected, and subscribes to them once their values show. */
export function createLivePoints({ pointCache, preferencesStore, reportError }) {
    const watchers = new Set();
    let connection = null;
    let polling = null;
    let isRestartQueued = false;

    function subscribeToChanges(client, refs, signal) {
        let pendingPoints = [];
        let batchRevision = 0;
        let batchTimer = null;

        const unsubscribe = client.subscribe(refs, (points) => {
            if (pendingPoints.length === 0) {
                batchRevision = pointCache.getRevision();
                batchTimer = setTimeout(() => {
                    const latestByRef = new Map(pendingPoints.map((point) => [point.ref, point]));
                    pendingPoints = [];
                    pointCache.storePoints([...latestByRef.values()], batchRevision);
                }, NOTIFICATION_BATCH_MS);
            }
            pendingPoints.push(...points);
        });
        signal.addEventListener('abort', () => {
            clearTimeout(batchTimer);
            unsubscribe();
        });
    }

    function startPolling(client, refs, signal) {
        let isReading = false;
        let isSubscribed = false;

        /** An unanswered point keeps its last value, which then becomes stale. */
        function storeAnswered(points, revision) {
            const answered = points.filter(
                ({ errorCode }) => !isNoAnswerError({ code: errorCode }),
            );
            if (answered.length > 0) {
                pointCache.storePoints(answered, revision);
            }
        }

        async function pollPoints() {
            const revision = pointCache.getRevision();
            const onNewPoints = (newPoints) => storeAnswered(newPoints, revision);
            const points = await client.readPoints(refs, { signal, onNewPoints });
            if (signal.aborted) {
                return;
            }
            storeAnswered(points, revision);
            if (!isSubscribed) {
                isSubscribed = true;
                subscribeToChanges(client, refs, signal);
            }
        }

        async function pollUnlessReading() {
            if (isReading) {
                return;
            }
            isReading = true;
            await pollPoints().catch(reportError);
            isReading = false;
        }

        const timer = setInterval(pollUnlessReading, preferencesStore.getState().refreshSec * 1000);
        signal.addEventListener('abort', () => clearInterval(timer));
        pollUnlessReading();
    }

    function restartPolling() {
        isRestartQueued = false;
        polling?.abort();
        const refs = [...new Set([...watchers].flatMap((watcher) => watcher.refs))];
        if (connection && !connection.signal.aborted && refs.length > 0) {
            polling = createLinkedAbortController(connection.signal);
            startPolling(connection.client, refs, polling.signal);
        }
    }

    // A page change removes one watcher and adds another in one commit: restart once for both.
    function queueRestart() {
        if (!isRestartQueued) {
            isRestartQueued = true;
            Promise.resolve().then(restartPolling);
        }
    }

    preferencesStore.subscribe((preferences, previous) => {
        if (preferences.refreshSec !== previous.refreshSec) {
            queueRestart();
        }
    });

    return {
        /** Keeps `refs` current in the points store until the returned function is called. */
        watchPoints(refs) {
            const watcher = { refs };
            watchers.add(watcher);
            queueRestart();
            return () => {
                watchers.delete(watcher);
                queueRestart();
            };
        },

        onConnected(nextConnection) {
            connection = nextConnection;
            connection.signal.addEventListener('abort', pointCache.markAllStale);
            queueRestart();
        },

        onClosed: pointCache.clearPoints,
    };
}
