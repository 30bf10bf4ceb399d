import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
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
    return (
        <ListRow
            title={timeText}
            label={`Edit ${timeText}, ${valueText}`}
            isDisabled={isDisabled}
            onPress={onPress}
            trailing={
                <>
                    <View style={styles.value}>
                        <AppText style={styles.valueText}>{valueText}</AppText>
                        {Boolean(note) && (
                            <AppText variant="caption" tone="muted" style={styles.valueText}>
                                {note}
                            </AppText>
                        )}
                    </View>
                    <ValueSwatch color={display.getColor(entry.value)} />
                    {onPress && <Icon name="chevron-right" tone="muted" />}
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    value: { maxWidth: '50%' },
    valueText: { textAlign: 'right' },
});
