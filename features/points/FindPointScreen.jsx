import { useMemo, useState } from 'react';

import ChipRow from '../../components/ChipRow';
import PointBrowser from '../../components/PointBrowser';
import SessionScreen from '../../components/SessionScreen';
import { useControllerQuery } from '../../hooks/useControllerQuery.js';
import { useOpenPoint } from '../../hooks/useOpenPoint.js';
import { usePreferencesStore } from '../../hooks/useStores.js';
import { isOverridePriority, listOccupiedSlots } from '../../utils/priorities.js';

/** Except for `all`, each value is the status flag that the filter selects. */
const FILTERS = [
    { value: 'all', label: 'All' },
    { value: 'in-alarm', label: 'In alarm' },
    { value: 'fault', label: 'In fault' },
    { value: 'overridden', label: 'Overridden' },
    { value: 'out-of-service', label: 'Out of service' },
];

function createMatcher(filter, heldPoints, writePriority) {
    if (filter === 'all') {
        return null;
    }
    const overriddenRefs = new Set(
        heldPoints
            .filter((point) =>
                listOccupiedSlots(point).some(({ priority }) =>
                    isOverridePriority(priority, writePriority),
                ),
            )
            .map((point) => point.ref),
    );
    return (point) => point.statusFlags.includes(filter) || overriddenRefs.has(point.ref);
}

export default function FindPointScreen() {
    const openPoint = useOpenPoint();
    const writePriority = usePreferencesStore((preferences) => preferences.writePriority);
    const [filter, setFilter] = useState('all');
    // The overridden flag covers only a switch at the equipment; a command shows in the priority array.
    const needsHeldPoints = filter === 'overridden';
    const heldPointsQuery = useControllerQuery(
        async (client, { signal }) => (needsHeldPoints ? client.listHeldPoints({ signal }) : []),
        [needsHeldPoints],
    );
    const isMatch = useMemo(
        () => createMatcher(filter, heldPointsQuery.data ?? [], writePriority),
        [filter, heldPointsQuery.data, writePriority],
    );

    return (
        <SessionScreen title="Find a point">
            <PointBrowser
                isMatch={isMatch}
                filterQuery={needsHeldPoints ? heldPointsQuery : undefined}
                onOpenPoint={openPoint}
            >
                <ChipRow options={FILTERS} value={filter} onChange={setFilter} />
            </PointBrowser>
        </SessionScreen>
    );
}
