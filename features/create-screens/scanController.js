import { ErrorCode } from '../../constants/errorCodes.js';
import { throttleProgress } from '../../utils/throttleProgress.js';

const DESCRIPTION_BATCH_SIZE = 250;
const POINT_LIST_SHARE = 0.65;

/**
 * Reads what recognition needs: each point with its description, and the Structured Views.
 * `onProgress({ step: 'points' | 'descriptions', loadedCount, totalCount, fraction })`.
 * Returns { points: { ref, name, type, units, description }[], structuredViews }.
 */
export async function scanController(client, { onProgress, signal }) {
    const allPoints = await client.listPoints({
        isRefresh: true,
        signal,
        onProgress: throttleProgress(({ loadedCount, totalCount }) => {
            const fraction = totalCount > 0 ? (POINT_LIST_SHARE * loadedCount) / totalCount : 0;
            onProgress({ step: 'points', loadedCount, totalCount, fraction });
        }),
    });

    const listedPoints = allPoints.filter(
        ({ errorCode }) => errorCode !== ErrorCode.POINT_NOT_FOUND,
    );
    const points = [];
    const totalCount = listedPoints.length;
    while (points.length < totalCount) {
        const loadedCount = points.length;
        const fraction = POINT_LIST_SHARE + ((1 - POINT_LIST_SHARE) * loadedCount) / totalCount;
        onProgress({ step: 'descriptions', loadedCount, totalCount, fraction });

        const batch = listedPoints.slice(loadedCount, loadedCount + DESCRIPTION_BATCH_SIZE);
        const refs = batch.map(({ ref }) => ref);
        const descriptions = await client.readPointDescriptions(refs, { signal });
        batch.forEach(({ ref, name, type, units }, index) =>
            points.push({ ref, name, type, units, description: descriptions[index] }),
        );
    }
    return { points, structuredViews: await client.listStructuredViews({ signal }) };
}
