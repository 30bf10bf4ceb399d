import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import SectionLabel from '../../../components/SectionLabel';
import VirtualList from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useStores.js';
import { formatCount, formatInteger } from '../../../utils/numbers.js';
import { addUnit } from '../draft/editDraft.js';
import { getUnitTitle, isMarkedDifference, listAssignedRoles } from '../draft/readDraft.js';
import { EQUIPMENT_KINDS } from '../recognition/equipmentKinds.js';
import { useReview } from '../ReviewContext.js';
import KindSheet from './KindSheet';
import ReviewSummary from './ReviewSummary';
import SectionCard from './SectionCard';
import { getSectionTitle, KIND_ICONS, SectionId } from './sections.js';

function describeUnit(unit) {
    const { label } = EQUIPMENT_KINDS[unit.kind];
    const roleCount = listAssignedRoles(unit).length;
    const roles = roleCount > 0 ? formatCount(roleCount, 'role') : 'No roles yet';
    return getUnitTitle(unit) === label ? roles : `${label} · ${roles}`;
}

export default function ReviewList({ selectedSectionId, onOpenSection }) {
    const { createId } = useServices();
    const { draft, canStartOver, editDraft, startOver } = useReview();
    const [isAdding, setIsAdding] = useState(false);
    const renamedCount = Object.keys(draft.earlierNames).length;
    const differenceCount = draft.points.filter(({ ref }) => isMarkedDifference(draft, ref)).length;

    const getSectionProps = (sectionId) => ({
        title: getSectionTitle(draft, sectionId),
        isSelected: sectionId === selectedSectionId,
        onPress: () => onOpenSection(sectionId),
    });

    function handleAdd(kind) {
        const unitId = createId();
        editDraft(addUnit, unitId, kind);
        onOpenSection(unitId);
    }

    const header = (
        <View style={styles.group}>
            <ReviewSummary draft={draft} />
            {renamedCount > 0 && (
                <SectionCard
                    icon="alert-outline"
                    tone="warning"
                    subtitle={`${formatCount(renamedCount, 'point')} locked until reviewed`}
                    {...getSectionProps(SectionId.RENAMED)}
                />
            )}
            <SectionCard
                icon="delta"
                subtitle={`Deadbands and offsets · ${formatInteger(differenceCount)}`}
                {...getSectionProps(SectionId.DIFFERENCES)}
            />
            {draft.units.length > 0 && <SectionLabel title="Equipment" style={styles.label} />}
        </View>
    );
    const footer = (
        <View style={styles.group}>
            <Button
                label="Add equipment"
                icon="plus"
                variant="secondary"
                isCompact
                onPress={() => setIsAdding(true)}
            />
            {canStartOver && (
                <Button label="Start over" variant="plain" isCompact onPress={startOver} />
            )}
        </View>
    );
    return (
        <>
            <VirtualList
                data={draft.units}
                extraData={selectedSectionId}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                renderItem={({ item: unit }) => (
                    <SectionCard
                        icon={KIND_ICONS[unit.kind]}
                        iconTone="accent"
                        subtitle={describeUnit(unit)}
                        {...getSectionProps(unit.id)}
                    />
                )}
            />
            {isAdding && (
                <KindSheet
                    title="Add equipment"
                    onSelect={handleAdd}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.md },
    label: { marginTop: spacing.sm },
});
