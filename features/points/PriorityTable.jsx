import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import SectionLabel from '../../components/SectionLabel';
import { colors, radii, spacing } from '../../constants/theme.js';
import { getPriorityName, listOccupiedSlots } from '../../utils/priorities.js';

const LEVEL_HEIGHT_PT = 22;
const LEVEL_RADIUS_PT = 6;
const NUMBER_WIDTH_PT = 20;

function listRows(point) {
    const slotRows = listOccupiedSlots(point).map((slot, index) => ({
        ...slot,
        name: getPriorityName(slot.priority) ?? (index === 1 ? 'Next in line' : 'Site-defined'),
    }));
    return [...slotRows, { priority: null, name: 'Default', value: point.relinquishDefault }];
}

function PriorityRow({ priority, name, valueText, isInEffect }) {
    const tone = isInEffect ? 'primary' : 'neutral';
    const variant = isInEffect ? 'bodyStrong' : 'body';
    const label = [priority ? `Priority ${priority}` : name, valueText, isInEffect && 'in effect']
        .filter(Boolean)
        .join(', ');
    return (
        <View accessible aria-label={label} style={[styles.row, isInEffect && styles.activeRow]}>
            <AppText
                variant="captionStrong"
                tone={isInEffect ? 'accent' : 'muted'}
                style={styles.rowNumber}
            >
                {priority ?? '–'}
            </AppText>
            <AppText variant={variant} tone={tone} style={styles.rowName}>
                {name}
            </AppText>
            {isInEffect && (
                <AppText variant="captionStrong" tone="accent">
                    In effect
                </AppText>
            )}
            <AppText variant={variant} tone={tone} style={styles.rowValue}>
                {valueText}
            </AppText>
        </View>
    );
}

/** The sixteen levels at a glance, then each occupied one with its value. */
export default function PriorityTable({ point, format }) {
    const rows = listRows(point);
    return (
        <View style={styles.table}>
            <SectionLabel title="Priority" note="Lowest number wins" style={styles.inset} />
            <View aria-hidden style={[styles.levels, styles.inset]}>
                {point.priorityArray.map((value, index) => (
                    <View
                        key={index}
                        style={[
                            styles.level,
                            value !== null && styles.occupiedLevel,
                            index + 1 === rows[0].priority && styles.activeLevel,
                        ]}
                    >
                        <AppText
                            variant="micro"
                            tone={value === null ? 'muted' : 'primary'}
                            maxFontSizeMultiplier={1}
                        >
                            {index + 1}
                        </AppText>
                    </View>
                ))}
            </View>
            {rows.map((row, index) => (
                <PriorityRow
                    key={row.priority}
                    {...row}
                    valueText={row.value === null ? 'Unknown' : format.formatSetting(row.value)}
                    isInEffect={index === 0}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: {
        padding: spacing.sm,
        paddingTop: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.background,
    },
    inset: { paddingHorizontal: spacing.xs },
    levels: { flexDirection: 'row', gap: spacing.xxs, paddingVertical: spacing.sm },
    level: {
        flex: 1,
        height: LEVEL_HEIGHT_PT,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: LEVEL_RADIUS_PT,
        backgroundColor: colors.fill,
    },
    occupiedLevel: { backgroundColor: colors.strongBorder },
    activeLevel: { backgroundColor: colors.accent },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.row,
    },
    activeRow: { backgroundColor: colors.accentSurface },
    rowNumber: { minWidth: NUMBER_WIDTH_PT },
    rowName: { flexGrow: 1, flexShrink: 1 },
    rowValue: { flexShrink: 1 },
});
