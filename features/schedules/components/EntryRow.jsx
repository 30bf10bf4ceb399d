import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme.js';
import { formatEntryTime } from '../wording/describeTimes.js';
import ValueSwatch from './ValueSwatch';

function getNote(value, display, defaultText) {
    if (value === null) {
        return defaultText;
    }
    return display.format.isConverted
        ? `${display.formatControllerValue(value)} in the controller`
        : null;
}

/** One time and its value. Without `onPress` it is plain text. */
export default function EntryRow({ entry, display, defaultText, isDisabled, onPress }) {
    const timeText = formatEntryTime(entry.time);
    const valueText = entry.value === null ? 'Default' : display.formatValue(entry.value);
    const note = getNote(entry.value, display, defaultText);
    const content = (
        <>
            <ValueSwatch color={display.getColor(entry.value)} />
            <AppText variant="headline">{timeText}</AppText>
            <View style={styles.value}>
                <AppText style={styles.valueText}>{valueText}</AppText>
                {Boolean(note) && (
                    <AppText variant="caption" tone="muted" style={styles.valueText}>
                        {note}
                    </AppText>
                )}
            </View>
        </>
    );
    if (!onPress) {
        return (
            <View accessible style={styles.row}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            label={`Edit ${timeText}, ${valueText}`}
            isDisabled={isDisabled}
            onPress={onPress}
            style={styles.row}
        >
            {content}
            <Icon name="chevron-right" tone="muted" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.largeTouchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
    },
    value: { flex: 1 },
    valueText: { textAlign: 'right' },
});
