import { useState } from 'react';

import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Placeholder from '../../../components/Placeholder';
import SearchableList from '../../../components/SearchableList';
import SwitchRow from '../../../components/SwitchRow';
import { getPointTitle } from '../../../utils/pointStatus.js';
import { indexPoints } from '../../../utils/search.js';
import { markDifference } from '../draft/editDraft.js';
import { isMarkedDifference } from '../draft/readDraft.js';
import { hasTemperatureUnits } from '../recognition/isTemperatureDifference.js';
import { useReview } from '../ReviewContext.js';
import { getPointSubtitle } from './getPointSubtitle.js';

function listMarkedFirst(draft) {
    const points = draft.points.filter(hasTemperatureUnits);
    const isMarked = ({ ref }) => isMarkedDifference(draft, ref);
    return [...points.filter(isMarked), ...points.filter((point) => !isMarked(point))];
}

export default function DifferenceList() {
    const { draft, editDraft } = useReview();
    // The order is fixed on opening, so that a row does not move away when its switch is tapped.
    const [searchEntries] = useState(() => indexPoints(listMarkedFirst(draft)));

    if (searchEntries.length === 0) {
        return (
            <Placeholder
                icon="delta"
                title="Nothing to mark"
                message="No point in this controller is in °F or °C."
            />
        );
    }
    return (
        <SearchableList
            subject="temperatures"
            entries={searchEntries}
            extraData={draft}
            keyExtractor={({ ref }) => ref}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
                <AppText variant="caption" tone="neutral">
                    Switch on deadbands and offsets. They convert as a span, so 2 °F shows as 1.1 °C
                    and not as −16.7 °C.
                </AppText>
            }
            renderItem={({ item: point }) => (
                <SwitchRow
                    title={getPointTitle(point)}
                    subtitle={getPointSubtitle(point)}
                    isOn={isMarkedDifference(draft, point.ref)}
                    onChange={(isOn) => editDraft(markDifference, point.ref, isOn)}
                />
            )}
        />
    );
}
