import { useEffect, useMemo, useState } from 'react';

import { useControllerDocument } from '../../hooks/useControllerDocument.js';
import { useControllerQuery } from '../../hooks/useControllerQuery.js';
import { useOwnOverrides } from '../../hooks/useOwnOverrides.js';
import { usePreferencesStore, useServices, useSessionStore } from '../../hooks/useStores.js';
import { isOwnSlot } from '../../services/session/commandRules.js';
import { AUDIT_LOG_DOCUMENT } from '../../services/storage/documents.js';
import { throttleProgress } from '../../utils/throttleProgress.js';
import { listOverriddenPoints, mergeLatestPoints } from './overrideRules.js';

/**
 * Scans the whole controller once. This phone's own points are read apart from the scan, so they
 * show at once on a large controller, and a command's point is read again when it is recorded.
 */
export function useOverriddenPoints() {
    const { session } = useServices();
    const controllerId = useSessionStore((sessionState) => sessionState.controllerId);
    const writePriority = usePreferencesStore((preferences) => preferences.writePriority);
    const ownOverrides = useOwnOverrides(controllerId);
    const { data: auditEntries } = useControllerDocument(AUDIT_LOG_DOCUMENT, controllerId);
    const [scanFraction, setScanFraction] = useState(0);

    const scan = useControllerQuery((client, { signal }) => {
        const onProgress = throttleProgress(({ loadedCount, totalCount }) =>
            setScanFraction(loadedCount / Math.max(totalCount, 1)),
        );
        return client.listHeldPoints({ onProgress, signal });
    });
    const update = useControllerQuery(async (client, { signal }) => {
        const refs = [...ownOverrides, ...(scan.data ?? [])].map(({ ref }) => ref);
        const points = await client.readPointDetails([...new Set(refs)], { signal });
        const isStillHeld = (override) =>
            points.some((point) => isOwnSlot(point, override.priority, [override]));
        if (!ownOverrides.every(isStillHeld)) {
            await session.reconcileRecords();
        }
        return points;
    });
    const { reload: reloadListedPoints } = update;

    useEffect(reloadListedPoints, [reloadListedPoints, auditEntries, ownOverrides]);

    const items = useMemo(() => {
        const points = mergeLatestPoints(scan.data ?? [], update.data ?? []);
        return listOverriddenPoints(points, writePriority, ownOverrides);
    }, [scan.data, update.data, writePriority, ownOverrides]);

    return {
        items,
        ownOverrides,
        scanFraction,
        isScanning: scan.isLoading,
        isRefreshing: scan.isRefreshing,
        error: scan.error ?? update.error,
        reloadListedPoints,
        rescan() {
            scan.reload();
            reloadListedPoints();
        },
    };
}
