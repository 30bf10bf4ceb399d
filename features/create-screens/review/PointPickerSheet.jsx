import { useMemo } from 'react';

import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import SearchableList from '../../../components/SearchableList';
import Sheet from '../../../components/Sheet';
import StatusPill from '../../../components/StatusPill';
import { getPointTitle } from '../../../utils/pointStatus.js';
import { indexPoints } from '../../../utils/search.js';
import { assignRole, clearRole } from '../draft/editDraft.js';
import { getUnitTitle, indexRoles, rankPointsForRole, suitsRole } from '../draft/readDraft.js';
import { getRoleLabel } from '../recognition/equipmentKinds.js';
import { useReview } from '../ReviewContext.js';
import { getPointSubtitle } from './getPointSubtitle.js';

/** Chooses the point of one role. Points whose type and units suit the role come first. */
export default function PointPickerSheet({ unit, roleId, onClose }) {
    const { draft, editDraft } = useReview();
    const searchEntries = useMemo(
        () => indexPoints(rankPointsForRole(draft, unit, roleId)),
        [draft, unit, roleId],
    );
    const roleByRef = useMemo(() => indexRoles(draft), [draft]);
    const assignedRef = unit.roles[roleId];

    function applyEdit(edit, ref) {
        editDraft(edit, unit.id, roleId, ref);
        onClose();
    }

    function renderPoint({ item: point }) {
        const isSelected = point.ref === assignedRef;
        const otherUse = isSelected ? undefined : roleByRef.get(point.ref);
        const lines = [
            getPointSubtitle(point),
            otherUse &&
                `In use: ${getRoleLabel(otherUse.unit.kind, otherUse.roleId)}, ${getUnitTitle(otherUse.unit)}`,
        ];
        const mismatchPill = !suitsRole(point, roleId) && <StatusPill label="Other type" />;
        return (
            <ListRow
                title={getPointTitle(point)}
                subtitle={lines.filter(Boolean).join('\n')}
                isSelected={isSelected}
                trailing={isSelected ? <Icon name="check" tone="accent" /> : mismatchPill}
                onPress={() => applyEdit(assignRole, point.ref)}
            />
        );
    }

    return (
        <Sheet
            title={getRoleLabel(unit.kind, roleId)}
            subtitle={getUnitTitle(unit)}
            isScrollable={false}
            footer={
                assignedRef && (
                    <Button
                        label="Clear role"
                        variant="secondary"
                        isCompact
                        onPress={() => applyEdit(clearRole)}
                    />
                )
            }
            onClose={onClose}
        >
            <SearchableList
                subject="points"
                entries={searchEntries}
                keyExtractor={({ ref }) => ref}
                renderItem={renderPoint}
                ItemSeparatorComponent={Divider}
            />
        </Sheet>
    );
}
