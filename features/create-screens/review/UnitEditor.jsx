import { useState } from 'react';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import ScrollArea from '../../../components/ScrollArea';
import SectionLabel from '../../../components/SectionLabel';
import TextField from '../../../components/TextField';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useLivePoints } from '../../../hooks/useLivePoints.js';
import { changeUnitKind, removeUnit, renameUnit } from '../draft/editDraft.js';
import { getUnitTitle, listAssignedRoles } from '../draft/readDraft.js';
import { EQUIPMENT_KINDS, getRoleLabel } from '../recognition/equipmentKinds.js';
import { useReview } from '../ReviewContext.js';
import KindSheet from './KindSheet';
import PointPickerSheet from './PointPickerSheet';
import RoleRow from './RoleRow';
import { KIND_ICONS } from './sections.js';

const MAX_NAME_LENGTH = 40;

export default function UnitEditor({ unit, onRemoved }) {
    const { draft, editDraft } = useReview();
    const confirm = useConfirm();
    const [isChoosingKind, setIsChoosingKind] = useState(false);
    const [editedRoleId, setEditedRoleId] = useState(null);
    const { label: kindLabel, roleIds } = EQUIPMENT_KINDS[unit.kind];
    const assignedRoles = listAssignedRoles(unit);
    const emptyRoleIds = roleIds.filter((roleId) => !unit.roles[roleId]);
    useLivePoints(assignedRoles.map(([, ref]) => ref));

    async function handleRemove() {
        const isConfirmed = await confirm({
            title: `Remove ${getUnitTitle(unit)}?`,
            message: 'Its drawing and roles go. Its points move to the other pages.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) {
            onRemoved?.();
            editDraft(removeUnit, unit.id);
        }
    }

    return (
        <>
            <ScrollArea>
                <TextField
                    label="Page name"
                    placeholder={kindLabel}
                    value={unit.name}
                    maxLength={MAX_NAME_LENGTH}
                    onChangeText={(name) => editDraft(renameUnit, unit.id, name)}
                />
                <RowGroup>
                    <ListRow
                        icon={KIND_ICONS[unit.kind]}
                        title="Equipment type"
                        subtitle={kindLabel}
                        onPress={() => setIsChoosingKind(true)}
                    />
                </RowGroup>
                {assignedRoles.length > 0 && (
                    <>
                        <SectionLabel title="Assigned" note="Tap to change" />
                        <RowGroup>
                            {assignedRoles.map(([roleId, ref]) => (
                                <RoleRow
                                    key={roleId}
                                    draft={draft}
                                    label={getRoleLabel(unit.kind, roleId)}
                                    pointRef={ref}
                                    onPress={() => setEditedRoleId(roleId)}
                                />
                            ))}
                        </RowGroup>
                    </>
                )}
                {emptyRoleIds.length > 0 && (
                    <>
                        <SectionLabel title="Not assigned" note="Left off the page" />
                        <RowGroup>
                            {emptyRoleIds.map((roleId) => (
                                <ListRow
                                    key={roleId}
                                    title={getRoleLabel(unit.kind, roleId)}
                                    label={`${getRoleLabel(unit.kind, roleId)}, not assigned`}
                                    trailing={<Icon name="plus" tone="accent" />}
                                    onPress={() => setEditedRoleId(roleId)}
                                />
                            ))}
                        </RowGroup>
                    </>
                )}
                <Button
                    label="Remove equipment"
                    variant="destructive"
                    isCompact
                    onPress={handleRemove}
                />
            </ScrollArea>
            {isChoosingKind && (
                <KindSheet
                    title="Equipment type"
                    selectedKind={unit.kind}
                    onSelect={(kind) => editDraft(changeUnitKind, unit.id, kind)}
                    onClose={() => setIsChoosingKind(false)}
                />
            )}
            {editedRoleId !== null && (
                <PointPickerSheet
                    unit={unit}
                    roleId={editedRoleId}
                    onClose={() => setEditedRoleId(null)}
                />
            )}
        </>
    );
}
