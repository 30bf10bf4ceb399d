import { useRef } from 'react';

import { createLinkedAbortController } from '../utils/abortSignals.js';
import { indexPoints } from '../utils/search.js';
import { throttleProgress } from '../utils/throttleProgress.js';
import { useControllerQuery } from './useControllerQuery.js';

/**
 * Lists every point of the controller, progressively. It returns useControllerQuery's result with
 * `stopScan()`. `data` is `{ entries, totalCount, isComplete }`; `entries` is for searchItems.
 */
export function usePointScan() {
    const scanRef = useRef(null);

    const query = useControllerQuery(async (client, { signal, setData }) => {
        const scan = createLinkedAbortController(signal);
        scanRef.current = scan;
        let partialData = { entries: [], totalCount: 0, isComplete: false };

        // A refresh keeps the complete list on screen until it has a new one.
        const showPartialData = () =>
            setData((shownData) => (shownData?.isComplete ? shownData : partialData));
        const showProgress = throttleProgress(showPartialData);

        function addBatch({ points, totalCount }) {
            partialData = {
                entries: partialData.entries.concat(indexPoints(points)),
                totalCount,
                isComplete: false,
            };
            showProgress();
        }

        try {
            await client.listPoints({ onProgress: addBatch, signal: scan.signal });
            return { ...partialData, isComplete: true };
        } catch (error) {
            if (scan.signal.aborted) {
                return partialData;
            }
            if (partialData.entries.length > 0) {
                showPartialData();
            }
            throw error;
        }
    });

    return { ...query, stopScan: () => scanRef.current.abort() };
}
