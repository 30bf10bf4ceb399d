import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Placeholder from '../../../components/Placeholder';
import SearchField from '../../../components/SearchField';
import SwitchRow from '../../../components/SwitchRow';
import VirtualList from '../../../components/VirtualList';
import { indexPoints, searchPoints } from '../../../utils/pointSearch.js';
import { markDifference } from '../draft/editDraft.js';
import { getPointTitle, isMarkedDifference } from '../draft/readDraft.js';
import { hasTemperatureUnits } from '../recognition/isTemperatureDifference.js';
import { useReview } from '../ReviewContext.js';
import { describePoint } from './describePoint.js';

function listMarkedFirst(draft) {
    const points = draft.points.filter(hasTemperatureUnits);
    const isMarked = ({ ref }) => isMarkedDifference(draft, ref);
    return [...points.filter(isMarked), ...points.filter((point) => !isMarked(point))];
}

export default function DifferenceList() {
    const { draft, editDraft } = useReview();
    const [query, setQuery] = useState('');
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
        <>
            <SearchField label="Search temperatures" value={query} onChangeText={setQuery} />
            <VirtualList
                data={searchPoints(searchEntries, query)}
                extraData={draft}
                keyExtractor={({ ref }) => ref}
                contentContainerStyle={styles.list}
                ItemSeparatorComponent={Divider}
                ListHeaderComponent={
                    <AppText variant="caption" tone="neutral">
                        Switch on deadbands and offsets. They convert as a span, so 2 °F shows as
                        1.1 °C and not as −16.7 °C.
                    </AppText>
                }
                ListEmptyComponent={
                    <Placeholder icon="magnify" title="No matches" message="Try part of a name." />
                }
                renderItem={({ item: point }) => (
                    <SwitchRow
                        title={getPointTitle(point)}
                        subtitle={describePoint(point)}
                        isOn={isMarkedDifference(draft, point.ref)}
                        onChange={(isOn) => editDraft(markDifference, point.ref, isOn)}
                    />
                )}
            />
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: 0 },
});
