import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/SwitchRow';
import { spacing } from '../../../constants/theme.js';
import { acceptNames, acceptNameWithoutRoles, markDifference } from '../draft/editDraft.js';
import { getUnitTitle, isMarkedDifference } from '../draft/readDraft.js';
import { getRoleLabel } from '../recognition/equipmentKinds.js';
import { hasTemperatureUnits } from '../recognition/isTemperatureDifference.js';
import { useReview } from '../ReviewContext.js';
import { getPointSubtitle } from './getPointSubtitle.js';

/** One renamed point. `role` is { unit, roleId } if the point has one. */
export default function RenamedCard({ point, role }) {
    const { draft, editDraft } = useReview();
    const { ref, name } = point;
    const acceptLabel = role ? 'Keep role' : 'Accept name';
    return (
        <Card style={styles.card}>
            <View>
                {role && (
                    <AppText variant="captionStrong" tone="accent">
                        {getRoleLabel(role.unit.kind, role.roleId)} · {getUnitTitle(role.unit)}
                    </AppText>
                )}
                <AppText variant="headline">{name}</AppText>
                <AppText variant="caption" tone="warning">
                    Was {draft.earlierNames[ref]}
                </AppText>
                <AppText variant="caption" tone="neutral">
                    {getPointSubtitle(point)}
                </AppText>
            </View>
            {hasTemperatureUnits(point) && (
                <SwitchRow
                    title="Temperature difference"
                    isOn={isMarkedDifference(draft, ref)}
                    onChange={(isOn) => editDraft(markDifference, ref, isOn)}
                />
            )}
            <ButtonRow>
                {role && (
                    <Button
                        label="Clear role"
                        accessibilityLabel={`Clear role of ${name}`}
                        variant="secondary"
                        isCompact
                        onPress={() => editDraft(acceptNameWithoutRoles, ref)}
                    />
                )}
                <Button
                    label={acceptLabel}
                    accessibilityLabel={`${acceptLabel} of ${name}`}
                    variant="secondary"
                    isCompact
                    onPress={() => editDraft(acceptNames, [ref])}
                />
            </ButtonRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});
