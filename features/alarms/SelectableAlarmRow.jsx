import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import { radii, spacing } from '../../constants/theme.js';
import { describeAlarm } from './alarmAppearance.js';
import AlarmStatus from './AlarmStatus';
import AlarmSummary from './AlarmSummary';

/** An alarm in a tablet's list pane. Its actions are in the detail pane. */
export default function SelectableAlarmRow({ alarm, isSelected, onSelect }) {
    return (
        <Card
            label={describeAlarm(alarm)}
            aria-selected={isSelected}
            tone={isSelected ? 'accent' : undefined}
            radius={radii.smallCard}
            onPress={() => onSelect(alarm.sourceRef)}
            style={styles.card}
        >
            <AlarmSummary alarm={alarm} showsIcon={false} />
            <AlarmStatus alarm={alarm} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
});
