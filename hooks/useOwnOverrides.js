import { useMemo } from 'react';

import { OWN_OVERRIDES_DOCUMENT } from '../services/storage/documents.js';
import { useControllerDocument } from './useControllerDocument.js';

/** Returns this phone's overrides, one a slot: `[{ ref, name, priority, value, writtenAt }]`. */
export function useOwnOverrides(controllerId) {
    const { data: records } = useControllerDocument(OWN_OVERRIDES_DOCUMENT, controllerId);
    return useMemo(() => {
        const latestBySlot = new Map(
            records.map((record) => [`${record.ref}/${record.priority}`, record]),
        );
        return [...latestBySlot.values()];
    }, [records]);
}
